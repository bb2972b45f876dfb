import { buildAudioFile, buildClip, buildDocument } from '../../../test/builders';
import { openTestSession } from '../../../test/engine/engineHarness';
import { createPlaybackTimeline } from '../transport/projectTimeline';
import { createTimelineSource } from './blockSources';

/** 7 beats at 97.3 BPM and 44,100 Hz. */
const EXACT_FRAMES_PER_BAR = (7 * 60 * 44_100) / 97.3;
const LOOP_START_BAR = 5;
const WINDOW_RADIUS_FRAMES = 200;
const MARKER_FRAME = 150;
const MARKER_SAMPLE = 20_000;

/** Renders the frames around each of 1,000 wraps of a one-bar loop over a constant with a marker. */
async function renderWraps(fileFrameCount: number) {
  const document = buildDocument({
    bpm: 97.3,
    beatsPerBar: 7,
    sampleRate: 44_100,
    loopEnabled: true,
    loopStartBar: LOOP_START_BAR,
    loopEndBar: LOOP_START_BAR + 1,
    audioFiles: [buildAudioFile({ sampleRate: 44_100, frames: fileFrameCount })],
    clips: [buildClip({ startBar: LOOP_START_BAR, lengthBars: 1, endFrames: fileFrameCount })],
  });
  const { services } = await openTestSession(document, (frame) =>
    frame === MARKER_FRAME ? MARKER_SAMPLE : 10_000,
  );
  const timeline = createPlaybackTimeline(document.project, LOOP_START_BAR);
  const source = createTimelineSource(services.fileStore, timeline, () => document);

  const wraps = [];
  for (let passCount = 1; passCount <= 1_000; passCount++) {
    const exactFrame = (LOOP_START_BAR + passCount) * EXACT_FRAMES_PER_BAR;
    const startFrame = Math.floor(exactFrame) - WINDOW_RADIUS_FRAMES;
    const samples = await source({ startFrame, endFrame: startFrame + 2 * WINDOW_RADIUS_FRAMES });
    wraps.push({ exactFrame, startFrame, samples });
  }
  return wraps;
}

describe.each([
  ['one bar long, rounded down', 190_359],
  ['one bar long, rounded up', 190_360],
  ['longer than the loop', 200_000],
])('1,000 loop passes at 97.3 BPM in 7/4 over a file that is %s', (_, fileFrameCount) => {
  it('leave no silent frame at any wrap', async () => {
    const wraps = await renderWraps(fileFrameCount);

    expect(wraps.filter(({ samples }) => samples.includes(0)).length).toBe(0);
  });

  it('each start within one frame of the exact time', async () => {
    const wraps = await renderWraps(fileFrameCount);

    const errorFrames = wraps.map(({ exactFrame, startFrame, samples }) =>
      Math.abs(startFrame + samples.indexOf(MARKER_SAMPLE / 0x8000) - MARKER_FRAME - exactFrame),
    );
    expect(Math.max(...errorFrames)).toBeLessThan(1);
  });
});
