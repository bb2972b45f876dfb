import { screen } from '@testing-library/react-native';
import { openTestSession } from '../engine/engineHarness';
import { createFakeServices } from '../fakes/fakeServices';
import { launchApp, pressControl, waitForStartup } from '../ui/appHarness';

const OPEN_ERROR = new Error('disk I/O error');

async function launchWithFailedDatabase() {
  const services = createFakeServices();
  jest.spyOn(services.database, 'openConnection').mockRejectedValueOnce(OPEN_ERROR);
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await launchApp(services);
  const loggedValues = consoleError.mock.calls.flat();
  consoleError.mockRestore();
  return { services, loggedValues };
}

async function launchWithRenderError() {
  const services = await launchApp();
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const removeFault = services.database.failStatements(/^select .* from "audio_files"/);
  await pressControl('New project');
  removeFault();
  consoleError.mockRestore();
}

it('explains a database that cannot be opened', async () => {
  await launchWithFailedDatabase();

  expect(screen.getByText("Couldn't open your projects")).toBeOnTheScreen();
});

it('logs why the database cannot be opened', async () => {
  const { loggedValues } = await launchWithFailedDatabase();

  expect(loggedValues).toContain(OPEN_ERROR);
});

it('opens the database again on Retry', async () => {
  const { services } = await launchWithFailedDatabase();

  await pressControl('Retry');
  await waitForStartup(services);

  expect(screen.getByText('New project')).toBeOnTheScreen();
});

it('explains a render error', async () => {
  await launchWithRenderError();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('returns to the projects on Retry after a render error', async () => {
  await launchWithRenderError();

  await pressControl('Retry');

  expect(screen.getByText('New project')).toBeOnTheScreen();
});

it('tells the user about a take that it recovered', async () => {
  const { services, startTake } = await openTestSession();
  await startTake();
  await services.clock.advanceTime(1);
  services.clock.clearTasks();

  await launchApp(services);

  expect(screen.getByText(/Take 1 is back on the grid in “Idea 1”/)).toBeOnTheScreen();
});
