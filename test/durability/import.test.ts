import { listTrackClips } from '../../src/domain/document';
import { importAudio } from '../../src/engine/import/importAudio';
import { encodeWav } from '../wav';
import { FAULT_MODES, runWithEachFault } from './faultInjection';
import { openProjectWithAudio } from './openProjectWithAudio';

const FRAME_COUNT = 40_000;

async function importWavFile({ engine, editor, services }) {
  const bytes = encodeWav([new Int16Array(FRAME_COUNT).fill(1000)], 48_000);
  services.filePicker.nextFile = { name: 'riff.wav', bytes };
  const control = { signal: new AbortController().signal, onProgress: () => undefined };
  await importAudio(engine, editor, await services.filePicker.pickFile('audio'), control);
}

it.each(FAULT_MODES)('imports all or nothing when any operation ends in a %s', async (mode) => {
  const operations = await runWithEachFault(mode, {
    setUpFixture: openProjectWithAudio,
    runWorkflow: importWavFile,
    verifyRelaunch({ documents: [document], fault }) {
      const [clip] = listTrackClips(document, 'track-1');
      expect(document.audioFiles[clip.audioFileId].frames).toBe(fault ? 1000 : FRAME_COUNT);
      expect(Object.keys(document.audioFiles)).toHaveLength(fault ? 4 : 5);
    },
  });

  expect(operations).toContain('commit');
});
