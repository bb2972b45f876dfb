import { screen } from '@testing-library/react-native';
import { buildAudioFile, buildClip, buildDocument, FRAMES_PER_BAR } from '../builders';
import { getRampSample } from '../engine/storeProject';
import {
  advanceAudioTime,
  getPlayedSample,
  launchAppWithProjects,
  openProject,
  pressControl,
} from '../ui/appHarness';
import { dragMarker, performAccessibilityAction } from '../ui/gestures';

/** The sheet shows the 8 beats of the file in 322 points. */
const BEAT_WIDTH = 322 / 8;
const CLIP_LABEL = 'Take 1, Track 1, bars 1 to 2';

/** A two-bar clip of a two-bar file. */
function buildSong(clipOverrides = {}) {
  const frames = 2 * FRAMES_PER_BAR;
  return buildDocument({
    metronomeOn: false,
    audioFiles: [buildAudioFile({ frames })],
    clips: [buildClip({ endFrames: frames, ...clipOverrides })],
  });
}

async function openTrimSheet(clipOverrides = {}) {
  const services = await openProject(buildSong(clipOverrides));
  await pressControl(/^Take 1, Track 1/);
  await pressControl('Trim');
  return services;
}

it('stays open on a backdrop tap once a handle has moved', async () => {
  await openTrimSheet();
  await dragMarker('trim-start', BEAT_WIDTH);

  await pressControl('Close sheet');

  expect(screen.getByText('Save')).toBeOnTheScreen();
});

it('shows the audible length in bars and beats, and in seconds', async () => {
  await openTrimSheet();

  await performAccessibilityAction('Trim start', 'increment');

  expect(screen.getByText('1 bar 3 beats')).toBeOnTheScreen();
  expect(screen.getByText('3.50 s')).toBeOnTheScreen();
});

it('marks a snap with a haptic', async () => {
  const services = await openTrimSheet();

  await dragMarker('trim-end', -BEAT_WIDTH);

  expect(services.haptics.playedEffects).toEqual(['snap']);
});

it('shortens the clip to the bars that the end handle leaves audible', async () => {
  await openTrimSheet();

  await dragMarker('trim-end', -5 * BEAT_WIDTH);
  await pressControl('Save');

  expect(screen.getByLabelText('Take 1, Track 1, bar 1')).toBeOnTheScreen();
});

it('lengthens a clip to the audio beyond its bars', async () => {
  await openTrimSheet({ lengthBars: 1 });

  await dragMarker('trim-end', 1000);
  await pressControl('Save');

  expect(screen.getByLabelText(CLIP_LABEL)).toBeOnTheScreen();
});

it('puts a free handle on any frame at the deepest zoom', async () => {
  const services = await openTrimSheet();
  await pressControl('Free');
  for (let pressCount = 0; pressCount < 6; pressCount++) await pressControl('Zoom in');

  await dragMarker('trim-start', 37);
  await pressControl('Play trimmed clip');
  await advanceAudioTime(services, 0.1);

  expect(getPlayedSample(services, 500)).toBe(getRampSample(37 + 500));
});

it('plays a negative offset as leading silence', async () => {
  const services = await openTrimSheet({ offsetFrames: -1000 });

  await pressControl('Play trimmed clip');
  await advanceAudioTime(services, 0.1);

  expect([999, 1500].map((frame) => getPlayedSample(services, frame))).toEqual([
    0,
    getRampSample(500),
  ]);
});

it('brings the start of a silent clip back into its audio', async () => {
  await openTrimSheet({ offsetFrames: 3 * FRAMES_PER_BAR });
  expect(screen.getByText('Silent clip')).toBeOnTheScreen();

  await performAccessibilityAction('Trim start', 'decrement');

  expect(screen.getByText('1 beat')).toBeOnTheScreen();
});

describe('Cancel', () => {
  it('changes nothing', async () => {
    await openTrimSheet();
    await dragMarker('trim-end', -5 * BEAT_WIDTH);

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('stops the sound', async () => {
    const services = await openTrimSheet();
    await pressControl('Play trimmed clip');
    await advanceAudioTime(services, 0.1);

    await pressControl('Cancel');
    await advanceAudioTime(services, 0.2);

    expect(getPlayedSample(services, 10_000)).toBe(0);
  });
});

it('explains that missing audio cannot be trimmed', async () => {
  const { fileStore } = await launchAppWithProjects([buildSong()]);
  await fileStore.deleteFile(fileStore.listPaths()[0]);
  await pressControl('Idea 1');
  await pressControl(/Track 1, bars 1 to 2/);

  await pressControl('Trim');

  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
});
