import type { AudioFile, ProjectDocument } from '../../src/domain/types';
import type { Database } from '../../src/services/database';
import type { FileStore } from '../../src/services/fileStore';
import { openAudioFileWriter } from '../../src/storage/audioFileWriter';
import { insertDocument } from '../../src/storage/documentRepository';
import { insertPeaks } from '../../src/storage/peaksRepository';

/** Returns the 16-bit value of one frame of a file. */
export type GetFileSample = (frame: number, audioFile: AudioFile) => number;

/** Never zero, and its period is prime, so a value identifies its frame near any bar line. */
export function getRampSample(frame: number): number {
  return (frame % 10_007) + 1;
}

/** Writes the document's rows and generates its audio files. */
export async function storeProject(
  { database, fileStore }: { database: Database; fileStore: FileStore },
  document: ProjectDocument,
  getSample: GetFileSample = getRampSample,
): Promise<void> {
  insertDocument(database, document);
  for (const audioFile of Object.values(document.audioFiles)) {
    const samples = new Float32Array(audioFile.frames);
    const writer = await openAudioFileWriter(fileStore, audioFile);
    await writer.appendSamples(samples.map((_, frame) => getSample(frame, audioFile) / 0x8000));
    await writer.finishFile();
    insertPeaks(database, audioFile.id, writer.peaks);
  }
}
