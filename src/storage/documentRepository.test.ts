import fc from 'fast-check';
import { buildClip, buildDocument, buildTrack, buildTracks } from '../../test/builders';
import { editDocument } from '../../test/editDocument';
import { createFakeDatabaseService } from '../../test/fakes/fakeDatabase';
import { matchFailure } from '../../test/matchFailure';
import type { ProjectDocument } from '../domain/types';
import { openDatabase, runTransaction } from './database';
import { insertDocument, loadDocument, updateDocument } from './documentRepository';

const DOCUMENT = buildDocument({ clips: [buildClip()] });

async function openDatabaseWith(document: ProjectDocument, service = createFakeDatabaseService()) {
  const database = await openDatabase(service);
  runTransaction(database, (transaction) => insertDocument(transaction, document));
  return database;
}

it('loads the same document after a restart', async () => {
  const service = createFakeDatabaseService();
  await openDatabaseWith(DOCUMENT, service);

  const database = await openDatabase(service);

  expect(loadDocument(database, 'project-1')).toEqual(DOCUMENT);
});

it('loads no row of another project', async () => {
  const database = await openDatabaseWith(DOCUMENT);
  const otherDocument = buildDocument({ id: 'project-2', tracks: [], audioFiles: [] });

  insertDocument(database, otherDocument);

  expect(loadDocument(database, 'project-2')).toEqual(otherDocument);
});

it.each([
  `It's "done"; drop table clips; --`,
  'C:\\new\\u0041\\',
  'Am\tF\r\nC\nG\u2028',
  '👩‍🎤 🎸 é 歌 لحن',
  '{"name":[1]}',
  '007',
  'null',
  '',
])('stores the text %j unchanged in every text field', async (text) => {
  const database = await openDatabaseWith(DOCUMENT);
  const editedDocument = editDocument(DOCUMENT, (draft) => {
    draft.project.name = text;
    draft.project.notes = text;
    draft.tracks[0].name = text;
    draft.audioFiles['audio-1'].originalName = text;
  });

  updateDocument(database, DOCUMENT, editedDocument);

  expect(loadDocument(database, 'project-1')).toEqual(editedDocument);
});

it('stores arbitrary gains exactly, for more clips than SQLite has parameters for', async () => {
  const gainArbitrary = fc.oneof(
    fc.double({ min: 0, max: 1.5, noNaN: true }),
    fc.nat().map((value) => (1.5 * value) / 0x7fffffff),
  );
  const clips = fc
    .sample(gainArbitrary, { seed: 1, numRuns: 5_000 })
    .map((gain, index) => buildClip({ id: `clip-${index}`, gain }));

  const database = await openDatabaseWith(buildDocument({ clips }));

  const storedClips = loadDocument(database, 'project-1').clips;
  expect(clips.filter(({ id, gain }) => storedClips[id].gain !== gain)).toEqual([]);
});

it('loads tracks by their order', async () => {
  const tracks = [buildTrack({ order: 1 }), buildTrack({ order: 0 })];

  const database = await openDatabaseWith(buildDocument({ tracks }));

  expect(loadDocument(database, 'project-1').tracks).toEqual(buildTracks(2));
});

it('rejects a clip whose audio file has no row', async () => {
  await expect(openDatabaseWith({ ...DOCUMENT, audioFiles: {} })).rejects.toThrow(
    matchFailure({ code: 'databaseWriteFailed' }),
  );
});
