import { listPlaybackSegments } from '../../audio/segments';
import type { Steps } from '../../audio/steps';
import type { ProjectDocument } from '../../domain/types';
import type { FilePath } from '../../services/fileStore';
import type { ByteSource } from '../files/byteSource';
import { writeExportFile, type ExportServices } from '../files/exportFile';
import { createExportFileName } from '../files/fileName';
import { createProgressReporter, runStepsWithProgress, type TaskControl } from '../longTask';
import { createZipSource } from '../zip/zipSource';
import { listDawProjectEntries } from './dawProject';
import {
  FILE_TYPE_BY_FORMAT,
  getExportPcmFormat,
  getExportRange,
  type ExportOptions,
} from './exportOptions';
import { listStemEntries } from './stems';
import { createWavRenderer, type WavRenderer } from './wavRenderer';

const LOWERED_PEAK_DBFS = -1;

export interface ExportRequest extends ExportOptions {
  document: ProjectDocument;
  /** Linear. Scales all audio equally. */
  gain: number;
  /** The hexadecimal color of each `Track.colorIndex`. */
  trackColors: readonly string[];
}

export interface ExportResult {
  /** Stays in the cache until the next export. */
  path: FilePath;
  mimeType: string;
  /** The `gain` that puts the peak at -1 dBFS, or null when no sample was clipped. */
  loweredGain: number | null;
}

function* createExportSource(request: ExportRequest, renderer: WavRenderer): Steps<ByteSource> {
  const { document, format, trackColors } = request;
  const range = getExportRange(document, request);
  switch (format) {
    case 'mix': {
      const segments = listPlaybackSegments(document, { ...range, barOffset: 0 });
      return renderer.createWavSource(segments, range);
    }
    case 'stems':
      return createZipSource(yield* listStemEntries(document, range, renderer));
    case 'dawProject':
      return createZipSource(yield* listDawProjectEntries(document, trackColors, renderer));
  }
}

export async function exportProject(
  services: ExportServices,
  request: ExportRequest,
  control?: TaskControl,
): Promise<ExportResult> {
  const { project } = request.document;
  const { extension, mimeType } = FILE_TYPE_BY_FORMAT[request.format];
  const fileName = createExportFileName(request.fileName, project.name, extension);
  const reportProgress = createProgressReporter(services.clock, control);
  const renderer = createWavRenderer(services.fileStore, {
    timing: project,
    format: { ...getExportPcmFormat(request), sampleRate: project.sampleRate },
    gain: request.gain,
  });

  const source = await runStepsWithProgress(createExportSource(request, renderer), reportProgress);
  const path = await writeExportFile(
    services,
    { directoryPath: 'cache/exports', fileName, source },
    reportProgress,
  );

  const clippedPeak = renderer.getClippedPeak();
  const loweredPeak = 10 ** (LOWERED_PEAK_DBFS / 20);
  const loweredGain = clippedPeak > 0 ? (request.gain * loweredPeak) / clippedPeak : null;
  return { path, mimeType, loweredGain };
}
