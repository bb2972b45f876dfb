import { buildClip } from '../../../test/builders';
import { startTestEngine } from '../../../test/engine/engineHarness';
import { openRecordingSession, type RecordingSession } from '../../../test/engine/recordingHarness';
import { parseWav } from '../../../test/wav';
import { listClips } from '../../domain/document';
import { openEditor } from '../editor/editor';
import { selectBar } from '../editor/selectionCommands';

async function restartEngine({ services }: RecordingSession) {
  const { engine } = await startTestEngine(services);
  const editor = openEditor(engine, 'project-1');
  const { document } = editor.store.getState();
  const audioFile = Object.values(document.audioFiles).find(({ id }) => id !== 'audio-1');
  return { editor, audioFile, recoveries: engine.takeRecoveries, clips: listClips(document) };
}

/** Returns with the take still in progress. */
async function recordForSeconds(durationSeconds: number, overrides = {}) {
  const session = await openRecordingSession(overrides);
  selectBar(session.editor, 1);
  await session.pressRecord();
  await session.clock.advanceTime(durationSeconds);
  return session;
}

it('places a take at its bars', async () => {
  const session = await recordForSeconds(3);

  const { recoveries, clips } = await restartEngine(session);

  expect(recoveries).toMatchObject([
    { status: 'recovered', projectName: 'Idea 1', isPlaced: true },
  ]);
  expect(clips).toMatchObject([{ trackId: 'track-1', startBar: 1, lengthBars: 2 }]);
});

it('repairs the header from the file size', async () => {
  const session = await recordForSeconds(1);

  const { audioFile } = await restartEngine(session);

  const fileBytes = session.services.fileStore.readFile(`documents/${audioFile.path}`);
  expect(parseWav(fileBytes).channels[0].length).toBe((fileBytes.length - 44) / 2);
});

it('ignores a last frame that was only half written', async () => {
  const session = await recordForSeconds(1);
  const { fileStore } = session.services;
  const [path] = fileStore.listPaths();
  const byteCount = fileStore.readFile(path).length;
  await fileStore.writeRange(path, byteCount, new Uint8Array(3));

  const { audioFile } = await restartEngine(session);

  expect(audioFile.frames).toBe((byteCount - 44) / 2 + 1);
});

it('keeps the take in time', async () => {
  const session = await recordForSeconds(3, { countInOn: true });

  const { clips } = await restartEngine(session);

  // The file starts 52 ms before the count-in, which takes 2 s, and the latency is 40 ms.
  expect(clips[0].offsetFrames).toBe((52 + 2000 + 40) * 48);
});

it('computes the waveform', async () => {
  const session = await recordForSeconds(0);
  session.services.hardware.getRoomSample = () => 0.5;
  await session.clock.advanceTime(1);

  const { editor, audioFile } = await restartEngine(session);

  expect(new Set(editor.getPeaks(audioFile.id).slice(10, 100))).toEqual(new Set([0.5]));
});

it('keeps the take off the grid when its bars are occupied', async () => {
  const clip = buildClip();
  const session = await recordForSeconds(1, { clips: [clip] });

  const { recoveries, clips, audioFile } = await restartEngine(session);

  expect(recoveries).toMatchObject([{ status: 'recovered', audioFile, isPlaced: false }]);
  expect(clips).toEqual([clip]);
});

it('deletes a take that ended in its count-in', async () => {
  const session = await recordForSeconds(1.5, { countInOn: true });

  const { recoveries } = await restartEngine(session);

  expect(recoveries).toEqual([]);
  expect(session.services.fileStore.listPaths()).toEqual([]);
});

it('adds no bar for the post-roll of a take whose save failed', async () => {
  const session = await recordForSeconds(2);
  const removeFault = session.failDatabaseWrites();
  await session.pressStop();
  removeFault();

  const { clips } = await restartEngine(session);

  expect(clips).toMatchObject([{ lengthBars: 1 }]);
});

it('recovers a take once', async () => {
  const session = await recordForSeconds(1);
  await restartEngine(session);

  const { recoveries, clips } = await restartEngine(session);

  expect(recoveries).toEqual([]);
  expect(clips).toHaveLength(1);
});

it('tries again at the launch after a failed recovery', async () => {
  const session = await recordForSeconds(1);
  const removeFault = session.failDatabaseWrites();
  const failedLaunch = await restartEngine(session);
  removeFault();

  const { recoveries } = await restartEngine(session);

  expect(failedLaunch.recoveries).toEqual([{ status: 'failed' }]);
  expect(recoveries).toMatchObject([{ status: 'recovered' }]);
});
