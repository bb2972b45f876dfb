import { screen, within } from '@testing-library/react-native';
import type { ProjectDocument } from '../../src/domain/types';
import { copyDocumentWithNewIds } from '../../src/engine/projects/copyDocumentWithNewIds';
import { buildAudioFile, buildClip, buildDocument, createIdSequence } from '../builders';

const ROW_DETAILS_PATTERN = /BPM · \d+ bars?/;

/** Has one take of 0.5 s in its third bar. Its ids start with `name`, so several can be stored. */
export function buildListedProject(
  name: string,
  overrides: Parameters<typeof buildDocument>[0] = {},
): ProjectDocument {
  const audioFiles = [buildAudioFile({ frames: 24_000 })];
  const clips = [buildClip({ startBar: 2 })];
  const document = buildDocument({ name, audioFiles, clips, ...overrides });
  return copyDocumentWithNewIds(document, createIdSequence(name)).document;
}

/** The names of the mounted rows, from the top. */
export function listRowNames(): string[] {
  const rows = screen.queryAllByRole('button', { name: ROW_DETAILS_PATTERN });
  return rows.map((row) => within(row).getAllByText(/./)[0].props.children);
}
