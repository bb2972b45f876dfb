import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { openDatabase } from '../../src/storage/database';
import { loadDocument } from '../../src/storage/documentRepository';
import { buildClip, buildDocument } from '../builders';
import { createFakeDatabaseService } from '../fakes/fakeDatabase';
import {
  advanceAudioTime,
  openProject,
  pressControl,
  pressMenuItem,
  submitText,
  typeText,
} from '../ui/appHarness';

const LYRICS = 'Capo 2 · Am F C G\nLeft the kettle singing';

const openEmptyProject = () => openProject(buildDocument({ audioFiles: [], countInOn: false }));
const openProjectWithClip = () => openProject(buildDocument({ clips: [buildClip()] }));

async function tapTempo(services, tapCount, intervalSeconds) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    await advanceAudioTime(services, intervalSeconds);
    await pressControl('Tap tempo');
  }
}

/** Reads a copy of the database file: what a process that is killed now would leave. */
async function loadSavedProject(services) {
  const database = await openDatabase(createFakeDatabaseService(services.database.exportFile()));
  return loadDocument(database, 'project-1').project;
}

describe('Tap tempo', () => {
  it('undoes one series of taps at a time', async () => {
    const services = await openEmptyProject();
    await tapTempo(services, 2, 1);
    await advanceAudioTime(services, 2);
    await tapTempo(services, 2, 0.6);
    await tapTempo(services, 2, 0.3);

    await pressControl('Undo');

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('60');
  });

  it('times a tap by its touch and not by its release', async () => {
    const services = await openEmptyProject();
    const button = screen.getByLabelText('Tap tempo');

    for (const timestamp of [7000, 7750]) {
      await fireEventAsync(button, 'pressIn', { nativeEvent: { timestamp } });
      await advanceAudioTime(services, 1);
      await fireEventAsync.press(button);
    }

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('80');
  });

  it('marks each tap with a haptic', async () => {
    const services = await openEmptyProject();

    await tapTempo(services, 2, 0.5);

    expect(services.haptics.playedEffects).toEqual(['tap', 'tap']);
  });
});

describe('the BPM field', () => {
  it('accepts a decimal comma', async () => {
    await openEmptyProject();

    await submitText('BPM', '97,5');

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('97.5');
  });

  it('refuses a tempo outside the range', async () => {
    await openEmptyProject();

    await submitText('BPM', '412');

    expect(screen.getByText('Pick a tempo from 30 to 300')).toBeOnTheScreen();
    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('120');
  });

  it.each(['Play', 'Record', 'Back'])('applies the typed tempo before %s acts', async (label) => {
    const services = await openEmptyProject();
    await typeText('BPM', '97.5');

    await pressControl(label);

    expect(await loadSavedProject(services)).toMatchObject({ bpm: 97.5 });
  });

  it('does not record when the typed tempo is refused', async () => {
    const services = await openEmptyProject();
    await typeText('BPM', '9');

    await pressControl('Record');

    expect(services.audioInput.isOpen()).toBe(false);
  });

  it('warns when clips were recorded at another tempo', async () => {
    await openProjectWithClip();

    await submitText('BPM', '100');

    expect(screen.getByText(/recorded at 120 BPM/)).toBeOnTheScreen();
  });

  it('keeps the tempo when the change cannot be saved', async () => {
    const services = await openEmptyProject();
    services.database.failStatements(/"projects"/);

    await submitText('BPM', '100');

    expect(screen.getByText(/^Couldn't save that change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('120');
  });
});

describe('the top bar', () => {
  it('renames the project', async () => {
    await openEmptyProject();
    await pressControl('Idea 1');
    await typeText('Name', 'Kitchen chorus');

    await pressControl('Save');

    expect(screen.getByText('Kitchen chorus')).toBeOnTheScreen();
  });

  it('redoes an undone edit', async () => {
    await openEmptyProject();
    await submitText('BPM', '100');
    await pressControl('Undo');

    await pressControl('Redo');

    expect(screen.getByLabelText('BPM')).toHaveDisplayValue('100');
  });

  it('saves the three toggles', async () => {
    const services = await openEmptyProject();

    for (const label of ['Metronome', 'Count-in', 'Loop']) await pressControl(label);

    const expectedToggles = { metronomeOn: false, countInOn: true, loopEnabled: true };
    expect(await loadSavedProject(services)).toMatchObject(expectedToggles);
  });
});

describe('Project settings', () => {
  async function saveWaltzSettings() {
    await pressMenuItem('Project settings');
    await typeText('Name', 'Waltz for June');
    await pressControl('3/4');
    await pressControl('Increase Bars');
    await pressControl('Save');
  }

  it('saves the name, the time signature and the bar count', async () => {
    const services = await openEmptyProject();

    await saveWaltzSettings();

    const expectedProject = { name: 'Waltz for June', beatsPerBar: 3, barCount: 17 };
    expect(await loadSavedProject(services)).toMatchObject(expectedProject);
  });

  it('is one undo step', async () => {
    const services = await openEmptyProject();
    await saveWaltzSettings();

    await pressControl('Undo');

    const expectedProject = { name: 'Idea 1', beatsPerBar: 4, barCount: 16 };
    expect(await loadSavedProject(services)).toMatchObject(expectedProject);
  });

  it('warns that clips do not follow a new time signature', async () => {
    await openProjectWithClip();

    await saveWaltzSettings();

    expect(screen.getByText("Clips won't stretch to fit bars of 3/4")).toBeOnTheScreen();
  });

  it('shows every refusal and stays open', async () => {
    await openProjectWithClip();
    await pressMenuItem('Project settings');
    await typeText('Name', ' ');
    await typeText('Bars', '1');

    await pressControl('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText(/^A clip reaches bar 2/)).toBeOnTheScreen();
  });
});

describe('Notes', () => {
  it.each([
    ['a pause in typing', () => act(() => jest.advanceTimersByTimeAsync(500))],
    ['a blur', () => fireEventAsync(screen.getByLabelText('Notes'), 'blur')],
    ['closing the panel', () => fireEventAsync.press(screen.getByLabelText('Close notes'))],
    ['Back', () => fireEventAsync.press(screen.getByLabelText('Back'))],
    ['leaving the app', ({ appLifecycle }) => act(() => appLifecycle.emitEvent('background'))],
  ])('are saved after %s', async (_trigger, endTyping) => {
    const services = await openEmptyProject();
    await pressMenuItem('Notes');
    await typeText('Notes', LYRICS);

    await endTyping(services);

    expect(await loadSavedProject(services)).toMatchObject({ notes: LYRICS });
  });

  it.each([
    ['', true],
    [LYRICS, false],
  ])('with the text %j have autoFocus %s', async (notes, expectedAutoFocus) => {
    await openProject(buildDocument({ audioFiles: [], notes }));

    await pressMenuItem('Notes');

    expect(screen.getByLabelText('Notes')).toHaveProp('autoFocus', expectedAutoFocus);
  });

  it('stay open with their text when they cannot be saved', async () => {
    const services = await openEmptyProject();
    await pressMenuItem('Notes');
    await typeText('Notes', LYRICS);
    services.database.failStatements(/"projects"/);

    await pressControl('Close notes');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(LYRICS);
  });

  it('take the space of the tempo bar while the keyboard is open', async () => {
    await openEmptyProject();
    await pressMenuItem('Notes');
    const endCoordinates = { screenX: 0, screenY: 544, width: 390, height: 300 };

    await fireEventAsync(screen.getByLabelText('Notes'), 'focus');
    await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));

    expect(screen.queryByLabelText('BPM')).toBeNull();
  });

  if (Platform.OS === 'android') {
    it("close on the system's Back, which leaves the editor open", async () => {
      await openEmptyProject();
      await pressMenuItem('Notes');

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.queryByLabelText('Notes')).toBeNull();
      expect(screen.getByLabelText('Record')).toBeOnTheScreen();
    });
  }

  it('open during a take without stopping it', async () => {
    const services = await openProject(buildDocument({ audioFiles: [], notes: LYRICS }));
    await pressControl('Record');
    await advanceAudioTime(services, 0.3);

    await pressMenuItem('Notes');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(LYRICS);
    expect(screen.getByLabelText('Stop recording')).toBeEnabled();
  });
});
