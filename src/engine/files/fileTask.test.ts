import { buildClip, buildDocument } from '../../../test/builders';
import { startExportHarness } from '../../../test/engine/exportHarness';
import { matchFailure } from '../../../test/matchFailure';
import { encodeWav } from '../../../test/wav';
import { openEditor } from '../editor/editor';
import { importAudio } from '../import/importAudio';
import { duplicateProject } from '../projects/duplicateProject';
import { loadProjectSound } from '../projects/projectSound';

const document = buildDocument({ barCount: 4, clips: [buildClip()] });

async function runImport({ engine, services }) {
  services.filePicker.nextFile = { name: 'a.wav', bytes: encodeWav([new Int16Array(99)], 48_000) };
  const file = await services.filePicker.pickFile('audio');
  const control = { signal: new AbortController().signal, onProgress: () => undefined };
  await importAudio(engine, openEditor(engine, 'project-1'), file, control);
}

/** Calls `onWrite` before each write, apart from the picker's own copy. */
function interceptWrites({ fileStore }, onWrite) {
  for (const method of ['writeRange', 'copyFile']) {
    const writeFile = fileStore[method];
    fileStore[method] = async (path, ...parameters) => {
      if (!path.startsWith('cache/picked/')) await onWrite();
      return writeFile(path, ...parameters);
    };
  }
}

describe.each([
  ['an export', ({ runExport }) => runExport()],
  ['a backup', ({ runBackup }) => runBackup()],
  ['a restore', ({ runRestore, backupBytes }) => runRestore(backupBytes)],
  ['an import', runImport],
  ['a duplication', ({ engine }) => duplicateProject(engine, 'project-1')],
])('%s', (_name, runWorkflow) => {
  async function startHarness() {
    const harness = await startExportHarness([document]);
    return { ...harness, backupBytes: (await harness.runBackup()).bytes };
  }

  it('keeps the screen awake after playback ends beside it', async () => {
    const harness = await startHarness();
    const { engine, services } = harness;
    await engine.audition.playSound('project-1', loadProjectSound(engine, 'project-1'));
    const wakeStates = new Set();
    interceptWrites(services, async () => {
      await engine.audition.stopSound();
      wakeStates.add(services.keepAwake.isEnabled);
    });

    await runWorkflow(harness);

    expect([...wakeStates]).toEqual([true]);
  });

  it('keeps the screen awake for playback that outlasts it', async () => {
    const harness = await startHarness();
    const { engine, services } = harness;
    await engine.audition.playSound('project-1', loadProjectSound(engine, 'project-1'));

    await runWorkflow(harness);

    expect(services.keepAwake.isEnabled).toBe(true);
  });

  it('releases its wake lock', async () => {
    const harness = await startHarness();

    await runWorkflow(harness);

    expect(harness.services.keepAwake.isEnabled).toBe(false);
  });

  it('names storage that fills up while it writes', async () => {
    const harness = await startHarness();
    interceptWrites(harness.services, () => (harness.services.fileStore.freeByteCount = 0));

    const result = runWorkflow(harness);

    await expect(result).rejects.toThrow(
      matchFailure({ code: 'insufficientStorage', requiredByteCount: expect.any(Number) }),
    );
  });

  it('reports its own failure when the cleanup also fails', async () => {
    const harness = await startHarness();
    interceptWrites(harness.services, () => {
      harness.services.fileStore.deleteDirectory = () => Promise.reject(new Error('delete failed'));
      throw new Error('write failed');
    });

    await expect(runWorkflow(harness)).rejects.toThrow('write failed');
  });
});
