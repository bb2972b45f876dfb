import { buildAudioFile, buildClip, buildDocument } from '../../../test/builders';
import { openTestSession } from '../../../test/engine/engineHarness';
import { openRecordingSession } from '../../../test/engine/recordingHarness';
import { matchFailure } from '../../../test/matchFailure';
import { loadDocument } from '../../storage/documentRepository';
import { loadPeaks } from '../../storage/peaksRepository';
import type { Engine } from '../engine';
import { TaskCancelledError } from '../longTask';
import { deleteProject } from './deleteProject';
import { duplicateProject } from './duplicateProject';

const PLACED_PATH = 'documents/projects/project-1/audio-1.wav';
const UNPLACED_PATH = 'documents/projects/project-1/audio-2.wav';

/** The files have 1,000 and 3,000 bytes, and every sample is at half of full scale. */
function openSourceProject() {
  const audioFiles = [
    buildAudioFile({ frames: 478 }),
    buildAudioFile({ id: 'audio-2', takeNumber: 2, frames: 1478 }),
  ];
  const clips = [buildClip({ trackId: 'track-2', startBar: 3, gain: 0.5 })];
  const document = buildDocument({ bpm: 97.3, notes: 'Am F', audioFiles, clips });
  return openTestSession(document, () => 0x4000);
}

async function createAndLoadCopy(engine: Engine) {
  const { id } = await duplicateProject(engine, 'project-1');
  const { audioFiles, clips, ...document } = loadDocument(engine.database, id);
  return { ...document, audioFiles: Object.values(audioFiles), clips: Object.values(clips) };
}

it('copies the project under a new name and the current date', async () => {
  const { engine } = await openSourceProject();

  const { project } = await createAndLoadCopy(engine);

  expect(project).toMatchObject({
    name: 'Idea 1 copy',
    bpm: 97.3,
    notes: 'Am F',
    updatedAt: '2027-01-08T12:00:00.000Z',
  });
});

it("points the copied clips at the copy's tracks and files", async () => {
  const { engine } = await openSourceProject();

  const { audioFiles, clips, tracks } = await createAndLoadCopy(engine);

  expect(clips).toMatchObject([
    { trackId: tracks[1].id, audioFileId: audioFiles[0].id, startBar: 3, gain: 0.5 },
  ]);
});

it('leaves the original unchanged', async () => {
  const { engine, getDocument } = await openSourceProject();

  await duplicateProject(engine, 'project-1');

  expect(loadDocument(engine.database, 'project-1')).toEqual(getDocument());
});

it('keeps the placed and the unplaced take after the original is deleted', async () => {
  const { engine, services } = await openSourceProject();
  const { readFile } = services.fileStore;
  const expectedFiles = [readFile(PLACED_PATH), readFile(UNPLACED_PATH)];
  const { audioFiles } = await createAndLoadCopy(engine);

  await deleteProject(engine, 'project-1');

  expect(audioFiles.map(({ path }) => readFile(`documents/${path}`))).toEqual(expectedFiles);
});

it('copies a take that failed to save', async () => {
  const { engine, clock, startTake, pressStop, failDatabaseWrites } = await openRecordingSession();
  await startTake();
  await clock.advanceTime(0.5);
  const removeFault = failDatabaseWrites();
  await pressStop();
  removeFault();

  const { audioFiles } = await createAndLoadCopy(engine);

  expect(audioFiles).toMatchObject([{ takeNumber: 1 }]);
});

it('copies the peaks', async () => {
  const { engine } = await openSourceProject();

  const { audioFiles } = await createAndLoadCopy(engine);

  expect(loadPeaks(engine.database, audioFiles[1].id)).toEqual([0.5, 0.5, 0.5, 0.5]);
});

it('copies the other files when one is missing', async () => {
  const { engine, services } = await openSourceProject();
  await services.fileStore.deleteFile(PLACED_PATH);

  const { audioFiles } = await createAndLoadCopy(engine);

  expect(services.fileStore.listPaths()).toEqual([
    UNPLACED_PATH,
    `documents/${audioFiles[1].path}`,
  ]);
});

it('refuses a copy that would leave under 5 MB free', async () => {
  const { engine, services } = await openSourceProject();
  services.fileStore.freeByteCount = 5_003_999;

  await expect(duplicateProject(engine, 'project-1')).rejects.toThrow(
    matchFailure({ code: 'insufficientStorage', requiredByteCount: 5_004_000 }),
  );
});

it('reports the progress of a slow copy in bytes', async () => {
  const { engine, services } = await openSourceProject();
  services.fileStore.copyFile = async () => services.clock.stallThread(1);
  const onProgress = jest.fn();

  await duplicateProject(engine, 'project-1', { signal: new AbortController().signal, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

it('deletes the copied files after a cancellation', async () => {
  const { engine, services } = await openSourceProject();
  const control = { signal: AbortSignal.abort(), onProgress: jest.fn() };

  const duplication = duplicateProject(engine, 'project-1', control);

  await expect(duplication).rejects.toThrow(TaskCancelledError);
  expect(services.fileStore.listPaths()).toEqual([PLACED_PATH, UNPLACED_PATH]);
});

it('deletes the copied files when the rows cannot be saved', async () => {
  const { engine, services } = await openSourceProject();
  services.database.failStatements(/^commit$/);

  const duplication = duplicateProject(engine, 'project-1');

  await expect(duplication).rejects.toThrow(matchFailure({ code: 'databaseWriteFailed' }));
  expect(services.fileStore.listPaths()).toEqual([PLACED_PATH, UNPLACED_PATH]);
});
