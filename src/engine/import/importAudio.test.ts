import { buildClip, buildDocument, FRAMES_PER_BAR } from '../../../test/builders';
import { openTestEditor } from '../../../test/engine/editorHarness';
import { matchFailure } from '../../../test/matchFailure';
import { encodeWav, parseWav } from '../../../test/wav';
import { selectCell } from '../editor/selectionCommands';
import { TaskCancelledError } from '../longTask';
import { importAudio } from './importAudio';

function encodeConstantWav(frameCount, sampleRate = 48_000) {
  return encodeWav([new Int16Array(frameCount).fill(1000)], sampleRate);
}

async function setUpImport({
  bytes = encodeConstantWav(1000),
  document = buildDocument({ audioFiles: [] }),
} = {}) {
  const session = await openTestEditor(document);
  const { engine, editor, services, getDocument } = session;
  services.filePicker.nextFile = { name: '../riff #1 100% 🎸.MP3', bytes };
  const file = await services.filePicker.pickFile('audio');
  const abortController = new AbortController();
  const control = { signal: abortController.signal, onProgress: () => undefined };
  const getAudioFile = () => Object.values(getDocument().audioFiles).at(-1);
  return {
    ...session,
    file,
    abortController,
    getAudioFile,
    decodeFile: jest.spyOn(services.audioDecoder, 'decodeFile'),
    runImport: () => importAudio(engine, editor, file, control),
    readStoredWav: () => parseWav(services.fileStore.readFile(`documents/${getAudioFile().path}`)),
  };
}

describe('placement', () => {
  it('puts the clip at the selected cell, rounded up to whole bars', async () => {
    const { editor, runImport } = await setUpImport({ bytes: encodeConstantWav(100_000) });
    selectCell(editor, { trackId: 'track-2', barIndex: 4 });

    const { placement } = await runImport();

    expect(placement.clip).toMatchObject({ trackId: 'track-2', startBar: 4, lengthBars: 2 });
  });

  it('adds no bar for codec padding', async () => {
    const { runImport } = await setUpImport({ bytes: encodeConstantWav(FRAMES_PER_BAR + 2048) });

    const result = await runImport();

    expect(result).toMatchObject({
      placement: { clip: { lengthBars: 1 } },
      isCutAtBarLimit: false,
    });
  });

  it('cuts the clip at bar 256 and keeps the whole file', async () => {
    const { editor, runImport, readStoredWav } = await setUpImport({
      bytes: encodeConstantWav(100_000),
      document: buildDocument({ barCount: 256 }),
    });
    selectCell(editor, { trackId: 'track-1', barIndex: 255 });

    const result = await runImport();

    expect(result).toMatchObject({ placement: { clip: { lengthBars: 1 } }, isCutAtBarLimit: true });
    expect(readStoredWav().channels[0]).toHaveLength(100_000);
  });

  it('reports the clip that it replaces', async () => {
    const clip = buildClip();
    const { editor, runImport } = await setUpImport({ document: buildDocument({ clips: [clip] }) });
    const replacedClips = [];
    editor.events.on('clipsReplaced', (event) => replacedClips.push(...event.replacedClips));

    await runImport();

    expect(replacedClips).toEqual([clip]);
  });

  it('adds an armed track to a project that has none', async () => {
    const { getState, runImport } = await setUpImport({ document: buildDocument({ tracks: [] }) });

    const { placement } = await runImport();

    expect(getState().armedTrackId).toBe(placement.clip.trackId);
  });
});

describe('stored file', () => {
  it('averages the channels', async () => {
    const bytes = encodeWav([Int16Array.of(100, -400), Int16Array.of(300, 200)], 48_000);
    const { runImport, readStoredWav } = await setUpImport({ bytes });

    await runImport();

    expect(readStoredWav().channels).toEqual([Int32Array.of(200, -100)]);
  });

  it("keeps the duration at the project's sample rate", async () => {
    const { runImport, readStoredWav } = await setUpImport({
      bytes: encodeConstantWav(4000, 8000),
    });

    await runImport();

    expect(readStoredWav()).toMatchObject({ sampleRate: 48_000, durationSeconds: 0.5 });
  });

  it('clips samples above full scale', async () => {
    const { decodeFile, runImport, readStoredWav } = await setUpImport();
    decodeFile.mockResolvedValue({ sampleRate: 48_000, channels: [Float32Array.of(1.5, -3)] });

    await runImport();

    expect(readStoredWav().channels).toEqual([Int32Array.of(32_767, -32_768)]);
  });

  it('keeps the picked name out of its path', async () => {
    const { getAudioFile, runImport } = await setUpImport();

    await runImport();

    expect(getAudioFile()).toMatchObject({
      originalName: '../riff #1 100% 🎸.MP3',
      path: 'projects/project-1/id-1.wav',
    });
  });
});

describe('limits', () => {
  it('refuses a file over 200 MB before it copies the file', async () => {
    const { file, runImport } = await setUpImport();
    file.byteCount = 200_000_001;
    const withLocalCopy = jest.spyOn(file, 'withLocalCopy');

    await expect(runImport()).rejects.toThrow(matchFailure({ code: 'importTooLarge' }));
    expect(withLocalCopy).not.toHaveBeenCalled();
  });

  it('refuses a file over 200 MB whose provider reports no size', async () => {
    const { file, services, runImport } = await setUpImport();
    file.byteCount = null;
    services.fileStore.getByteCount = async () => 200_000_001;

    await expect(runImport()).rejects.toThrow(matchFailure({ code: 'importTooLarge' }));
  });

  it('refuses a file over 10 minutes before it decodes the file', async () => {
    const { decodeFile, services, runImport } = await setUpImport();
    services.audioDecoder.getDurationSeconds = async () => 601;

    await expect(runImport()).rejects.toThrow(matchFailure({ code: 'importTooLong' }));
    expect(decodeFile).not.toHaveBeenCalled();
  });

  it('refuses a file over 10 minutes whose duration was underestimated', async () => {
    const { decodeFile, runImport } = await setUpImport();
    decodeFile.mockResolvedValue({ sampleRate: 8000, channels: [new Float32Array(601 * 8000)] });

    await expect(runImport()).rejects.toThrow(matchFailure({ code: 'importTooLong' }));
  });

  it('accepts 10 minutes with codec padding', async () => {
    const { services, runImport } = await setUpImport();
    services.audioDecoder.getDurationSeconds = async () => 600.05;

    await expect(runImport()).resolves.toHaveProperty('placement');
  });

  it('refuses a file whose decoded audio does not fit in storage', async () => {
    const { services, runImport } = await setUpImport({ bytes: encodeConstantWav(8000, 8000) });
    services.fileStore.freeByteCount = 5_050_000;

    await expect(runImport()).rejects.toThrow(
      matchFailure({ code: 'insufficientStorage', requiredByteCount: 5_096_044 }),
    );
  });
});

describe('failure', () => {
  it.each([
    { content: 'no bytes', bytes: new Uint8Array() },
    { content: 'text', bytes: new TextEncoder().encode('Verse 1: Am, F, C, G') },
    { content: 'a header and no frames', bytes: encodeConstantWav(0) },
  ])('reports a file with $content as unreadable', async ({ bytes }) => {
    const { runImport } = await setUpImport({ bytes });

    await expect(runImport()).rejects.toThrow(matchFailure({ code: 'importUnreadable' }));
  });

  it('reports a file that the picker cannot copy as unreadable', async () => {
    const { file, runImport } = await setUpImport();
    file.withLocalCopy = () => Promise.reject(new Error('no data was copied'));

    await expect(runImport()).rejects.toThrow(matchFailure({ code: 'importUnreadable' }));
  });

  it('leaves no file and no track after a failed save', async () => {
    const document = buildDocument({ tracks: [], audioFiles: [] });
    const { services, getDocument, runImport } = await setUpImport({ document });
    services.database.failStatements(/audio_peaks/);

    await expect(runImport()).rejects.toThrow(matchFailure({ code: 'databaseWriteFailed' }));
    expect(services.fileStore.listPaths()).toEqual([]);
    expect(getDocument()).toEqual(document);
  });
});

describe('cancellation', () => {
  it('does not wait for the decoder', async () => {
    const { abortController, decodeFile, runImport } = await setUpImport();
    decodeFile.mockImplementation(
      () => new Promise(() => setImmediate(() => abortController.abort())),
    );

    await expect(runImport()).rejects.toThrow(TaskCancelledError);
  });

  it('deletes a partly written file', async () => {
    const { abortController, services, runImport } = await setUpImport();
    const { writeRange } = services.fileStore;
    services.fileStore.writeRange = (path, byteOffset, bytes) => {
      if (byteOffset > 0) abortController.abort();
      return writeRange(path, byteOffset, bytes);
    };

    await expect(runImport()).rejects.toThrow(TaskCancelledError);
    expect(services.fileStore.listPaths()).toEqual([]);
  });
});
