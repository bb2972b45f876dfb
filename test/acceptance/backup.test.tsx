import { fireEventAsync, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { buildAudioFile, buildClip, buildDocument } from '../builders';
import {
  advanceAudioTime,
  finishTask,
  launchApp,
  launchAppWithProjects,
  pressAndFinishTask,
  pressControl,
  pressMenuItem,
} from '../ui/appHarness';
import { finishTransition } from '../ui/renderUi';

const BACKUP_BYTES = readFileSync('test/fixtures/backup-v1.zip');

const documents = [
  buildDocument({ audioFiles: [buildAudioFile({ frames: 4800 })], clips: [buildClip()] }),
  buildDocument({ id: 'project-2', name: 'Idea 2', tracks: [], audioFiles: [] }),
];

async function runMenuCommand(services, commandName) {
  await pressMenuItem(commandName);
  await finishTask(services);
}

async function restoreFile(services, bytes) {
  services.filePicker.nextFile = { name: 'backup.zip', bytes };
  await runMenuCommand(services, 'Restore from backup');
}

describe('Back up', () => {
  it('saves one project from its menu', async () => {
    const services = await launchAppWithProjects(documents);
    await fireEventAsync(screen.getByText('Idea 1'), 'longPress');

    await pressAndFinishTask(services, 'Back up');

    expect(services.filePicker.savedFiles[0].name).toMatch(/^Idea 1 backup .*\.zip$/);
    expect(screen.getByText('Backed up “Idea 1”')).toBeOnTheScreen();
  });

  it('says so when the save dialog is cancelled', async () => {
    const services = await launchAppWithProjects(documents);
    services.filePicker.isSaveCancelled = true;

    await runMenuCommand(services, 'Back up all');

    expect(screen.getByText("The backup wasn't saved")).toBeOnTheScreen();
  });

  it('names a lack of space, and succeeds on Retry once there is enough', async () => {
    const services = await launchAppWithProjects(documents);
    services.fileStore.freeByteCount = 1_000_000;
    await runMenuCommand(services, 'Back up all');
    expect(screen.getByText(/needs 5 MB of free space/)).toBeOnTheScreen();
    services.fileStore.freeByteCount = 10_000_000;

    await pressAndFinishTask(services, 'Retry');

    expect(screen.getByText('Backed up 2 projects')).toBeOnTheScreen();
  });
});

describe('Restore from backup', () => {
  it('lists every project of a backup on a new phone', async () => {
    const oldPhone = await launchAppWithProjects(documents);
    await runMenuCommand(oldPhone, 'Back up all');
    await screen.unmountAsync();
    const newPhone = await launchApp();

    await restoreFile(newPhone, oldPhone.filePicker.savedFiles[0].bytes);

    expect(screen.getAllByText(/^Idea [12]$/)).toHaveLength(2);
    expect(screen.getByText('Restored 2 projects')).toBeOnTheScreen();
  });

  it('names the cause of a refusal, and accepts another file', async () => {
    const services = await launchApp();
    await restoreFile(services, BACKUP_BYTES.subarray(0, 2000));
    expect(screen.getByText(/This file is incomplete/)).toBeOnTheScreen();
    services.filePicker.nextFile = { name: 'backup.zip', bytes: BACKUP_BYTES };

    await pressAndFinishTask(services, 'Pick a file');

    expect(screen.getByText('Kitchen chorus')).toBeOnTheScreen();
  });

  it('adds nothing after Cancel', async () => {
    const services = await launchApp();
    services.fileStore.getFreeByteCount = () => services.clock.waitForMs(100).then(() => 1e9);
    await restoreFile(services, BACKUP_BYTES);

    await pressControl('Cancel');
    await advanceAudioTime(services, 1);
    await finishTransition();

    expect(screen.getByText('No ideas yet')).toBeOnTheScreen();
  });

  it('can start again after the picker was cancelled', async () => {
    const services = await launchApp();
    await runMenuCommand(services, 'Restore from backup');

    await restoreFile(services, BACKUP_BYTES);

    expect(screen.getByText('Restored “Kitchen chorus”')).toBeOnTheScreen();
  });
});
