import { format } from 'date-fns/format';
import { AppError } from '../../domain/errors';
import { getAudioFileName } from '../../domain/names';
import type { FilePath } from '../../services/fileStore';
import { getProjectDirectoryPath, resolveAudioFilePath } from '../../storage/audioFilePaths';
import { loadDocument } from '../../storage/documentRepository';
import { listPendingTakes } from '../../storage/pendingTakeRepository';
import type { EngineContext } from '../context';
import {
  concatenateSources,
  createRangedSource,
  createTextSource,
  type ByteSource,
} from '../files/byteSource';
import { writeExportFile } from '../files/exportFile';
import { createFileName } from '../files/fileName';
import { createProgressReporter, type ReportProgress, type TaskControl } from '../longTask';
import { recoverPendingTakes } from '../recording/recoverPendingTakes';
import { ZIP_MIME_TYPE } from '../zip/zipFormat';
import { createZipSource, type ZipEntrySource } from '../zip/zipSource';
import { getAudioEntryName, MANIFEST_ENTRY_NAME } from './entryNames';
import { convertToManifestProject } from './manifestProject';
import { MANIFEST_FORMAT, MANIFEST_VERSION, type ManifestProject } from './manifestSchema';

const BACKUP_DIRECTORY_PATH = 'cache/backups';

interface BackupResult {
  status: 'saved' | 'cancelled';
  /** The audio that is not in the backup: missing files, and takes that could not be saved. */
  missingAudioNames: string[];
}

async function readProject(
  { database, services: { fileStore } }: EngineContext,
  projectId: string,
  projectIndex: number,
): Promise<{ project: ManifestProject; entries: ZipEntrySource[] }> {
  const document = loadDocument(database, projectId);
  const storedFiles = await fileStore.listFiles(getProjectDirectoryPath(projectId));
  const project = convertToManifestProject(document, storedFiles);
  const entries = Object.values(document.audioFiles).flatMap(({ path }, audioFileIndex) => {
    const { byteCount } = project.audioFiles[audioFileIndex];
    if (byteCount === null) return [];
    const source = createRangedSource(byteCount, (byteOffset, blockByteCount) =>
      fileStore.readRange(resolveAudioFilePath(path), byteOffset, blockByteCount),
    );
    return [{ name: getAudioEntryName(projectIndex, audioFileIndex), source }];
  });
  return { project, entries };
}

/** Encodes one project at a time, because encoding a thousand at once would block input. */
async function createManifestSource(
  projects: ManifestProject[],
  reportProgress: ReportProgress,
): Promise<ByteSource> {
  const header = `{"format":"${MANIFEST_FORMAT}","version":${MANIFEST_VERSION},"projects":[`;
  const projectSources: ByteSource[] = [];
  for (const project of projects) {
    const separator = projectSources.length > 0 ? ',' : '';
    projectSources.push(createTextSource(separator + JSON.stringify(project)));
    await reportProgress(0);
  }
  return concatenateSources([createTextSource(header), ...projectSources, createTextSource(']}')]);
}

function createBackupFileName(projects: ManifestProject[], date: Date): string {
  const subject = projects.length === 1 ? projects[0].name : 'Audio Grid';
  return createFileName(`${subject} backup`, ` ${format(date, 'yyyy-MM-dd')}.zip`);
}

async function writeBackupFile(
  context: EngineContext,
  projectIds: string[],
  reportProgress: ReportProgress,
): Promise<{ path: FilePath; missingAudioNames: string[] }> {
  const projects: ManifestProject[] = [];
  const audioEntries: ZipEntrySource[] = [];
  for (const [projectIndex, projectId] of projectIds.entries()) {
    const { project, entries } = await readProject(context, projectId, projectIndex);
    projects.push(project);
    audioEntries.push(...entries);
    await reportProgress(0);
  }

  const source = createZipSource([
    { name: MANIFEST_ENTRY_NAME, source: await createManifestSource(projects, reportProgress) },
    ...audioEntries,
  ]);
  const fileName = createBackupFileName(projects, context.services.clock.getCurrentDate());
  const request = { directoryPath: BACKUP_DIRECTORY_PATH, fileName, source } as const;
  const path = await writeExportFile(context.services, request, reportProgress);
  const missingFiles = projects.flatMap(({ audioFiles }) =>
    audioFiles.filter(({ byteCount }) => byteCount === null),
  );
  const unsavedTakeNames = listPendingTakes(context.database)
    .filter(({ projectId }) => projectIds.includes(projectId))
    .map(() => 'Unsaved take');
  return { path, missingAudioNames: [...missingFiles.map(getAudioFileName), ...unsavedTakeNames] };
}

/** Writes the projects to one ZIP and asks where to save it. No copy stays in the cache. */
export async function backUpProjects(
  context: EngineContext,
  projectIds: string[],
  control?: TaskControl,
): Promise<BackupResult> {
  const { clock, filePicker, fileStore } = context.services;
  await recoverPendingTakes(context);
  const reportProgress = createProgressReporter(clock, control);
  const { path, missingAudioNames } = await writeBackupFile(context, projectIds, reportProgress);
  control?.onProgress(1);
  try {
    return { status: await filePicker.saveFile(path, ZIP_MIME_TYPE), missingAudioNames };
  } catch (cause) {
    throw new AppError({ code: 'backupSaveFailed' }, `failed to save path ${path}`, { cause });
  } finally {
    // If this fails, the next backup deletes the copy.
    await Promise.allSettled([fileStore.deleteDirectory(BACKUP_DIRECTORY_PATH)]);
  }
}
