import { startTestEngine } from '../../../test/engine/engineHarness';
import { loadDocument } from '../../storage/documentRepository';
import type { Engine } from '../engine';
import { createProject } from './createProject';

function createAndLoadProject(engine: Engine) {
  return loadDocument(engine.database, createProject(engine));
}

it('creates "Idea 1" at 120 BPM in 4/4, with 16 bars and one track', async () => {
  const { engine } = await startTestEngine();

  expect(createAndLoadProject(engine)).toMatchObject({
    project: {
      name: 'Idea 1',
      bpm: 120,
      beatsPerBar: 4,
      barCount: 16,
      metronomeOn: true,
      countInOn: true,
      loopEnabled: false,
      loopStartBar: 0,
      loopEndBar: 4,
    },
    tracks: [{ name: 'Track 1' }],
  });
});

it('names the second project "Idea 2"', async () => {
  const { engine } = await startTestEngine();
  createProject(engine);

  expect(createAndLoadProject(engine).project.name).toBe('Idea 2');
});

it('uses the default tempo and count-in settings', async () => {
  const { engine } = await startTestEngine();
  engine.settings.updateSettings({ defaultBpm: 97.3, countInDefault: false });

  expect(createAndLoadProject(engine).project).toMatchObject({ bpm: 97.3, countInOn: false });
});

it.each([
  [44_100, 44_100],
  [48_000, 48_000],
  [16_000, 48_000],
])(
  'on a device that prefers %i Hz, uses %i Hz',
  async (preferredSampleRate, expectedSampleRate) => {
    const { engine, services } = await startTestEngine();
    services.audioSession.getPreferredSampleRate = () => preferredSampleRate;

    expect(createAndLoadProject(engine).project.sampleRate).toBe(expectedSampleRate);
  },
);
