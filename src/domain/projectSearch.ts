import deburr from 'lodash/deburr';
import type { ProjectSummary } from './types';

type SearchableProject = Pick<ProjectSummary, 'name' | 'notes'>;

/** Ignored, because the iOS keyboard types the curly forms and people omit apostrophes. */
const QUOTE_PATTERN = /['‘’ʼ`´"“”„]/g;
const DASH_PATTERN = /[‐‑–—]/g;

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

/** Returns the first line of the notes with a term that the name lacks. */
export function findMatchingNotesLine(project: SearchableProject, terms: string[]) {
  const notesTerms = terms.filter((term) => !foldText(project.name).includes(term));
  if (notesTerms.length === 0) return undefined;
  const hasTerm = (line: string) => notesTerms.some((term) => foldText(line).includes(term));
  return project.notes.split('\n').find(hasTerm)?.trim();
}
