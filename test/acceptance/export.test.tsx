import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildAudioFile, buildClip, buildDocument, buildTrack, buildTracks } from '../builders';
import {
  advanceAudioTime,
  openProject,
  pressAndFinishTask,
  pressControl,
  pressMenuItem,
  relaunchApp,
  typeText,
} from '../ui/appHarness';
import { parseWav } from '../wav';
import { parseZip } from '../zip';

/** Each track plays the same tenth of a second at the start of bar 1. */
function buildSong({ tracks = buildTracks(2), ...overrides } = {}) {
  return buildDocument({
    barCount: 4,
    tracks,
    audioFiles: [buildAudioFile({ frames: 4800 })],
    clips: tracks.map(({ id }) => buildClip({ id: `clip-${id}`, trackId: id, lengthBars: 1 })),
    ...overrides,
  });
}

async function openExportSheet(document = buildSong(), sample = 1000) {
  const services = await openProject(document, () => sample);
  await pressMenuItem('Export');
  return services;
}

async function selectOption(name) {
  await fireEventAsync.press(screen.getByRole('radio', { name }));
}

function parseSharedWav(services) {
  return parseWav(services.shareSheet.sharedFiles[0].bytes);
}

describe('Export', () => {
  it('uses the chosen name, range and bit depth', async () => {
    const services = await openExportSheet();
    await typeText('File name', '6/8 idea.wav');
    await selectOption('To last clip');
    await selectOption('24-bit');

    await pressAndFinishTask(services, 'Export and share');

    expect(services.shareSheet.sharedFiles[0].name).toBe('6-8 idea.wav');
    expect(parseSharedWav(services)).toMatchObject({ durationSeconds: 2, bitDepth: 24 });
  });

  it('shows the duration, the sample rate and the size of the chosen range', async () => {
    await openExportSheet(buildSong({ loopStartBar: 1 }));

    await selectOption('Loop');

    expect(screen.getByText('0:06 · 48 kHz · 1.2 MB')).toBeOnTheScreen();
  });

  it('shares the same file again from the Saved toast', async () => {
    const services = await openExportSheet();
    await pressAndFinishTask(services, 'Export and share');

    await pressControl('Share again');

    const sharedNames = services.shareSheet.sharedFiles.map((file) => file.name);
    expect(sharedNames).toEqual(['Idea 1.wav', 'Idea 1.wav']);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('returns to the form and shares nothing after Cancel', async () => {
    const services = await openExportSheet();
    services.fileStore.writeRange = () => services.clock.waitForMs(100);
    await pressControl('Export and share');
    await advanceAudioTime(services, 0.35);
    expect(screen.getByText('Mixing… 17%')).toBeOnTheScreen();

    await pressControl('Cancel');
    await advanceAudioTime(services, 5);

    expect(screen.getByText('Export and share')).toBeOnTheScreen();
    expect(services.shareSheet.sharedFiles).toEqual([]);
  });

  it('names a lack of space, and succeeds on Retry once there is enough', async () => {
    const services = await openExportSheet();
    services.fileStore.freeByteCount = 1_000_000;
    await pressAndFinishTask(services, 'Export and share');
    expect(screen.getByText(/needs 6.5 MB of free space/)).toBeOnTheScreen();
    services.fileStore.freeByteCount = 10_000_000;

    await pressAndFinishTask(services, 'Retry');

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });

  it('exports an empty project only after a confirmation', async () => {
    const services = await openExportSheet(buildSong({ clips: [] }));
    await pressAndFinishTask(services, 'Export and share');
    expect(services.shareSheet.sharedFiles).toEqual([]);

    await pressAndFinishTask(services, 'Export anyway');

    expect(parseSharedWav(services).durationSeconds).toBe(8);
  });

  it('names missing audio and silenced tracks', async () => {
    const tracks = [
      buildTrack({ solo: true }),
      buildTrack({ order: 1, name: 'Bass', muted: true }),
      buildTrack({ order: 2, name: 'Hum' }),
    ];
    const services = await openProject(buildSong({ tracks }));
    await services.fileStore.deleteDirectory('documents/projects');
    await relaunchApp(services);
    await pressControl('Idea 1');

    await pressMenuItem('Export');

    const expectedText = 'Missing audio: Take 1 Muted: Bass Silenced by solo: Hum';
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('A mix that clips', () => {
  it.each([
    ['Share anyway', 32_767],
    ['Lower the level', 29_205],
  ])('is shared only after %s, with a peak of %d', async (controlName, expectedPeak) => {
    const services = await openExportSheet(buildSong(), 30_000);
    await pressAndFinishTask(services, 'Export and share');
    expect(screen.getByText('The mix clipped')).toBeOnTheScreen();

    await pressAndFinishTask(services, controlName);

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
    expect(parseSharedWav(services).channels[0][0]).toBe(expectedPeak);
  });
});

describe('Export as', () => {
  it.each([
    ['Stems', 'Idea 1.zip', ['01 Track 1 120bpm.wav', '02 Track 2 120bpm.wav']],
    ['DAW project', 'Idea 1.dawproject', ['metadata.xml', 'project.xml', 'audio/clip-1.wav']],
  ])('%s shares %s', async (optionName, expectedName, expectedEntryNames) => {
    const services = await openExportSheet();
    await selectOption(optionName);

    await pressAndFinishTask(services, 'Export and share');

    const [{ name, bytes }] = services.shareSheet.sharedFiles;
    expect(name).toBe(expectedName);
    expect(Object.keys(await parseZip(bytes))).toEqual(expectedEntryNames);
  });

  it('DAW project has no range', async () => {
    await openExportSheet();

    await selectOption('DAW project');

    expect(screen.queryByText('Whole song')).toBeNull();
  });

  it('Stems cannot start without an audible clip', async () => {
    await openExportSheet(buildSong({ tracks: [buildTrack({ muted: true })] }));

    await selectOption('Stems');

    expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
  });
});
