import { buildClip, buildDocument, buildTracks } from '../../../test/builders';
import { summarizeExport } from './exportSummary';

it.each([
  { format: 'mix', muted: false, isSilent: false },
  { format: 'mix', muted: true, isSilent: true },
  { format: 'dawProject', muted: true, isSilent: false },
])('sets isSilent to $isSilent for $format when muted is $muted', ({ format, muted, isSilent }) => {
  const [usedTrack, emptyTrack] = buildTracks(2);
  const document = buildDocument({
    tracks: [{ ...usedTrack, muted }, emptyTrack],
    clips: [buildClip()],
  });

  const summary = summarizeExport(document, { format, range: 'wholeSong', bitDepth: 16 });

  expect(summary.isSilent).toBe(isSilent);
});
