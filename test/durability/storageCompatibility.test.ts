import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listTrackClips } from '../../src/domain/document';
import { openEditor } from '../../src/engine/editor/editor';
import { loadProjectSound } from '../../src/engine/projects/projectSound';
import { startTestEngine } from '../engine/engineHarness';
import { createFakeDatabaseService } from '../fakes/fakeDatabase';
import { createFakeServices } from '../fakes/fakeServices';
import { parseWav } from '../wav';

// The fixture stands for data on users' phones. Never regenerate it: see docs/storage.md.
const FIXTURE_DIRECTORY = 'test/fixtures/storage-v1';
const PROJECT_ID = '474c7169-c8cc-40bc-9b5b-5ed735245272';
const PROJECT_DIRECTORY = `documents/projects/${PROJECT_ID}`;
const FIRST_TAKE_ID = '7d15d52c-8e47-409c-9aba-ac953166b0b8';
const TRIMMED_TAKE_ID = '01cdb9da-6cae-4199-98ce-8ee1d44533a2';
const UNPLACED_TAKE_ID = '83d412a5-daa7-40d0-b853-9ad6f21279ff';
const PENDING_TAKE_ID = '8f51a600-c826-4c8e-833d-6e23560dee74';
/** Two beats at 187.5 BPM and 48 kHz. */
const FRAMES_PER_BAR = 30_720;

function readTakeFile(fileName: string) {
  return readFileSync(join(FIXTURE_DIRECTORY, PROJECT_DIRECTORY, fileName));
}

/** Reads 100 frames after the 44-byte header, which is unfinished in the pending take. */
function readTakeSamples(takeId: string, startFrame: number): number[] {
  const file = readTakeFile(`${takeId}.wav`);
  return Array.from({ length: 100 }, (_, index) => file.readInt16LE(44 + 2 * (startFrame + index)));
}

async function openFixture() {
  const databaseFile = new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, 'audio-grid.db')));
  const services = { ...createFakeServices(), database: createFakeDatabaseService(databaseFile) };
  for (const fileName of readdirSync(join(FIXTURE_DIRECTORY, PROJECT_DIRECTORY))) {
    await services.fileStore.writeRange(
      `${PROJECT_DIRECTORY}/${fileName}`,
      0,
      readTakeFile(fileName),
    );
  }
  const { engine } = await startTestEngine(services);
  const editor = openEditor(engine, PROJECT_ID);
  return { engine, services, editor, document: editor.store.getState().document };
}

/** Returns 100 frames as 16-bit values. */
async function mixFixture(startFrame: number): Promise<number[]> {
  const { engine } = await openFixture();
  const { source } = loadProjectSound(engine, PROJECT_ID);
  const samples = await source({ startFrame, endFrame: startFrame + 100 });
  return Array.from(samples, (sample) => sample * 0x8000);
}

describe('data that version 1.0 wrote', () => {
  it('keeps the project and its notes', async () => {
    const { document } = await openFixture();

    expect(document.project).toMatchObject({
      name: 'Café sketch 🎸',
      bpm: 187.5,
      beatsPerBar: 2,
      barCount: 8,
      sampleRate: 48_000,
      loopStartBar: 2,
      loopEndBar: 6,
      loopEnabled: true,
      metronomeOn: true,
      countInOn: false,
      notes: 'Am F C G\nIt isn’t mine',
      createdAt: '2027-01-08T12:00:00.000Z',
    });
  });

  it('keeps the tracks', async () => {
    const { document } = await openFixture();

    expect(document.tracks).toMatchObject([
      { name: 'Track 1', colorIndex: 0, volume: 1, muted: false, solo: false },
      { name: 'Vocal', colorIndex: 1, volume: 0.5, muted: false, solo: false },
      { name: 'Track 3', colorIndex: 2, volume: 1, muted: true, solo: false },
    ]);
  });

  it('keeps the trimmed clip', async () => {
    const { document } = await openFixture();

    expect(listTrackClips(document, document.tracks[1].id)).toMatchObject([
      { startBar: 0, lengthBars: 1, offsetFrames: 12_000, endFrames: 27_360, gain: 1.5 },
    ]);
  });

  it('keeps the unplaced take', async () => {
    const { document, services } = await openFixture();

    const audioFile = document.audioFiles[UNPLACED_TAKE_ID];
    const { channels } = parseWav(services.fileStore.readFile(`documents/${audioFile.path}`));
    expect(audioFile).toMatchObject({ takeNumber: 3, recordedBpm: 187.5, downbeatFrame: 4344 });
    expect(channels[0]).toHaveLength(25_600);
  });

  it('keeps a peak for each 480 frames', async () => {
    const { editor } = await openFixture();

    expect(editor.getPeaks(FIRST_TAKE_ID)).toHaveLength(Math.ceil(39_936 / 480));
  });

  it('keeps the settings', async () => {
    const { engine } = await openFixture();

    expect(engine.settings.store.getState()).toMatchObject({
      latencyMsByRoute: { speaker: 38.5, wired: null, bluetooth: null },
      metronomeVolume: 0.4,
      defaultBpm: 187.5,
      countInDefault: false,
      calibrationOfferedRoutes: ['bluetooth'],
    });
  });

  it('mixes the first take with the trimmed clip', async () => {
    const trimmedSamples = readTakeSamples(TRIMMED_TAKE_ID, 12_000 + 500);
    const expectedSamples = readTakeSamples(FIRST_TAKE_ID, 4344 + 500).map(
      (sample, index) => sample + trimmedSamples[index] * 1.5 * 0.5,
    );

    expect(await mixFixture(500)).toEqual(expectedSamples);
  });

  it('plays the first take alone after the end of the trim', async () => {
    expect(await mixFixture(15_360)).toEqual(readTakeSamples(FIRST_TAKE_ID, 4344 + 15_360));
  });

  it('recovers the pending take into the second bar', async () => {
    expect(await mixFixture(FRAMES_PER_BAR + 500)).toEqual(
      readTakeSamples(PENDING_TAKE_ID, 4408 + 500),
    );
  });
});
