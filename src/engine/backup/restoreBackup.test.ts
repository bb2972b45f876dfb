import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buildAudioFile, buildClip, buildDocument, buildTrack } from '../../../test/builders';
import { FAULT_MODES, runWithEachFault } from '../../../test/durability/faultInjection';
import {
  createTaskControlSpy,
  startExportHarness,
  trackLargestTransfer,
} from '../../../test/engine/exportHarness';
import { parseWav } from '../../../test/wav';
import { buildZip, parseZip } from '../../../test/zip';
import { loadDocument } from '../../storage/documentRepository';
import { loadPeaks } from '../../storage/peaksRepository';
import { TaskCancelledError } from '../longTask';

const song = buildDocument({
  name: 'Café <夜> 🎸',
  notes: 'Am F\n"C" G',
  bpm: 127,
  beatsPerBar: 3,
  barCount: 4,
  tracks: [buildTrack({ volume: 0.37 }), buildTrack({ order: 1, volume: 1.2, colorIndex: 5 })],
  audioFiles: [
    buildAudioFile({ frames: 90_000, downbeatFrame: -480 }),
    buildAudioFile({ id: 'audio-2', frames: 500, source: 'imported', originalName: 'a/b.mp3' }),
  ],
  clips: [
    buildClip({ offsetFrames: -480, gain: 0.9 }),
    buildClip({ id: 'clip-2', startBar: 2, offsetFrames: 136_000, endFrames: 90_000 }),
    buildClip({ id: 'clip-3', trackId: 'track-2', startBar: 1, offsetFrames: 77 }),
  ],
});

const shortSong = buildDocument({
  id: 'project-2',
  tracks: [],
  audioFiles: [buildAudioFile({ id: 'audio-3', projectId: 'project-2', frames: 100 })],
});

async function createBackup(documents, getSample) {
  const harness = await startExportHarness(documents, getSample);
  return { ...harness, backupBytes: (await harness.runBackup()).bytes };
}

function removeIds({ project, tracks, clips, audioFiles }) {
  const rows = [project, ...tracks, ...Object.values(clips), ...Object.values(audioFiles)];
  return rows.map(({ id, projectId, trackId, audioFileId, path, ...fields }) => fields);
}

function readAudioFiles({ fileStore }, { audioFiles }) {
  const files = Object.values(audioFiles).map(({ path }) =>
    fileStore.readFile(`documents/${path}`),
  );
  return Buffer.concat(files);
}

describe('a restored project', () => {
  it('exports a byte-identical mix', async () => {
    const source = await createBackup([song]);
    const expectedBytes = (await source.runExport({ bitDepth: 24 })).bytes;
    const { runExport, runRestore } = await startExportHarness([]);

    const [document] = await runRestore(source.backupBytes);

    const { bytes } = await runExport({ document, bitDepth: 24 });
    expect(Buffer.compare(bytes, expectedBytes)).toBe(0);
  });

  it('equals the original apart from its ids', async () => {
    const { backupBytes, runRestore } = await createBackup([song, shortSong]);

    const documents = await runRestore(backupBytes);

    expect(documents.map(removeIds)).toEqual([removeIds(song), removeIds(shortSong)]);
  });

  it('has every clip when they take several transactions', async () => {
    const clips = Array.from({ length: 250 }, (_, startBar) =>
      buildClip({ id: `clip-${startBar}`, startBar, lengthBars: 1 }),
    );
    const longSong = buildDocument({ barCount: 250, clips, audioFiles: [buildAudioFile()] });
    const { backupBytes, runRestore } = await createBackup([longSong]);

    const [document] = await runRestore(backupBytes);

    expect(removeIds(document)).toEqual(removeIds(longSong));
  });

  it('is listed beside the original, which it does not change', async () => {
    const { backupBytes, engine, runRestore } = await createBackup([song]);
    engine.projectList.getProjects();

    await runRestore(backupBytes);

    expect(engine.projectList.getProjects()).toHaveLength(2);
    expect(loadDocument(engine.database, 'project-1')).toEqual(song);
  });

  it('has the waveform of the original', async () => {
    const { backupBytes, engine, runRestore } = await createBackup([song]);

    const [document] = await runRestore(backupBytes);

    const [audioFileId] = Object.keys(document.audioFiles);
    expect(loadPeaks(engine.database, audioFileId)).toEqual(loadPeaks(engine.database, 'audio-1'));
  });

  it('keeps the clips of a file that was missing', async () => {
    const { runBackup, runRestore, services } = await startExportHarness([song]);
    await services.fileStore.deleteFile('documents/projects/project-1/audio-1.wav');

    const [document] = await runRestore((await runBackup()).bytes);

    expect(removeIds(document)).toEqual(removeIds(song));
  });

  it('has all of its audio when the samples spell ZIP signatures', async () => {
    const samples = [0x4b50, 0x0403, 0x4b50, 0x0807, 0x4b50, 0x0201, 0x4b50, 0x0605];
    const { backupBytes, runRestore, services } = await createBackup(
      [song],
      (frame) => samples[frame % samples.length],
    );

    const [document] = await runRestore(backupBytes);

    expect(readAudioFiles(services, document).compare(readAudioFiles(services, song))).toBe(0);
  });
});

describe('a backup that was zipped again', () => {
  function renameFiles(files, getName) {
    return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [getName(name), bytes]));
  }

  it.each([
    ['deflate', (files) => buildZip(files)],
    ['data descriptors', (files) => buildZip(files, { streamFiles: true })],
    ['an archive comment', (files) => buildZip(files, { comment: 'Ideas' })],
    ['the reverse order', (files) => buildZip(Object.fromEntries(Object.entries(files).reverse()))],
    ['an enclosing directory', (files) => buildZip(renameFiles(files, (name) => `Café/${name}`))],
    [
      'backslashes',
      (files) => buildZip(renameFiles(files, (name) => `x/${name}`.replaceAll('/', '\\'))),
    ],
    [
      'macOS metadata',
      (files) => buildZip({ '__MACOSX/._manifest.json': 'x', '.DS_Store': 'x', ...files }),
    ],
  ])('restores with %s', async (_variant, zipFiles) => {
    const { backupBytes, runRestore, services } = await createBackup([song]);

    const [document] = await runRestore(await zipFiles(await parseZip(backupBytes)));

    expect(readAudioFiles(services, document).compare(readAudioFiles(services, song))).toBe(0);
  });

  it('restores noise, which deflate keeps in uncompressed blocks', async () => {
    const noise = createHash('shake128', { outputLength: 180_000 }).digest();
    const getSample = (frame) => noise.readInt16LE(2 * frame);
    const { backupBytes, runRestore, services } = await createBackup([song], getSample);

    const [document] = await runRestore(await buildZip(await parseZip(backupBytes)));

    expect(readAudioFiles(services, document).compare(readAudioFiles(services, song))).toBe(0);
  });

  it('writes to no path that the archive names', async () => {
    const files = await parseZip((await createBackup([shortSong])).backupBytes);
    const bytes = await buildZip(renameFiles(files, (name) => `../../${name}`));
    const { runRestore, services } = await startExportHarness([]);

    await runRestore(bytes);

    expect(services.fileStore.listPaths()).toEqual(['documents/projects/id-1/id-2.wav']);
  });
});

it.each(['backup-v1.zip', 'backup-v1-zip64.zip'])('restores the committed %s', async (name) => {
  const { runExport, runRestore } = await startExportHarness([]);

  const [document] = await runRestore(readFileSync(`test/fixtures/${name}`));

  // At bar 1, a clip with gain 0.5 plays a constant 8,000 on a track with volume 0.5.
  const { channels } = parseWav((await runExport({ document, range: 'toLastClip' })).bytes);
  expect([channels[0][119_999], channels[0][120_000]]).toEqual([0, 2000]);
});

it.each([
  ['stored', (bytes) => bytes],
  ['deflated', async (bytes) => buildZip(await parseZip(bytes))],
])('moves 4 MB of %s silence in blocks under 300 kB', async (_method, convertArchive) => {
  const document = buildDocument({ audioFiles: [buildAudioFile({ frames: 2_000_000 })] });
  const { runBackup, runRestore, services } = await startExportHarness([document], () => 0);
  const getLargestTransfer = trackLargestTransfer(services);

  await runRestore(await convertArchive((await runBackup()).bytes));

  expect(getLargestTransfer()).toBeLessThan(300_000);
});

describe('all or nothing', () => {
  it.each([0.2, 0.9])('leaves nothing after a cancellation at progress %d', async (progress) => {
    const { backupBytes } = await createBackup([shortSong, song]);
    const { engine, runRestore, services } = await startExportHarness([]);

    const result = runRestore(backupBytes, createTaskControlSpy(services, progress));

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(engine.projectList.getProjects()).toEqual([]);
    expect(services.fileStore.listPaths()).toEqual([]);
  });

  it.each(FAULT_MODES)('holds for a %s fault at any storage operation', async (mode) => {
    const otherSong = buildDocument({ audioFiles: [buildAudioFile({ frames: 100 })] });
    const { backupBytes } = await createBackup([shortSong, otherSong]);
    const outcomes = new Set();

    await runWithEachFault(mode, {
      setUpFixture: () => startExportHarness([]),
      runWorkflow: ({ runRestore }) => runRestore(backupBytes),
      async verifyRelaunch({ documents }, { services }) {
        const files = await services.fileStore.listFiles('documents/projects');
        outcomes.add(`${documents.length} projects, ${files.length} files`);
      },
    });

    expect([...outcomes]).toEqual(['0 projects, 0 files', '2 projects, 2 files']);
  });
});
