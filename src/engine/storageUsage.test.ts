import { buildAudioFile, buildClip, buildDocument } from '../../test/builders';
import { openTestSession } from '../../test/engine/engineHarness';
import { matchFailure } from '../../test/matchFailure';
import { loadDocument } from '../storage/documentRepository';
import { deleteUnusedAudio, measureStorageUsage } from './storageUsage';

const USED_PATH = 'documents/projects/project-1/audio-1.wav';
const UNUSED_PATH = 'documents/projects/project-1/audio-2.wav';
const ORPHAN_PATH = 'documents/projects/deleted-project/audio-3.wav';

/** The used file has 2,044 bytes, and the unused one 1,044. */
function setUpStorage() {
  const audioFiles = [
    buildAudioFile({ id: 'audio-1', frames: 1000 }),
    buildAudioFile({ id: 'audio-2', frames: 500 }),
  ];
  return openTestSession(buildDocument({ audioFiles, clips: [buildClip()], countInOn: false }));
}

describe('measureStorageUsage', () => {
  it('counts the files that no clip references as unused', async () => {
    const { engine } = await setUpStorage();

    const usage = await measureStorageUsage(engine);

    expect(usage).toEqual({ totalByteCount: 3088, unusedByteCount: 1044, unusedFileCount: 1 });
  });

  it('counts a file that has no row as unused', async () => {
    const { engine, services } = await setUpStorage();
    await services.fileStore.writeRange(ORPHAN_PATH, 0, new Uint8Array(100));

    const usage = await measureStorageUsage(engine);

    expect(usage).toEqual({ totalByteCount: 3188, unusedByteCount: 1144, unusedFileCount: 2 });
  });

  it('counts an unreferenced row whose file is missing', async () => {
    const { engine, services } = await setUpStorage();
    await services.fileStore.deleteFile(UNUSED_PATH);

    const usage = await measureStorageUsage(engine);

    expect(usage).toEqual({ totalByteCount: 2044, unusedByteCount: 0, unusedFileCount: 1 });
  });
});

describe('deleteUnusedAudio', () => {
  it('keeps only the files that a clip references', async () => {
    const { engine, services } = await setUpStorage();
    await services.fileStore.writeRange(ORPHAN_PATH, 0, new Uint8Array(100));

    await deleteUnusedAudio(engine);

    expect(services.fileStore.listPaths()).toEqual([USED_PATH]);
  });

  it('keeps only the rows that a clip references', async () => {
    const { engine } = await setUpStorage();

    await deleteUnusedAudio(engine);

    expect(Object.keys(loadDocument(engine.database, 'project-1').audioFiles)).toEqual(['audio-1']);
  });

  it("keeps a pending take's file", async () => {
    const { engine, services, startTake } = await setUpStorage();
    await startTake();
    const takePath = services.fileStore.listPaths().at(-1);

    await deleteUnusedAudio(engine);

    expect(services.fileStore.listPaths()).toEqual([USED_PATH, takePath]);
  });

  it('deletes no file when the rows cannot be deleted', async () => {
    const { engine, services } = await setUpStorage();
    services.database.failStatements(/^delete/);

    const deletion = deleteUnusedAudio(engine);

    await expect(deletion).rejects.toThrow(matchFailure({ code: 'databaseWriteFailed' }));
    expect(services.fileStore.listPaths()).toEqual([USED_PATH, UNUSED_PATH]);
  });
});
