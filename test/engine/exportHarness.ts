import type { ProjectDocument } from '../../src/domain/types';
import { backUpProjects } from '../../src/engine/backup/backUpProjects';
import { restoreBackup } from '../../src/engine/backup/restoreBackup';
import { exportProject, type ExportRequest } from '../../src/engine/export/exportProject';
import type { TaskControl } from '../../src/engine/longTask';
import { loadDocument } from '../../src/storage/documentRepository';
import type { FakeServices } from '../fakes/fakeServices';
import { startTestEngine } from './engineHarness';
import { storeProject, type GetFileSample } from './storeProject';

const DEFAULT_REQUEST = {
  fileName: 'Song',
  format: 'mix',
  range: 'wholeSong',
  bitDepth: 16,
  gain: 1,
  trackColors: ['#111111', '#222222', '#333333'],
} as const;

/** Stores `documents` on a new simulated phone. */
export async function startExportHarness(documents: ProjectDocument[], getSample?: GetFileSample) {
  const { engine, services } = await startTestEngine();
  const { database } = engine;
  const { filePicker, fileStore } = services;
  for (const document of documents)
    await storeProject({ database, fileStore }, document, getSample);

  /** Exports the first document by default. */
  async function runExport(overrides: Partial<ExportRequest> = {}, control?: TaskControl) {
    const request = { ...DEFAULT_REQUEST, document: documents[0], ...overrides };
    const result = await exportProject(services, request, control);
    return { ...result, bytes: fileStore.readFile(result.path) };
  }

  async function runBackup(control?: TaskControl) {
    const projectIds = documents.map(({ project }) => project.id);
    await backUpProjects(engine, projectIds, control);
    return filePicker.savedFiles[filePicker.savedFiles.length - 1];
  }

  async function runRestore(bytes: Uint8Array, control?: TaskControl) {
    filePicker.nextFile = { name: 'backup.zip', bytes };
    const file = await filePicker.pickFile('zip');
    if (!file) throw new Error('pickFile must return nextFile');
    const projectIds = await restoreBackup(engine, file, control);
    return projectIds.map((projectId) => loadDocument(database, projectId));
  }

  return { engine, services, runExport, runBackup, runRestore };
}

/** Makes each file read take 50 ms, so that a task reports progress after every block. */
export function createTaskControlSpy(
  { clock, fileStore }: FakeServices,
  cancelProgress = Infinity,
) {
  const { readRange } = fileStore;
  fileStore.readRange = (...parameters) => {
    clock.stallThread(0.05);
    return readRange(...parameters);
  };
  const controller = new AbortController();
  const progressValues: number[] = [];
  return {
    progressValues,
    signal: controller.signal,
    onProgress(progress: number) {
      progressValues.push(progress);
      if (progress >= cancelProgress) controller.abort();
    },
  };
}

/** Returns a getter for the size of the largest read or write, apart from the picker's own copy. */
export function trackLargestTransfer({ fileStore }: FakeServices): () => number {
  const { readRange, writeRange } = fileStore;
  let maxByteCount = 0;
  fileStore.readRange = (path, byteOffset, byteCount) => {
    maxByteCount = Math.max(maxByteCount, byteCount);
    return readRange(path, byteOffset, byteCount);
  };
  fileStore.writeRange = (path, byteOffset, bytes) => {
    if (!path.startsWith('cache/picked/')) maxByteCount = Math.max(maxByteCount, bytes.length);
    return writeRange(path, byteOffset, bytes);
  };
  return () => maxByteCount;
}
