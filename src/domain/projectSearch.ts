import deburr from 'lodash/deburr';
import type { ProjectSummary } from './types';

type SearchableProject = Pick<ProjectSummary, 'name' | 'notes'>;

/** Ignored, because the iOS keyboard types the curly forms and people omit apostrophes. */
const QUOTE_PATTERN = /['‘’ʼ`´"“”„]/g;
const DASH_PATTERN = /[‐‑–—]/g;
/** A row shows only the first few words of an excerpt. */
const LEADING_WORD_COUNT = 2;

/** NFKD separates accents, and `deburr` removes them and folds letters such as ø, ß and ł. */
function foldText(text: string): string {
  const plainText = text.replace(QUOTE_PATTERN, '').replace(DASH_PATTERN, '-');
  // Greek has a second lower-case sigma for the end of a word.
  return deburr(plainText.normalize('NFKD').toLowerCase()).replace(/ς/g, 'σ');
}

export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns a filter that keeps the projects with every term. It folds each project's text once. */
export function createProjectFilter() {
  const foldedTexts = new WeakMap<SearchableProject, string>();

  function getFoldedText(project: SearchableProject): string {
    const text = foldedTexts.get(project) ?? foldText(`${project.name}\n${project.notes}`);
    foldedTexts.set(project, text);
    return text;
  }

  return <Item extends SearchableProject>(projects: Item[], terms: string[]): Item[] =>
    projects.filter((project) => terms.every((term) => getFoldedText(project).includes(term)));
}

/** Returns the first line of the notes with a term that the name lacks, starting near that term. */
export function findNotesExcerpt(project: SearchableProject, terms: string[]): string | null {
  const notesTerms = terms.filter((term) => !foldText(project.name).includes(term));
  const hasTerm = (text: string) => notesTerms.some((term) => foldText(text).includes(term));
  const line = project.notes.split('\n').find(hasTerm);
  if (!line) return null;

  const words = line.trim().split(/\s+/);
  const startIndex = words.findIndex(hasTerm) - LEADING_WORD_COUNT;
  return startIndex > 0 ? `…${words.slice(startIndex).join(' ')}` : words.join(' ');
}
