import { buildAudioFile, buildDocument } from '../../../test/builders';
import { openTestSession } from '../../../test/engine/engineHarness';
import { detectMissingAudio } from './missingAudio';

it('marks only the audio files that are not on disk as missing', async () => {
  const audioFiles = ['stored', 'deleted'].map((id) => buildAudioFile({ id, frames: 10 }));
  const { editor, services } = await openTestSession(buildDocument({ audioFiles }));
  await services.fileStore.deleteFile('documents/projects/project-1/deleted.wav');

  await detectMissingAudio(editor, services.fileStore);

  expect([...editor.store.getState().missingAudioFileIds]).toEqual(['deleted']);
});

it('marks an empty file as missing', async () => {
  const audioFiles = [buildAudioFile({ id: 'empty', frames: 10 })];
  const { editor, services } = await openTestSession(buildDocument({ audioFiles }));
  const path = 'documents/projects/project-1/empty.wav';
  await services.fileStore.deleteFile(path);
  await services.fileStore.writeRange(path, 0, new Uint8Array(0));

  await detectMissingAudio(editor, services.fileStore);

  expect([...editor.store.getState().missingAudioFileIds]).toEqual(['empty']);
});
