import chunk from 'lodash/chunk';
import type { ProjectDocument } from '../../domain/types';
import type { Database } from '../../services/database';
import type { PickedFile } from '../../services/filePicker';
import type { FilePath } from '../../services/fileStore';
import { countStoredFrames } from '../../storage/audioFileFormat';
import { resolveAudioFilePath } from '../../storage/audioFilePaths';
import { runTransaction } from '../../storage/database';
import { insertClips, insertDocument } from '../../storage/documentRepository';
import { insertPeaks } from '../../storage/peaksRepository';
import type { EngineContext } from '../context';
import { writeSourceToFile } from '../files/exportFile';
import { runFileTask } from '../files/fileTask';
import { assertFreeSpace } from '../files/freeSpace';
import { sumByteCounts } from '../files/sumByteCounts';
import { createProgressReporter, type ReportProgress, type TaskControl } from '../longTask';
import { computePeaks } from '../waveform/computePeaks';
import { convertToDocument } from './manifestProject';
import { readBackup, type BackupProject } from './readBackup';
import { deleteRestoreJournal, rollBackRestore, writeRestoreJournal } from './restoreJournal';

/** Each file is extracted, then read again for its peaks. */
const PASS_COUNT = 2;
/** Inserting thousands of clips at once would block input. */
const CLIPS_PER_TRANSACTION = 200;

/** Returns the progress reporter for the next pass over a file of `byteCount` bytes. */
type StartPass = (byteCount: number) => ReportProgress;

function divideProgress(reportProgress: ReportProgress, totalByteCount: number): StartPass {
  let startedByteCount = 0;
  return (byteCount) => {
    const finishedByteCount = startedByteCount;
    startedByteCount += byteCount;
    return (progress) =>
      reportProgress((finishedByteCount + progress * byteCount) / totalByteCount);
  };
}

async function insertDocumentInBatches(
  database: Database,
  document: ProjectDocument,
  reportProgress: ReportProgress,
): Promise<void> {
  runTransaction(database, (transaction) =>
    insertDocument(transaction, { ...document, clips: {} }),
  );
  for (const clips of chunk(Object.values(document.clips), CLIPS_PER_TRANSACTION)) {
    await reportProgress(0);
    runTransaction(database, (transaction) => insertClips(transaction, clips));
  }
}

async function addProject(
  { database, services: { createId, fileStore } }: EngineContext,
  { manifestProject, audioSources }: BackupProject,
  projectId: string,
  startPass: StartPass,
): Promise<void> {
  const document = convertToDocument(manifestProject, projectId, createId);
  const files = Object.values(document.audioFiles).flatMap((audioFile, audioFileIndex) => {
    const source = audioSources[audioFileIndex];
    return source ? [{ audioFile, source }] : [];
  });

  for (const { audioFile, source } of files) {
    const path = resolveAudioFilePath(audioFile.path);
    await writeSourceToFile(fileStore, path, source, startPass(source.byteCount));
  }
  await insertDocumentInBatches(database, document, startPass(0));
  for (const { audioFile, source } of files) {
    const storedFile = { ...audioFile, frames: countStoredFrames(source.byteCount) };
    const peaks = await computePeaks(fileStore, storedFile, startPass(source.byteCount));
    runTransaction(database, (transaction) => insertPeaks(transaction, audioFile.id, peaks));
  }
}

async function restoreArchive(context: EngineContext, path: FilePath, control?: TaskControl) {
  const { services } = context;
  const { fileStore } = services;
  const reportProgress = createProgressReporter(services.clock, control);
  const projects = await readBackup(
    {
      byteCount: (await fileStore.getByteCount(path)) ?? 0,
      readRange: (byteOffset, byteCount) => fileStore.readRange(path, byteOffset, byteCount),
    },
    reportProgress,
  );
  const audioSources = projects.flatMap((project) => project.audioSources);
  const audioByteCount = sumByteCounts(audioSources.filter((source) => source !== null));
  // Each project also counts as one byte, so that projects without audio make progress.
  const startPass = divideProgress(reportProgress, PASS_COUNT * audioByteCount + projects.length);
  const projectIds = projects.map(() => services.createId());

  async function addProjects() {
    await writeRestoreJournal(fileStore, projectIds);
    for (const [projectIndex, project] of projects.entries()) {
      await addProject(context, project, projectIds[projectIndex], startPass);
      const reportProjectProgress = startPass(1);
      await reportProjectProgress(1);
    }
    await deleteRestoreJournal(fileStore);
  }

  await runFileTask(services, {
    byteCount: audioByteCount,
    writeFiles: addProjects,
    deleteFiles: () => rollBackRestore(context),
  }).finally(() => context.projectList.invalidateProjects(projectIds));
  return projectIds;
}

/** Adds all of the backup's projects, or none, under new ids. Returns those ids. */
export async function restoreBackup(
  context: EngineContext,
  file: PickedFile,
  control?: TaskControl,
): Promise<string[]> {
  // The local copy of the archive and the extracted audio exist at the same time.
  await assertFreeSpace(context.services.fileStore, 2 * (file.byteCount ?? 0));
  return file.withLocalCopy((path) => restoreArchive(context, path, control));
}
