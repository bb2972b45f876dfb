import type { AudioFile, CreateId, ProjectDocument } from '../../domain/types';
import { convertToDocument, convertToManifestProject } from '../backup/manifestProject';

export interface AudioFileCopy {
  original: AudioFile;
  copy: AudioFile;
}

interface DocumentCopy {
  document: ProjectDocument;
  /** The caller writes the file and the peaks of each copy. */
  audioFileCopies: AudioFileCopy[];
}

/** A manifest project has no ids or paths, so a round trip assigns new ones as Restore does. */
export function copyDocumentWithNewIds(source: ProjectDocument, createId: CreateId): DocumentCopy {
  const document = convertToDocument(convertToManifestProject(source, []), createId(), createId);
  const copies = Object.values(document.audioFiles);
  const audioFileCopies = Object.values(source.audioFiles).map((original, audioFileIndex) => ({
    original,
    copy: copies[audioFileIndex],
  }));
  return { document, audioFileCopies };
}
