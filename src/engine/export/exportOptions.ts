import type { PcmFormat } from '../../audio/wav';
import { countUsedBars, getLoopRange } from '../../domain/document';
import type { BarRange, ProjectDocument } from '../../domain/types';
import { ZIP_MIME_TYPE } from '../zip/zipFormat';

export interface ExportOptions {
  /** As typed by the user. */
  fileName: string;
  format: 'mix' | 'stems' | 'dawProject';
  /** Ignored by a DAW project, which holds the whole song. */
  range: 'wholeSong' | 'loop' | 'toLastClip';
  bitDepth: PcmFormat['bitDepth'];
}

export const FILE_TYPE_BY_FORMAT = {
  mix: { extension: '.wav', mimeType: 'audio/wav' },
  stems: { extension: '.zip', mimeType: ZIP_MIME_TYPE },
  // Not the ZIP type, for which a receiving app may append ".zip".
  dawProject: { extension: '.dawproject', mimeType: 'application/octet-stream' },
};

export function getExportRange(
  document: ProjectDocument,
  { format, range }: Pick<ExportOptions, 'format' | 'range'>,
): BarRange {
  const { project } = document;
  const isWholeSong = format === 'dawProject' || range === 'wholeSong';
  if (isWholeSong) return { startBar: 0, endBar: project.barCount };
  if (range === 'loop') return getLoopRange(project);
  return { startBar: 0, endBar: Math.max(1, countUsedBars(document)) };
}

export function getExportPcmFormat({
  format,
  bitDepth,
}: Pick<ExportOptions, 'format' | 'bitDepth'>): PcmFormat {
  return { channelCount: format === 'mix' ? 2 : 1, bitDepth };
}
