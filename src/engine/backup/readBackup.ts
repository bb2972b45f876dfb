import { ZodError } from 'zod';
import type { Steps } from '../../audio/steps';
import { AppError, type Failure } from '../../domain/errors';
import { getAudioFileName } from '../../domain/names';
import type { ByteSource } from '../files/byteSource';
import { runStepsWithProgress, type ReportProgress } from '../longTask';
import { listZipEntries, type ZipEntry, type ZipFile } from '../zip/zipDirectory';
import { openZipEntry } from '../zip/zipEntry';
import { getAudioEntryName, MANIFEST_ENTRY_NAME } from './entryNames';
import {
  MANIFEST_VERSION,
  manifestHeaderSchema,
  manifestProjectListSchema,
  manifestProjectSchema,
  type ManifestProject,
} from './manifestSchema';

/** Holds about a million clips. A larger file is not parsed, because it could exhaust memory. */
const MAX_MANIFEST_BYTE_COUNT = 100_000_000;

export interface BackupProject {
  manifestProject: ManifestProject;
  /** By index of `manifestProject.audioFiles`. Null for a file that was missing at backup. */
  audioSources: (ByteSource | null)[];
}

/** A desktop ZIP tool may have put the backup's files in a directory. */
function getManifestEntry(entries: ZipEntry[]): ZipEntry {
  const entry = entries.find(({ name }) => name.split('/').at(-1) === MANIFEST_ENTRY_NAME);
  if (!entry || entry.byteCount > MAX_MANIFEST_BYTE_COUNT) {
    throw new AppError(
      { code: 'backupUnrecognized' },
      `archive has no ${MANIFEST_ENTRY_NAME} of at most ${MAX_MANIFEST_BYTE_COUNT} bytes`,
    );
  }
  return entry;
}

async function readText(source: ByteSource, reportProgress: ReportProgress): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  await source.streamBlocks((bytes) => {
    text += decoder.decode(bytes, { stream: true });
    return reportProgress(0);
  });
  return text;
}

function getManifestProjects(manifest: unknown): unknown[] {
  const { data, error } = manifestHeaderSchema.safeParse(manifest);
  if (!data) throw new AppError({ code: 'backupUnrecognized' }, error.message);
  if (data.version > MANIFEST_VERSION) {
    throw new AppError(
      { code: 'backupVersionUnsupported' },
      `version must be at most ${MANIFEST_VERSION}, received ${data.version}`,
    );
  }
  return manifestProjectListSchema.parse(data.projects);
}

function* parseManifest(text: string): Steps<ManifestProject[]> {
  try {
    const projects: ManifestProject[] = [];
    for (const project of getManifestProjects(JSON.parse(text))) {
      yield 0;
      projects.push(manifestProjectSchema.parse(project));
    }
    return projects;
  } catch (cause) {
    if (!(cause instanceof SyntaxError || cause instanceof ZodError)) throw cause;
    throw new AppError({ code: 'backupManifestInvalid' }, cause.message, { cause });
  }
}

/** Validates the manifest and each audio entry's size. Checksums are verified while streaming. */
export async function readBackup(
  file: ZipFile,
  reportProgress: ReportProgress,
): Promise<BackupProject[]> {
  const entries = await listZipEntries(file, reportProgress);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const manifestEntry = getManifestEntry(entries);
  const directoryPrefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const manifestSource = openZipEntry(file, manifestEntry, { code: 'backupManifestInvalid' });
  const manifestText = await readText(manifestSource, reportProgress);
  const manifestProjects = await runStepsWithProgress(parseManifest(manifestText), reportProgress);

  function openAudioEntry(projectIndex: number, audioFileIndex: number): ByteSource | null {
    const { name: projectName, audioFiles } = manifestProjects[projectIndex];
    const audioFile = audioFiles[audioFileIndex];
    if (audioFile.byteCount === null) return null;

    const audioFileName = getAudioFileName(audioFile);
    const failure: Failure = { code: 'backupAudioInvalid', projectName, audioFileName };
    const name = directoryPrefix + getAudioEntryName(projectIndex, audioFileIndex);
    const entry = entriesByName.get(name);
    if (entry?.byteCount !== audioFile.byteCount) {
      throw new AppError(
        failure,
        `entry ${name} must have ${audioFile.byteCount} bytes, received ${entry?.byteCount}`,
      );
    }
    return openZipEntry(file, entry, failure);
  }

  return manifestProjects.map((manifestProject, projectIndex) => ({
    manifestProject,
    audioSources: manifestProject.audioFiles.map((_, index) => openAudioEntry(projectIndex, index)),
  }));
}
