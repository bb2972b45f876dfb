/** A single sentence has no period, like every other toast. */
export function joinSentences(sentences: string[]): string {
  return sentences.length === 1 ? sentences[0] : `${sentences.join('. ')}.`;
}
