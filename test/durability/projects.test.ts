import { deleteProject } from '../../src/engine/projects/deleteProject';
import { duplicateProject } from '../../src/engine/projects/duplicateProject';
import { deleteUnusedAudio } from '../../src/engine/storageUsage';
import { FAULT_MODES, runWithEachFault } from './faultInjection';
import { openProjectWithAudio, STORED_DOCUMENT } from './openProjectWithAudio';

describe.each(FAULT_MODES)('when any operation ends in a %s', (mode) => {
  it('duplicates all of a project or nothing', async () => {
    const operations = await runWithEachFault(mode, {
      setUpFixture: openProjectWithAudio,
      runWorkflow: ({ engine }) => duplicateProject(engine, 'project-1'),
      verifyRelaunch({ documents, fault }) {
        const clipCounts = documents.map(({ clips }) => Object.keys(clips).length);
        expect(clipCounts).toEqual(fault ? [2] : [2, 2]);
        expect(documents).toContainEqual(STORED_DOCUMENT);
      },
    });

    expect(operations).toContainEqual(expect.stringContaining('copyFile'));
  });

  it('keeps a project whole or deletes it, and leaves only files that count as unused', async () => {
    const operations = await runWithEachFault(mode, {
      setUpFixture: openProjectWithAudio,
      runWorkflow: ({ engine }) => deleteProject(engine, 'project-1'),
      async verifyRelaunch({ documents, engine }, { services }) {
        expect([[STORED_DOCUMENT], []]).toContainEqual(documents);
        await deleteUnusedAudio(engine);
        expect(services.fileStore.listPaths()).toHaveLength(2 * documents.length);
      },
    });

    expect(operations).toContainEqual(expect.stringContaining('deleteDirectory'));
  });
});
