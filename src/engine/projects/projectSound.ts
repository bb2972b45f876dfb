import { listPlaybackSegments } from '../../audio/segments';
import { AppError } from '../../domain/errors';
import { loadDocument } from '../../storage/documentRepository';
import type { EngineContext } from '../context';
import type { AuditionSound } from '../playback/audition';
import { createSegmentSource } from '../playback/blockSources';

/** The mix from its first audible clip to its last, without the loop or the metronome. */
export function loadProjectSound(
  { database, services }: EngineContext,
  projectId: string,
): AuditionSound {
  const document = loadDocument(database, projectId);
  const { barCount, sampleRate } = document.project;
  const segments = listPlaybackSegments(document, { startBar: 0, endBar: barCount, barOffset: 0 });
  if (segments.length === 0) {
    throw new AppError({ code: 'nothingToPlay' }, `projectId ${projectId} has no audible clip`);
  }
  const range = {
    startFrame: Math.min(...segments.map((segment) => segment.startFrame)),
    endFrame: Math.max(...segments.map((segment) => segment.endFrame)),
  };
  return { sampleRate, source: createSegmentSource(services.fileStore, segments), range };
}
