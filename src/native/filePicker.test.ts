import { createFilePicker } from './filePicker';

const CANCELLATION = { code: 'OPERATION_CANCELED' };

function createFixture() {
  const picker = {
    types: { audio: 'public.audio', zip: 'public.zip-archive' },
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error) => 'code' in error,
    pick: jest.fn(async () => [{ uri: 'content://media/7', name: '../6/8 riff.m4a', size: 12 }]),
    keepLocalCopy: jest.fn(async ({ files }) => [
      { status: 'success', localUri: `file:///Caches/unique/${files[0].fileName}` },
    ]),
    saveDocuments: jest.fn(async () => [{ error: null }]),
  };
  const fileStore = { deleteDirectory: jest.fn() };
  const rootDirectories = { cache: { uri: 'file:///Caches/' } };
  return {
    picker,
    fileStore,
    filePicker: createFilePicker({ picker, fileStore, rootDirectories }),
  };
}

describe('pickFile', () => {
  it("filters by the platform's own type identifier", async () => {
    const { filePicker, picker } = createFixture();

    await filePicker.pickFile('audio');

    expect(picker.pick).toHaveBeenCalledWith({ type: ['public.audio'] });
  });

  it('offers a ZIP that has the MIME type from Windows', async () => {
    const { filePicker, picker } = createFixture();

    await filePicker.pickFile('zip');

    expect(picker.pick.mock.calls[0][0].type).toContain('application/x-zip-compressed');
  });

  it('resolves to null when the user cancels', async () => {
    const { filePicker, picker } = createFixture();
    picker.pick.mockRejectedValue(CANCELLATION);

    expect(await filePicker.pickFile('audio')).toBeNull();
  });

  it('rejects on any other failure', async () => {
    const { filePicker, picker } = createFixture();
    picker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(filePicker.pickFile('zip')).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('withLocalCopy', () => {
  it("keeps the picked file's name out of the path", async () => {
    const file = await createFixture().filePicker.pickFile('audio');

    expect(await file.withLocalCopy(async (path) => path)).toBe('cache/unique/picked-file');
  });

  it('deletes the copy when reading it fails', async () => {
    const { filePicker, fileStore } = createFixture();
    const file = await filePicker.pickFile('audio');

    const result = file.withLocalCopy(() => Promise.reject(new Error('Corrupt file')));

    await expect(result).rejects.toThrow('Corrupt file');
    expect(fileStore.deleteDirectory).toHaveBeenCalledWith('cache/unique');
  });

  it('returns the result when the copy cannot be deleted', async () => {
    const { filePicker, fileStore } = createFixture();
    fileStore.deleteDirectory.mockRejectedValue(new Error('delete failed'));
    const file = await filePicker.pickFile('zip');

    expect(await file.withLocalCopy(async () => 'restored')).toBe('restored');
  });

  it('rejects when the copy resolves with an error status', async () => {
    const { filePicker, picker } = createFixture();
    picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    const file = await filePicker.pickFile('audio');

    await expect(file.withLocalCopy(jest.fn())).rejects.toThrow('No space left');
  });
});

describe('saveFile', () => {
  it('saves a copy under the same name', async () => {
    const { filePicker, picker } = createFixture();

    const result = await filePicker.saveFile('cache/F# riff.zip', 'application/zip');

    expect(result).toBe('saved');
    expect(picker.saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///Caches/F%23%20riff.zip'],
      fileName: 'F# riff.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('reports that the user cancelled', async () => {
    const { filePicker, picker } = createFixture();
    picker.saveDocuments.mockRejectedValue(CANCELLATION);

    expect(await filePicker.saveFile('cache/a.zip', 'application/zip')).toBe('cancelled');
  });

  it('rejects when the result holds an error', async () => {
    const { filePicker, picker } = createFixture();
    picker.saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

    const result = filePicker.saveFile('cache/a.zip', 'application/zip');

    await expect(result).rejects.toThrow('No data was copied');
  });
});
