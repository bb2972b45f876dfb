import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildTrack } from '../builders';
import type { FakeServices } from '../fakes/fakeServices';
import {
  advanceAudioTime,
  launchApp,
  launchAppWithProjects,
  pressControl,
  pressRowAction,
  typeText,
} from '../ui/appHarness';
import { buildListedProject, listRowNames } from '../ui/projectList';

const CHORUS_SAMPLE = 1000;
const RIFF_SAMPLE = 3000;

/** The fake clock starts at noon on 8 January 2027. */
function launchWithTwoProjects() {
  const documents = [
    buildListedProject('Café chorus', { bpm: 84.5, updatedAt: '2027-01-08T12:00:00.000Z' }),
    buildListedProject('Riff', { barCount: 32, notes: 'Capo 2\nIt isn’t mine' }),
  ];
  return launchAppWithProjects(documents, (_frame, { id }) =>
    id.startsWith('Riff') ? RIFF_SAMPLE : CHORUS_SAMPLE,
  );
}

/** Both presses arrive before React renders. */
async function pressTwice(caption: string) {
  const control = screen.getByText(caption);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

async function leaveEditor(services: FakeServices) {
  await pressControl('Back');
  await advanceAudioTime(services, 1);
}

async function typeQuery(query: string) {
  await typeText('Search', query);
}

async function playProject(services: FakeServices, projectName: string) {
  await pressControl(`Play ${projectName}`);
  await advanceAudioTime(services, 0.1);
}

/** The distinct 16-bit values that the speaker plays in the next 100 ms. */
function listOutputValues({ audioOutput }: FakeServices): number[] {
  const samples = audioOutput.renderFrames(audioOutput.getCurrentFrame(), 4800);
  return [...new Set(samples)].map((sample) => sample * 0x8000);
}

describe('New project', () => {
  it('creates one project for a double tap', async () => {
    const services = await launchApp();

    await pressTwice('New project');
    await leaveEditor(services);

    expect(listRowNames()).toEqual(['Idea 1']);
  });
});

describe('Record now', () => {
  it('creates no project without the microphone permission', async () => {
    const services = await launchApp();
    services.audioSession.permission = 'denied';

    await pressControl('Record now');
    await pressControl('Not now');

    expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
  });

  it('records into one project after a double tap', async () => {
    const services = await launchApp();

    await pressTwice('Record now');
    await advanceAudioTime(services, 1);
    await leaveEditor(services);

    expect(listRowNames()).toEqual(['Idea 1']);
    expect(screen.getByLabelText('Play Idea 1')).toBeOnTheScreen();
  });

  it('removes a project that was left before its take began', async () => {
    const services = await launchApp();
    await pressControl('Record now');

    await leaveEditor(services);

    expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it("shows a project's tempo, bar count and date", async () => {
    await launchWithTwoProjects();

    expect(screen.getByRole('button', { name: 'Café chorus' })).toHaveTextContent(
      /84\.5 BPM · 16 bars.*Just now/,
    );
  });

  it('moves a project to the top after an edit', async () => {
    const services = await launchWithTwoProjects();
    await pressControl('Riff');

    await pressControl('Add track');
    await leaveEditor(services);

    expect(listRowNames()).toEqual(['Riff', 'Café chorus']);
  });

  it('updates the dates as time passes', async () => {
    const services = await launchWithTwoProjects();

    await advanceAudioTime(services, 125);

    expect(screen.getByText('2 min ago')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('finds a name without its case and accents', async () => {
    await launchWithTwoProjects();

    await typeQuery('CAFE');

    expect(listRowNames()).toEqual(['Café chorus']);
  });

  it('quotes the line of the notes that it found', async () => {
    await launchWithTwoProjects();

    await typeQuery("isn't");

    expect(screen.getByText('“It isn’t mine”')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await launchWithTwoProjects();

    await typeQuery('polka');

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  it('shows every project again after Clear search', async () => {
    await launchWithTwoProjects();
    await typeQuery('polka');

    await pressControl('Clear search');

    expect(listRowNames()).toEqual(['Café chorus', 'Riff']);
  });

  it('does not hide a project that is created during a search', async () => {
    const services = await launchWithTwoProjects();
    await typeQuery('polka');

    await pressControl('New project');
    await leaveEditor(services);

    expect(listRowNames()).toEqual(['Idea 1', 'Café chorus', 'Riff']);
  });
});

describe('playback from the list', () => {
  it('starts at the first clip, without the click', async () => {
    const services = await launchWithTwoProjects();

    await playProject(services, 'Riff');

    const [{ startFrame }] = services.audioOutput.listBlocks();
    const samples = services.audioOutput.renderFrames(startFrame + 480, 4800);
    expect([...new Set(samples)]).toEqual([RIFF_SAMPLE / 0x8000]);
  });

  it('plays one project at a time', async () => {
    const services = await launchWithTwoProjects();
    await playProject(services, 'Riff');

    await playProject(services, 'Café chorus');

    expect(listOutputValues(services)).toEqual([CHORUS_SAMPLE]);
  });

  it('ends with the last clip', async () => {
    const services = await launchWithTwoProjects();
    await playProject(services, 'Riff');

    await advanceAudioTime(services, 0.6);

    expect(screen.getByLabelText('Play Riff')).toBeOnTheScreen();
  });

  it.each([
    ['on Stop', () => pressControl('Stop Riff')],
    ['on another tab', () => pressControl('Settings')],
    ['when a project opens', () => pressControl('Riff')],
    ['when a search hides its Stop button', () => typeQuery('chorus')],
    ['when a search has no results', () => typeQuery('polka')],
    [
      'when it is deleted',
      () => pressRowAction('Riff', 'Delete').then(() => pressControl('Delete')),
    ],
  ])('stops %s', async (_condition, performAction) => {
    const services = await launchWithTwoProjects();
    await playProject(services, 'Riff');

    await performAction();
    await advanceAudioTime(services, 0.1);

    expect(listOutputValues(services)).toEqual([0]);
  });

  it('has no button for a project without clips', async () => {
    await launchAppWithProjects([buildListedProject('Riff', { clips: [] })]);

    expect(screen.queryByLabelText('Play Riff')).toBeNull();
  });

  it('explains a project whose tracks are muted', async () => {
    await launchAppWithProjects([
      buildListedProject('Riff', { tracks: [buildTrack({ muted: true })] }),
    ]);

    await pressControl('Play Riff');

    expect(screen.getByText(/^Nothing to play/)).toBeOnTheScreen();
  });
});
