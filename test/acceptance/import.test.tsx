import { screen } from '@testing-library/react-native';
import { createDeferred } from '../../src/engine/deferred';
import { buildAudioFile, buildClip, buildDocument } from '../builders';
import {
  advanceAudioTime,
  finishTask,
  openProject,
  pressControl,
  pressMenuItem,
} from '../ui/appHarness';
import { encodeWav } from '../wav';

/** 2.25 seconds, which is a little over one bar. The fake decoder reads WAV under any name. */
const RIFF_FILE = {
  name: 'riff.mp3',
  bytes: encodeWav([new Int16Array(108_000).fill(1000)], 48_000),
};

const openEmptyProject = () => openProject(buildDocument({ audioFiles: [] }));

function openProjectWithClip(overrides = {}) {
  const audioFiles = [buildAudioFile({ frames: 1000 })];
  return openProject(buildDocument({ audioFiles, clips: [buildClip()], ...overrides }));
}

async function importFile(services, file) {
  services.filePicker.nextFile = file;
  await pressMenuItem('Import clip');
  await finishTask(services);
}

describe('Import', () => {
  it('states the limit for a file that is too long', async () => {
    const services = await openEmptyProject();
    services.audioDecoder.getDurationSeconds = async () => 660;

    await importFile(services, RIFF_FILE);

    expect(screen.getByText(/too long.*10 minutes/)).toBeOnTheScreen();
  });

  it('works after the picker was cancelled', async () => {
    const services = await openEmptyProject();
    await importFile(services, null);

    await importFile(services, RIFF_FILE);

    expect(screen.getByLabelText('riff.mp3, Track 1, bars 1 to 2')).toBeOnTheScreen();
  });

  it('names the clip that it replaced', async () => {
    const services = await openProjectWithClip();

    await importFile(services, RIFF_FILE);

    expect(screen.getByText('Replaced Take 1')).toBeOnTheScreen();
  });

  it('reports a cut at bar 256 together with a replacement', async () => {
    // 256 of these bars last 102.4 seconds.
    const services = await openProjectWithClip({ bpm: 300, beatsPerBar: 2 });
    const channels = [new Float32Array(103 * 48_000)];
    services.audioDecoder.decodeFile = async () => ({ sampleRate: 48_000, channels });

    await importFile(services, RIFF_FILE);

    expect(screen.getByText('The clip was cut at bar 256. Replaced Take 1.')).toBeOnTheScreen();
  });

  it('stores nothing after Cancel during decoding', async () => {
    const services = await openEmptyProject();
    const decoding = createDeferred();
    services.audioDecoder.decodeFile = () => decoding.promise;
    await importFile(services, RIFF_FILE);

    await pressControl('Cancel');
    decoding.resolve({ sampleRate: 48_000, channels: [new Float32Array(1000)] });
    await advanceAudioTime(services, 0);

    expect(screen.queryByText('Importing')).toBeNull();
    expect(services.fileStore.listPaths()).toEqual([]);
  });
});
