import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildAudioFile } from '../builders';
import {
  advanceAudioTime,
  finishTask,
  launchAppWithProjects,
  pressControl,
  pressRowAction,
  relaunchApp,
  typeText,
} from '../ui/appHarness';
import { buildListedProject, listRowNames } from '../ui/projectList';

/** "Waltz" is listed first. "Riff" has a placed and an unplaced take. */
function launchWithTwoProjects() {
  const audioFiles = ['audio-1', 'audio-2'].map((id) => buildAudioFile({ id, frames: 4800 }));
  return launchAppWithProjects([
    buildListedProject('Riff', { audioFiles }),
    buildListedProject('Waltz'),
  ]);
}

async function renameRiff(name: string) {
  await pressRowAction('Riff', 'Rename');
  await typeText('Name', name);
  await pressControl('Save');
}

it('offers the actions to a screen reader', async () => {
  await launchWithTwoProjects();

  await fireEventAsync(screen.getByText('Riff'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

describe('Delete a project', () => {
  it('asks first, with the number of recordings', async () => {
    await launchWithTwoProjects();

    await pressRowAction('Riff', 'Delete');

    expect(screen.getByText('Delete “Riff”?')).toBeOnTheScreen();
    expect(screen.getByText(/^Its 2 audio files will be removed/)).toBeOnTheScreen();
  });

  it('keeps it on Cancel', async () => {
    await launchWithTwoProjects();
    await pressRowAction('Riff', 'Delete');

    await pressControl('Cancel');

    expect(listRowNames()).toEqual(['Waltz', 'Riff']);
  });
});

describe('Rename', () => {
  it('lists the project under its new name', async () => {
    await launchWithTwoProjects();

    await renameRiff('  Night bus ');

    expect(listRowNames()).toEqual(['Night bus', 'Waltz']);
  });

  it('keeps a name that is too long in the field, with the limit beside it', async () => {
    await launchWithTwoProjects();

    await renameRiff('a'.repeat(61));

    expect(screen.getByText('Keep the name to 60 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(61));
  });
});

describe('Duplicate', () => {
  it('lists the copy first', async () => {
    const services = await launchWithTwoProjects();

    await pressRowAction('Riff', 'Duplicate');
    await finishTask(services);

    expect(listRowNames()).toEqual(['Riff copy', 'Waltz', 'Riff']);
  });

  it('shows the progress of a slow copy', async () => {
    const services = await launchWithTwoProjects();
    services.fileStore.copyFile = () => services.clock.waitForMs(1000);

    await pressRowAction('Riff', 'Duplicate');
    await advanceAudioTime(services, 1.5);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it('says how much free space it needs', async () => {
    const services = await launchWithTwoProjects();
    services.fileStore.freeByteCount = 1000;

    await pressRowAction('Riff', 'Duplicate');
    await finishTask(services);

    expect(screen.getByText(/^This needs 5 MB of free space/)).toBeOnTheScreen();
  });
});

describe('opening the list', () => {
  async function listLaunchStatements(projectCount: number): Promise<string[]> {
    const audioFiles = [buildAudioFile({ frames: 1 })];
    const services = await launchAppWithProjects(
      Array.from({ length: projectCount }, (_, index) =>
        buildListedProject(`Idea ${index}`, { audioFiles }),
      ),
    );
    const statements: string[] = [];
    services.database.onStatement = (sql) => statements.push(sql);
    await relaunchApp(services);
    await screen.unmountAsync();
    return statements;
  }

  it('reads no peaks', async () => {
    const sql = (await listLaunchStatements(1)).join();

    expect(sql).toContain('from "projects"');
    expect(sql).not.toContain('audio_peaks');
  });

  it('runs as many statements for 200 projects as for 20', async () => {
    const expectedStatements = await listLaunchStatements(20);

    expect(await listLaunchStatements(200)).toHaveLength(expectedStatements.length);
  });
});
