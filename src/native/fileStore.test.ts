import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeExpoFileSystem } from '../../test/libraries/fakeExpoFileSystem';
import { createFileStore } from './fileStore';

const TAKE_PATH = 'documents/projects/a/take.wav';
const MISSING_PATH = 'documents/missing';

let rootDirectory;
let fileStore;

beforeEach(async () => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'file-store-'));
  fileStore = createFileStore(createFakeExpoFileSystem(rootDirectory));
  await fileStore.writeRange(TAKE_PATH, 0, Uint8Array.of(1, 2, 3, 4));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

it('overwrites a range and keeps the bytes around it', async () => {
  await fileStore.writeRange(TAKE_PATH, 1, Uint8Array.of(8, 9));

  expect(await fileStore.readRange(TAKE_PATH, 0, 4)).toEqual(Uint8Array.of(1, 8, 9, 4));
});

it('appends at the end of the file', async () => {
  await fileStore.writeRange(TAKE_PATH, 4, Uint8Array.of(5));

  expect(await fileStore.getByteCount(TAKE_PATH)).toBe(5);
});

it('reads fewer bytes at the end of the file', async () => {
  expect(await fileStore.readRange(TAKE_PATH, 2, 10)).toEqual(Uint8Array.of(3, 4));
});

it("reads a range that is larger than Android's Java heap", async () => {
  const fileBytes = Buffer.alloc(9_000_000, 'pattern');
  await fileStore.writeRange(TAKE_PATH, 0, fileBytes);

  const bytes = await fileStore.readRange(TAKE_PATH, 3, 10_000_000);

  expect(fileBytes.subarray(3).equals(bytes)).toBe(true);
});

it.each(['100% done.wav', 'a%20b.wav', 'F# riff?.wav', '🎸 été.wav', '[demo] a|b^c.wav'])(
  'stores the file name %s unchanged',
  async (fileName) => {
    await fileStore.writeRange(`cache/${fileName}`, 0, Uint8Array.of(1));

    expect(readdirSync(join(rootDirectory, 'Caches'))).toEqual([fileName]);
  },
);

it('lists files at every depth with plain-text paths', async () => {
  await fileStore.writeRange('documents/projects/b #1.wav', 0, Uint8Array.of(1));

  expect(await fileStore.listFiles('documents/projects')).toEqual([
    { path: TAKE_PATH, byteCount: 4 },
    { path: 'documents/projects/b #1.wav', byteCount: 1 },
  ]);
});

it.each([
  ['a new', 'documents/projects/b/copy.wav'],
  ['an existing', 'documents/projects/a/copy.wav'],
])('copies a file into %s directory', async (_description, destinationPath) => {
  await fileStore.copyFile(TAKE_PATH, destinationPath);

  expect(await fileStore.readRange(destinationPath, 0, 4)).toEqual(Uint8Array.of(1, 2, 3, 4));
});

it('rejects a copy of a missing file', async () => {
  await expect(fileStore.copyFile(MISSING_PATH, 'cache/copy')).rejects.toThrow('ENOENT');
});

it.each([
  ['deleteFile', TAKE_PATH],
  ['deleteDirectory', 'documents/projects'],
])('removes the file through %s', async (methodName, path) => {
  await fileStore[methodName](path);

  expect(await fileStore.getByteCount(TAKE_PATH)).toBeNull();
});

it('reads no bytes from a missing file', async () => {
  expect(await fileStore.readRange(MISSING_PATH, 0, 4)).toHaveLength(0);
});

it('lists no files in a missing directory', async () => {
  expect(await fileStore.listFiles(MISSING_PATH)).toEqual([]);
});

it.each(['deleteFile', 'deleteDirectory'])('ignores a missing path in %s', async (methodName) => {
  await expect(fileStore[methodName](MISSING_PATH)).resolves.toBeUndefined();
});
