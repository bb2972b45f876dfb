import { screen } from '@testing-library/react-native';
import { buildAudioFile, buildClip, buildDocument } from '../builders';
import { getRampSample } from '../engine/storeProject';
import {
  advanceAudioTime,
  getPlayedSample,
  launchAppWithProjects,
  openProject,
  pressControl,
  pressMenuItem,
} from '../ui/appHarness';

const TAKE = buildAudioFile({ frames: 24_000, downbeatFrame: 3000 });
const IMPORT = buildAudioFile({
  id: 'audio-2',
  frames: 1000,
  source: 'imported',
  originalName: 'riff.m4a',
  takeNumber: null,
  createdAt: '2027-01-02T12:00:00.000Z',
});
const SONG = buildDocument({ audioFiles: [TAKE, IMPORT], clips: [buildClip({ lengthBars: 1 })] });

it('lists the takes newest first, with where each one is', async () => {
  await openProject(SONG);

  await pressMenuItem('Takes');

  const texts = screen.getAllByText(/^(Take 1|riff.m4a|On Track 1|Not on the grid)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'riff.m4a',
    'Not on the grid',
    'Take 1',
    'On Track 1',
  ]);
});

it('puts a take whose clip was deleted at the selected cell', async () => {
  await openProject(SONG);
  await pressControl('Take 1, Track 1, bar 1');
  await pressControl('Delete');
  await pressControl('Track 2, bar 3');
  await pressMenuItem('Takes');

  await pressControl('Put Take 1 on the grid');

  expect(screen.getByLabelText('Take 1, Track 2, bar 3')).toBeOnTheScreen();
});

it('names the clip that a take replaces', async () => {
  await openProject(SONG);
  await pressMenuItem('Takes');

  await pressControl('Put riff.m4a on the grid');

  expect(screen.getByText('Replaced Take 1')).toBeOnTheScreen();
});

it('says when bar 256 cuts a take', async () => {
  // 257 bars of 0.4 s. The file holds only their first frames.
  const audioFiles = [buildAudioFile({ frames: 10, contentEndFrame: 257 * 19_200 })];
  await openProject(buildDocument({ audioFiles, bpm: 300, beatsPerBar: 2 }));
  await pressMenuItem('Takes');

  await pressControl('Put Take 1 on the grid');

  expect(screen.getByText('The clip was cut at bar 256')).toBeOnTheScreen();
});

it('plays a take from its downbeat', async () => {
  const services = await openProject(SONG);
  await pressMenuItem('Takes');

  await pressControl('Play Take 1');
  await advanceAudioTime(services, 0.1);

  expect(getPlayedSample(services, 500)).toBe(getRampSample(3000 + 500));
});

it('stops the take when the sheet closes', async () => {
  const services = await openProject(SONG);
  await pressMenuItem('Takes');
  await pressControl('Play Take 1');
  await advanceAudioTime(services, 0.1);

  await pressControl('Close sheet');
  await advanceAudioTime(services, 0.2);

  expect(getPlayedSample(services, 10_000)).toBe(0);
});

it('does not offer a take whose audio is missing', async () => {
  const { fileStore } = await launchAppWithProjects([SONG]);
  await fileStore.deleteFile(fileStore.listPaths()[0]);
  await pressControl('Idea 1');

  await pressMenuItem('Takes');

  expect(screen.getByLabelText('Play Take 1')).toBeDisabled();
  expect(screen.getByLabelText('Put Take 1 on the grid')).toBeDisabled();
});

it('explains an empty list', async () => {
  await openProject(buildDocument({ audioFiles: [] }));

  await pressMenuItem('Takes');

  expect(screen.getByText('No takes yet')).toBeOnTheScreen();
});

it('loads the waveforms of only the first rows of 300 takes', async () => {
  const audioFiles = Array.from({ length: 300 }, (_, index) =>
    buildAudioFile({ id: `audio-${index}`, takeNumber: index + 1, frames: 10 }),
  );
  const { database } = await openProject(buildDocument({ audioFiles }));
  const statements = [];
  database.onStatement = (sql) => statements.push(sql);

  await pressMenuItem('Takes');

  // 6.5 rows of 68 points fit in 55% of the screen's 844.
  expect(statements.filter((sql) => sql.includes('audio_peaks'))).toHaveLength(7);
});
