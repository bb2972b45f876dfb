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
