import { listPlaybackSegments, type PlaybackSegment } from '../../audio/segments';
import type { Steps } from '../../audio/steps';
import { getClipEndBar, getClipRange } from '../../domain/clip';
import { listTrackClips } from '../../domain/document';
import { getAudioFileName } from '../../domain/names';
import { convertBarToFrame, countFramesInBars } from '../../domain/timing';
import type { Clip, ProjectDocument, ProjectTiming, Track } from '../../domain/types';
import { createTextSource } from '../files/byteSource';
import type { ZipEntrySource } from '../zip/zipSource';
import {
  buildClipXml,
  buildMetadataXml,
  buildProjectXml,
  type ClipFile,
  type TrackLane,
} from './dawProjectXml';
import type { WavRenderer } from './wavRenderer';

/** Equal for clips that sound the same wherever they are placed, apart from their edge fades. */
export function getClipContentKey(clip: Clip): string {
  return [clip.audioFileId, clip.offsetFrames, clip.endFrames, clip.lengthBars, clip.gain].join();
}

/** An edge has no fade where the neighboring clip continues the audio. */
function getClipFadeKey(clip: Clip, segments: PlaybackSegment[], timing: ProjectTiming): string {
  const startFrame = convertBarToFrame(clip.startBar, timing);
  const endFrame = convertBarToFrame(getClipEndBar(clip), timing);
  const isInClip = (frame: number) => frame >= startFrame && frame < endFrame;
  const hasFadeIn = segments.some((segment) => segment.hasFadeIn && isInClip(segment.startFrame));
  const hasFadeOut = segments.some(
    (segment) => segment.hasFadeOut && isInClip(segment.endFrame - 1),
  );
  return [hasFadeIn, hasFadeOut].join();
}

/** Leaves out volume, mute and solo, which the DAW's own mixer applies. */
function listPreFaderSegments(document: ProjectDocument, track: Track): PlaybackSegment[] {
  return listPlaybackSegments(
    { ...document, tracks: [{ ...track, volume: 1, muted: false }] },
    { startBar: 0, endBar: document.project.barCount, barOffset: 0 },
  );
}

/**
 * The format has no clip gain, and one importer ignores trim offsets, so each distinct clip is
 * rendered to its own file. `trackColors` maps `Track.colorIndex` to a hexadecimal color.
 */
export function* listDawProjectEntries(
  document: ProjectDocument,
  trackColors: readonly string[],
  renderer: WavRenderer,
): Steps<ZipEntrySource[]> {
  const { project, audioFiles } = document;
  const clipFilesByKey = new Map<string, ClipFile & ZipEntrySource>();

  function getClipFile(clip: Clip, segments: PlaybackSegment[]): ClipFile {
    const key = `${getClipContentKey(clip)},${getClipFadeKey(clip, segments, project)}`;
    const clipFile = clipFilesByKey.get(key) ?? {
      name: `audio/clip-${clipFilesByKey.size + 1}.wav`,
      frameCount: countFramesInBars(getClipRange(clip), project),
      source: renderer.createWavSource(segments, getClipRange(clip)),
    };
    clipFilesByKey.set(key, clipFile);
    return clipFile;
  }

  const lanes: TrackLane[] = [];
  for (const track of document.tracks) {
    const segments = listPreFaderSegments(document, track);
    let clipsXml = '';
    for (const clip of listTrackClips(document, track.id)) {
      const clipName = getAudioFileName(audioFiles[clip.audioFileId]);
      clipsXml += buildClipXml(project, clip, clipName, getClipFile(clip, segments));
      yield 0;
    }
    lanes.push({ track, color: trackColors[track.colorIndex], clipsXml });
  }
  return [
    { name: 'metadata.xml', source: createTextSource(buildMetadataXml(project)) },
    { name: 'project.xml', source: createTextSource(buildProjectXml(project, lanes)) },
    ...clipFilesByKey.values(),
  ];
}
