import { selectBar } from '../../src/engine/editor/selectionCommands';
import { deleteUnusedAudio } from '../../src/engine/storageUsage';
import { FAULT_MODES, runWithEachFault } from './faultInjection';
import { openProjectWithAudio, STORED_DOCUMENT } from './openProjectWithAudio';

async function openProjectWithPendingTake() {
  const session = await openProjectWithAudio();
  selectBar(session.editor, 4);
  await session.startTake();
  await session.services.clock.advanceTime(0.5);
  session.services.clock.clearTasks();
  return session;
}

it.each(FAULT_MODES)(
  'keeps clips and a pending take when any operation ends in a %s',
  async (mode) => {
    const operations = await runWithEachFault(mode, {
      setUpFixture: openProjectWithPendingTake,
      runWorkflow: ({ engine }) => deleteUnusedAudio(engine),
      async verifyRelaunch({ documents: [document], engine }, { services }) {
        expect(document.clips).toMatchObject(STORED_DOCUMENT.clips);
        expect(engine.takeRecoveries).toMatchObject([{ status: 'recovered', isPlaced: true }]);
        await deleteUnusedAudio(engine);
        expect(services.fileStore.listPaths()).toHaveLength(3);
      },
    });

    expect(operations).toContainEqual(expect.stringContaining('deleteFile'));
  },
);
