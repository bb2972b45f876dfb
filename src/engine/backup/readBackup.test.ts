import { buildAudioFile, buildClip, buildDocument } from '../../../test/builders';
import { startExportHarness } from '../../../test/engine/exportHarness';
import { buildZip, parseZip } from '../../../test/zip';
import { AppError } from '../../domain/errors';

const AUDIO_FAILURE = {
  code: 'backupAudioInvalid',
  projectName: 'Idea 1',
  audioFileName: 'Take 1',
};

let backupBytes;
let backupFiles;

beforeAll(async () => {
  const document = buildDocument({
    audioFiles: [buildAudioFile({ frames: 1000 })],
    clips: [buildClip(), buildClip({ id: 'clip-2', startBar: 2 })],
  });
  const { runBackup } = await startExportHarness([document]);
  backupBytes = (await runBackup()).bytes;
  backupFiles = await parseZip(backupBytes);
});

/** Also asserts that the refused restore left nothing behind. */
async function getRestoreFailure(bytes, freeByteCount = 1e9) {
  const { engine, runRestore, services } = await startExportHarness([]);
  services.fileStore.freeByteCount = freeByteCount;
  const error = await runRestore(bytes).catch((reason) => reason);
  expect([...engine.projectList.getProjects(), ...services.fileStore.listPaths()]).toEqual([]);
  return error.failure;
}

function buildEditedBackup(editManifest, otherFiles = {}) {
  const manifest = JSON.parse(new TextDecoder().decode(backupFiles['manifest.json']));
  const [project] = manifest.projects;
  const [track] = project.tracks;
  editManifest({
    manifest,
    project,
    track,
    clip: track.clips[1],
    audioFile: project.audioFiles[0],
  });
  return buildZip({ ...backupFiles, ...otherFiles, 'manifest.json': JSON.stringify(manifest) });
}

/** Changes one byte of the last central directory record. */
function patchDirectoryRecord(fieldOffset, value) {
  const bytes = Buffer.from(backupBytes);
  bytes[bytes.lastIndexOf('PK\x01\x02') + fieldOffset] = value;
  return bytes;
}

it.each([0, 10, 1500, -30, -1])('refuses a backup that is cut at byte %d', async (endIndex) => {
  const failure = await getRestoreFailure(backupBytes.slice(0, endIndex));

  expect(failure).toEqual({ code: 'backupTruncated' });
});

it.each([
  ['a WAV file', () => backupFiles['audio/0/0.wav']],
  ['an empty ZIP', () => buildZip({})],
  ['a ZIP without a manifest', () => buildZip({ 'notes.txt': 'Am F C G' })],
  ["another app's manifest", () => buildZip({ 'manifest.json': '{"version":3}' })],
])('does not recognize %s', async (_description, getBytes) => {
  expect(await getRestoreFailure(await getBytes())).toEqual({ code: 'backupUnrecognized' });
});

it('refuses a newer version, whatever its structure', async () => {
  const bytes = await buildEditedBackup(({ manifest }) => {
    manifest.version = 2;
    delete manifest.projects;
  });

  expect(await getRestoreFailure(bytes)).toEqual({ code: 'backupVersionUnsupported' });
});

it.each([
  ['an encrypted entry', 8, 1],
  ['LZMA compression', 10, 14],
])('refuses %s', async (_description, fieldOffset, value) => {
  const bytes = patchDirectoryRecord(fieldOffset, value);

  expect(await getRestoreFailure(bytes)).toEqual({ code: 'archiveUnsupported' });
});

it('refuses a manifest that is not JSON', async () => {
  const bytes = await buildZip({ ...backupFiles, 'manifest.json': '{"format":' });

  expect(await getRestoreFailure(bytes)).toEqual({ code: 'backupManifestInvalid' });
});

it.each([
  ['manifest', 'projects', []],
  ['project', 'name', ' '],
  ['project', 'name', 'x'.repeat(61)],
  ['project', 'bpm', 301],
  ['project', 'beatsPerBar', 8],
  ['project', 'barCount', 257],
  ['project', 'sampleRate', 96_000],
  ['project', 'loopEndBar', 17],
  ['project', 'loopStartBar', 4],
  ['project', 'updatedAt', 'yesterday'],
  ['project', 'tracks', null],
  ['track', 'volume', 1.6],
  ['track', 'colorIndex', 6],
  ['clip', 'startBar', 1],
  ['clip', 'startBar', 15],
  ['clip', 'lengthBars', 0],
  ['clip', 'offsetFrames', 0.5],
  ['clip', 'audioFileIndex', 1],
  ['audioFile', 'frames', -1],
])('refuses a %s whose %s is %j', async (rowName, fieldName, value) => {
  const bytes = await buildEditedBackup((rows) => (rows[rowName][fieldName] = value));

  expect(await getRestoreFailure(bytes)).toEqual({ code: 'backupManifestInvalid' });
});

it('names a take that has no entry', async () => {
  const bytes = await buildZip({ 'manifest.json': backupFiles['manifest.json'] });

  expect(await getRestoreFailure(bytes)).toEqual(AUDIO_FAILURE);
});

it('names a take whose size differs from the manifest', async () => {
  const bytes = await buildZip({ ...backupFiles, 'audio/0/0.wav': new Uint8Array(100) });

  expect(await getRestoreFailure(bytes)).toEqual(AUDIO_FAILURE);
});

it('names a take whose checksum is wrong', async () => {
  const bytes = Buffer.from(backupBytes);
  bytes[bytes.indexOf('RIFF') + 500] ^= 1;

  expect(await getRestoreFailure(bytes)).toEqual(AUDIO_FAILURE);
});

it('refuses a small archive whose audio would not fit', async () => {
  const bytes = await buildEditedBackup(({ audioFile }) => (audioFile.byteCount = 2_000_000), {
    'audio/0/0.wav': new Uint8Array(2_000_000),
  });

  const failure = await getRestoreFailure(bytes, 6_000_000);

  expect(failure).toEqual({ code: 'insufficientStorage', requiredByteCount: 7_000_000 });
});

it('restores or names a cause, whichever byte of a deflated backup is corrupt', async () => {
  const { runRestore } = await startExportHarness([]);
  const deflatedBytes = await buildZip(backupFiles);
  const unexpectedErrors = [];

  for (let byteIndex = 0; byteIndex < deflatedBytes.length; byteIndex += 3) {
    const bytes = deflatedBytes.slice();
    bytes[byteIndex] ^= 0xff;
    await runRestore(bytes).catch((error) => {
      if (!(error instanceof AppError)) unexpectedErrors.push(error);
    });
  }

  expect(unexpectedErrors).toEqual([]);
});
