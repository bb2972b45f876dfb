import { screen } from '@testing-library/react-native';
import { buildAudioFile, buildClip, buildDocument, buildTrack, FRAMES_PER_BAR } from '../builders';
import { getRampSample } from '../engine/storeProject';
import {
  advanceAudioTime,
  finishTask,
  getPlayedSample,
  launchApp,
  launchAppWithProjects,
  openProject,
  pressAndFinishTask,
  pressControl,
  pressMenuItem,
  pressRowAction,
  relaunchApp,
  submitText,
} from '../ui/appHarness';
import { advanceFrames, dragMarker, dragOnGrid, performAccessibilityAction } from '../ui/gestures';
import { getPlayheadOffsetBars, listWaveformLineLengths } from '../ui/gridQueries';
import { buildListedProject, listRowNames } from '../ui/projectList';
import { encodeWav, parseWav } from '../wav';

const CLIP_LABEL = 'Take 1, Track 1, bars 1 to 2';

function openEmptyProject(overrides = {}) {
  return openProject(buildDocument({ audioFiles: [], countInOn: false, ...overrides }));
}

/** The clip has `CLIP_LABEL` and plays a two-bar file. */
function openProjectWithClip(overrides = {}) {
  const frames = 2 * FRAMES_PER_BAR;
  const audioFiles = [buildAudioFile({ frames })];
  const clips = [buildClip({ endFrames: frames })];
  return openProject(buildDocument({ metronomeOn: false, audioFiles, clips, ...overrides }));
}

async function recordTake(services, durationSeconds) {
  await pressControl('Record');
  await advanceAudioTime(services, durationSeconds);
  await pressControl('Stop');
  await advanceAudioTime(services, 0.3);
}

async function exportSong(services) {
  await pressMenuItem('Export');
  await pressAndFinishTask(services, 'Export and share');
  return parseWav(services.shareSheet.sharedFiles[0].bytes);
}

describe('Acceptance check 1: Empty start', () => {
  it('shows the empty state on a fresh install', async () => {
    await launchApp();

    expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
  });

  it('opens "Idea 1" at 120 BPM with one track', async () => {
    await launchApp();

    await pressControl('New project');

    expect(screen.getByText('Idea 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('120');
    expect(screen.getAllByLabelText(/^Arm /)).toHaveLength(1);
  });

  it('lists the new project with 16 bars', async () => {
    const services = await launchApp();
    await pressControl('New project');

    await pressAndFinishTask(services, 'Back');

    expect(screen.getByText('120 BPM · 16 bars')).toBeOnTheScreen();
  });
});

describe('Acceptance check 2: Permission denied', () => {
  it('explains the need, offers the settings and records nothing', async () => {
    const services = await openEmptyProject();
    Object.assign(services.audioSession, { permission: 'undetermined', promptAnswer: 'denied' });
    await pressControl('Record');

    await pressControl('Allow microphone');
    await pressControl('Open settings');

    expect(screen.getByText('Recording needs the microphone')).toBeOnTheScreen();
    expect(services.audioSession.systemSettingsOpenCount).toBe(1);
    expect(services.fileStore.listPaths()).toEqual([]);
  });
});

describe('Acceptance check 3: Record a clip', () => {
  it('turns 3.5 seconds at 120 BPM into a clip with a waveform in bars 1 and 2', async () => {
    await recordTake(await openEmptyProject(), 3.6);

    // Silence is drawn as lines of 0.2 points.
    expect(listWaveformLineLengths(screen.getByLabelText(CLIP_LABEL))[0]).toBeGreaterThan(10);
  });
});

describe('Acceptance check 4: Tap tempo', () => {
  it('reads 120 BPM after five taps half a second apart', async () => {
    const services = await openEmptyProject({ bpm: 90 });

    for (let tapCount = 0; tapCount < 5; tapCount++) {
      await advanceAudioTime(services, 0.5);
      await pressControl('Tap tempo');
    }

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('120');
  });
});

describe('Acceptance check 5: Move a clip', () => {
  beforeEach(async () => {
    await openProjectWithClip();
    await dragOnGrid('clip-drag', [0.1, 0.5], [4.1, 1.5]);
  });

  it('puts the clip at bar 5 on track 2', () => {
    expect(screen.getByLabelText('Take 1, Track 2, bars 5 to 6')).toBeOnTheScreen();
  });

  it('returns the clip on Undo', async () => {
    await pressControl('Undo');

    expect(screen.getByLabelText(CLIP_LABEL)).toBeOnTheScreen();
  });
});

describe('Acceptance check 6: Trim a clip', () => {
  async function trimFirstBeat() {
    const services = await openProjectWithClip();
    await pressControl(CLIP_LABEL);
    await pressControl('Trim');
    // A beat is 40 points wide.
    await dragMarker('trim-start', 48);
    await pressControl('Save');
    return services;
  }

  it('begins playback 1 beat into the audio', async () => {
    const services = await trimFirstBeat();

    await pressControl('Play');
    await advanceAudioTime(services, 0.1);

    expect(getPlayedSample(services, 500)).toBe(getRampSample(FRAMES_PER_BAR / 4 + 500));
  });

  it('leaves the clip 2 bars long', async () => {
    await trimFirstBeat();

    expect(screen.getByLabelText(CLIP_LABEL)).toBeOnTheScreen();
  });
});

describe('Acceptance check 7: Loop playback', () => {
  it('cycles the playhead through bars 3 and 4 without leaving them', async () => {
    const services = await openEmptyProject({ metronomeOn: false });
    await dragOnGrid('loop-drag', [2, 0], [4, 0]);
    await pressControl('Play');
    await advanceAudioTime(services, 0.5);

    const barNumbers = [];
    for (let elapsedSeconds = 1; elapsedSeconds <= 8; elapsedSeconds++) {
      await advanceAudioTime(services, 1);
      await advanceFrames(400);
      barNumbers.push(Math.floor(getPlayheadOffsetBars()) + 1);
    }

    expect(barNumbers).toEqual([3, 4, 4, 3, 3, 4, 4, 3]);
  });
});

describe('Acceptance check 8: Track volume', () => {
  it('keeps a track at volume 0 out of the WAV', async () => {
    const services = await openProjectWithClip({
      barCount: 4,
      tracks: [buildTrack(), buildTrack({ order: 1, volume: 0 })],
      clips: [buildClip(), buildClip({ id: 'clip-2', trackId: 'track-2', startBar: 2 })],
    });

    const [samples] = (await exportSong(services)).channels;

    expect(samples[500]).toBe(getRampSample(500));
    expect(new Set(samples.subarray(2 * FRAMES_PER_BAR))).toEqual(new Set([0]));
  });
});

describe('Acceptance check 9: Export', () => {
  it('shares 16 bars at 120 BPM as a 32-second WAV at the sample rate of the project', async () => {
    const services = await openProjectWithClip({ barCount: 16 });

    const { durationSeconds, sampleRate, bitDepth } = await exportSong(services);

    expect([durationSeconds, sampleRate, bitDepth]).toEqual([32, 48_000, 16]);
  });
});

describe('Acceptance check 10: Import', () => {
  async function importIntoEmptyCell(bytes) {
    const services = await openEmptyProject();
    services.filePicker.nextFile = { name: 'riff.mp3', bytes };
    await pressControl('Track 2, bar 3');
    await pressMenuItem('Import clip');
    await finishTask(services);
  }

  it('puts a clip of 2.25 seconds in the selected cell, rounded up to whole bars', async () => {
    // The fake decoder reads WAV under any name.
    await importIntoEmptyCell(encodeWav([new Int16Array(108_000).fill(1000)], 48_000));

    expect(screen.getByLabelText('riff.mp3, Track 2, bars 3 to 4')).toBeOnTheScreen();
  });

  it('explains a corrupt file', async () => {
    await importIntoEmptyCell(new Uint8Array(500).fill(7));

    expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
  });
});

describe('Acceptance check 11: Persistence', () => {
  it('keeps the tracks, clips, volumes and tempo over a relaunch', async () => {
    const services = await openEmptyProject();
    await submitText('BPM', '96');
    await pressControl('Add track');
    await performAccessibilityAction('Track 3 volume', 'decrement');
    await recordTake(services, 0.6);

    await relaunchApp(services);
    await pressControl('Idea 1');

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('96');
    expect(screen.getByLabelText('Track 3 volume')).toHaveAccessibilityValue({ now: 90 });
    expect(screen.getByLabelText('Take 1, Track 3, bar 1')).toBeOnTheScreen();
  });
});

describe('Acceptance check 12: Delete a project', () => {
  it('removes it from the list, and its audio files from storage', async () => {
    const documents = [buildListedProject('Riff'), buildListedProject('Waltz')];
    const services = await launchAppWithProjects(documents);
    await pressRowAction('Riff', 'Delete');

    await pressControl('Delete');

    expect(listRowNames()).toEqual(['Waltz']);
    expect(services.fileStore.listPaths()).toEqual([expect.stringContaining('projects/Waltz')]);
  });
});
