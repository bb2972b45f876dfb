import { buildAudioFile, buildClip, buildDocument } from '../../../test/builders';
import { openTestSession } from '../../../test/engine/engineHarness';
import { matchFailure } from '../../../test/matchFailure';
import { audioFiles, audioPeaks, clips, projects, tracks } from '../../storage/schema';
import { deleteProject } from './deleteProject';

const document = buildDocument({
  clips: [buildClip()],
  audioFiles: [buildAudioFile({ frames: 960 })],
});

it('deletes every row of the project', async () => {
  const { engine } = await openTestSession(document);

  await deleteProject(engine, 'project-1');

  const tables = [projects, tracks, clips, audioFiles, audioPeaks];
  expect(tables.flatMap((table) => engine.database.select().from(table).all())).toEqual([]);
});

it('keeps the files when the rows cannot be deleted', async () => {
  const { engine, services } = await openTestSession(document);
  services.database.failStatements(/^delete/);

  const deletion = deleteProject(engine, 'project-1');

  await expect(deletion).rejects.toThrow(matchFailure({ code: 'databaseWriteFailed' }));
  expect(services.fileStore.listPaths()).toEqual(['documents/projects/project-1/audio-1.wav']);
});
