import { listClips } from './document';
import { getRouteLatency } from './latency';
import type { OutputRoute, ProjectDocument, Settings } from './types';

/** True when a take on the armed track would be layered over another track. */
export function isOverdub(document: ProjectDocument, armedTrackId: string | null): boolean {
  return listClips(document).some((clip) => clip.trackId !== armedTrackId);
}

export function canOfferCalibration(settings: Settings, route: OutputRoute): boolean {
  const hasBeenOffered = settings.calibrationOfferedRoutes.includes(route);
  return getRouteLatency(settings, route).isEstimate && !hasBeenOffered;
}
