import { getWavByteCount } from '../../audio/wav';
import { getClipRange } from '../../domain/clip';
import { isClipInRange, listAudibleTracks, listClips } from '../../domain/document';
import { countFramesInBars } from '../../domain/timing';
import type { AudioFile, BarRange, ProjectDocument, Track } from '../../domain/types';
import { getClipContentKey } from './dawProject';
import { getExportPcmFormat, getExportRange, type ExportOptions } from './exportOptions';
import { listStemTracks } from './stems';

/** What an export will hold, computed without rendering. */
export interface ExportSummary {
  range: BarRange;
  durationSeconds: number;
  /** False for stems when no audible track has a clip. */
  canExport: boolean;
  /** True when no exported track has a clip in `range`. */
  isSilent: boolean;
  wavFileCount: number;
  /** Counts the WAV files, without the archive around them. */
  byteCount: number;
  /** The files that the clips in `range` play. */
  audioFiles: AudioFile[];
  /** The tracks whose clips in `range` are left out because of mute or solo. */
  silencedTracks: Track[];
}

function listWavRanges(
  document: ProjectDocument,
  format: ExportOptions['format'],
  range: BarRange,
): BarRange[] {
  if (format === 'mix') return [range];
  if (format === 'stems') return listStemTracks(document).map(() => range);
  const clipsByContent = new Map(
    listClips(document).map((clip) => [getClipContentKey(clip), clip]),
  );
  return [...clipsByContent.values()].map(getClipRange);
}

export function summarizeExport(
  document: ProjectDocument,
  options: Omit<ExportOptions, 'fileName'>,
): ExportSummary {
  const { project, tracks } = document;
  const range = getExportRange(document, options);
  const pcmFormat = getExportPcmFormat(options);
  const wavByteCounts = listWavRanges(document, options.format, range).map((wavRange) =>
    getWavByteCount(pcmFormat, countFramesInBars(wavRange, project)),
  );
  const clips = listClips(document).filter((clip) => isClipInRange(clip, range));
  const usedTrackIds = new Set(clips.map((clip) => clip.trackId));
  const exportedTracks = options.format === 'dawProject' ? tracks : listAudibleTracks(tracks);

  return {
    range,
    durationSeconds: countFramesInBars(range, project) / project.sampleRate,
    canExport: options.format !== 'stems' || wavByteCounts.length > 0,
    isSilent: !exportedTracks.some((track) => usedTrackIds.has(track.id)),
    wavFileCount: wavByteCounts.length,
    byteCount: wavByteCounts.reduce((sum, byteCount) => sum + byteCount, 0),
    audioFiles: [...new Set(clips.map((clip) => document.audioFiles[clip.audioFileId]))],
    silencedTracks: tracks.filter(
      (track) => usedTrackIds.has(track.id) && !exportedTracks.includes(track),
    ),
  };
}
