import { buildDocument } from '../../../test/builders';
import { openTestSession, startTestEngine } from '../../../test/engine/engineHarness';

it.each(['getByteCount', 'readRange'])(
  'keeps a project that the user has seen after %s failed on the journal',
  async (method) => {
    const { services } = await openTestSession(buildDocument({ audioFiles: [] }));
    const journalBytes = new TextEncoder().encode('project-1');
    await services.fileStore.writeRange('documents/restore-journal.txt', 0, journalBytes);
    jest.spyOn(services.fileStore, method).mockRejectedValueOnce(new Error('I/O error'));
    await startTestEngine(services);

    const { engine } = await startTestEngine(services);

    expect(engine.projectList.getProjects()).toHaveLength(1);
  },
);
