import { startTestEngine } from '../../../test/engine/engineHarness';
import { createProject } from './createProject';
import { renameStoredProject } from './renameStoredProject';

/** Creates "Idea 1" and "Idea 2" in the same instant, and reads the list once. */
async function createTwoProjects() {
  const { engine, services } = await startTestEngine();
  const firstId = createProject(engine);
  createProject(engine);
  await services.clock.advanceTime(1);
  return { engine, services, firstId, initialProjects: engine.projectList.getProjects() };
}

it('lists the later of two projects with the same date first', async () => {
  const { initialProjects } = await createTwoProjects();

  expect(initialProjects).toMatchObject([{ name: 'Idea 2' }, { name: 'Idea 1' }]);
});

it('moves an edited project to the top', async () => {
  const { engine, firstId } = await createTwoProjects();

  renameStoredProject(engine, firstId, 'Riff');

  expect(engine.projectList.getProjects()).toMatchObject([{ name: 'Riff' }, { name: 'Idea 2' }]);
});

it('keeps the identity of a project that did not change', async () => {
  const { engine, firstId, initialProjects } = await createTwoProjects();

  renameStoredProject(engine, firstId, 'Riff');

  expect(engine.projectList.getProjects()[1]).toBe(initialProjects[0]);
});

it('notifies a subscriber once per write', async () => {
  const { engine, firstId } = await createTwoProjects();
  const listener = jest.fn();
  engine.projectList.subscribe(listener);

  renameStoredProject(engine, firstId, 'Riff');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stays the same after a rename to the same name', async () => {
  const { engine, firstId, initialProjects } = await createTwoProjects();

  renameStoredProject(engine, firstId, ' Idea 1 ');

  expect(engine.projectList.getProjects()).toBe(initialProjects);
});
