import fc from 'fast-check';
import { buildAudioFile, buildClip, buildDocument } from '../../../test/builders';
import { openTestEditor } from '../../../test/engine/editorHarness';
import { createTaskControlSpy, startExportHarness } from '../../../test/engine/exportHarness';
import { actionArbitrary, runRandomAction } from '../../../test/engine/randomEdits';
import { openRecordingSession } from '../../../test/engine/recordingHarness';
import { matchFailure } from '../../../test/matchFailure';
import { parseWav } from '../../../test/wav';
import { parseZip } from '../../../test/zip';
import { TaskCancelledError } from '../longTask';
import { backUpProjects } from './backUpProjects';
import { convertToManifestProject } from './manifestProject';
import { manifestProjectSchema } from './manifestSchema';

const document = buildDocument({
  name: '6/8 idea',
  clips: [buildClip()],
  audioFiles: [buildAudioFile({ frames: 2000 }), buildAudioFile({ id: 'unplaced', frames: 3000 })],
});

it('names the file after the project and the date', async () => {
  const { runBackup } = await startExportHarness([document]);

  expect((await runBackup()).name).toMatch(/^6-8 idea backup 2027-01-0[89]\.zip$/);
});

it('writes a versioned manifest', async () => {
  const { runBackup } = await startExportHarness([document]);

  const files = await parseZip((await runBackup()).bytes);

  expect(JSON.parse(new TextDecoder().decode(files['manifest.json']))).toMatchObject({
    format: 'audio-grid-sequencer-backup',
    version: 1,
    projects: [{ name: '6/8 idea' }],
  });
});

it('includes a take that no clip plays', async () => {
  const { runBackup } = await startExportHarness([document]);

  const files = await parseZip((await runBackup()).bytes);

  expect(parseWav(files['audio/0/1.wav']).channels[0]).toHaveLength(3000);
});

it.each([
  [false, 'saved'],
  [true, 'cancelled'],
])('leaves no copy when isSaveCancelled is %s', async (isSaveCancelled, expectedStatus) => {
  const { engine, services } = await startExportHarness([document]);
  services.filePicker.isSaveCancelled = isSaveCancelled;

  const result = await backUpProjects(engine, ['project-1']);

  expect(result.status).toBe(expectedStatus);
  expect(await services.fileStore.listFiles('cache/backups')).toEqual([]);
});

it('reports a saved backup when its cached copy cannot be deleted', async () => {
  const { engine, services } = await startExportHarness([document]);
  services.filePicker.saveFile = async () => {
    services.fileStore.deleteDirectory = () => Promise.reject(new Error('delete failed'));
    return 'saved';
  };

  const result = await backUpProjects(engine, ['project-1']);

  expect(result.status).toBe('saved');
});

it('names the audio that is missing from the backup', async () => {
  const { engine, services } = await startExportHarness([document]);
  await services.fileStore.deleteFile(`documents/${document.audioFiles['audio-1'].path}`);

  const result = await backUpProjects(engine, ['project-1']);

  expect(result.missingAudioNames).toEqual(['Take 1']);
});

describe('after a take failed to save', () => {
  async function failSave() {
    const session = await openRecordingSession();
    await session.startTake();
    await session.clock.advanceTime(0.5);
    const removeFault = session.failDatabaseWrites();
    await session.pressStop();
    return { ...session, removeFault };
  }

  it('includes the take', async () => {
    const { engine, services, removeFault } = await failSave();
    removeFault();

    await backUpProjects(engine, ['project-1']);

    const files = await parseZip(services.filePicker.savedFiles[0].bytes);
    expect(Object.keys(files)).toEqual(['manifest.json', 'audio/0/0.wav']);
  });

  it('names the take as missing when it still cannot be saved', async () => {
    const { engine } = await failSave();

    const result = await backUpProjects(engine, ['project-1']);

    expect(result).toEqual({ status: 'saved', missingAudioNames: ['Unsaved take'] });
  });
});

it('saves nothing after a cancellation', async () => {
  const { runBackup, services } = await startExportHarness([document]);

  const result = runBackup(createTaskControlSpy(services, 0.3));

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(services.filePicker.savedFiles).toEqual([]);
});

it('reports a destination that rejects the file', async () => {
  const { runBackup, services } = await startExportHarness([document]);
  services.filePicker.saveFile = () => Promise.reject(new Error('provider is read-only'));

  await expect(runBackup()).rejects.toThrow(matchFailure({ code: 'backupSaveFailed' }));
});

it('writes a valid manifest after any sequence of edits', async () => {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 30, maxLength: 60 });
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const { editor, getDocument } = await openTestEditor();
    for (const action of actions) {
      runRandomAction(editor, action);
      const manifestProject = convertToManifestProject(getDocument(), []);
      expect(manifestProjectSchema.parse(manifestProject)).toEqual(manifestProject);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 20 });
});
