import { buildAudioFile, buildClip, buildDocument } from '../../test/builders';
import { listTakes } from './takeList';

it('lists the newest file first, whether or not a clip plays it', () => {
  const audioFiles = [
    buildAudioFile({ id: 'audio-1', createdAt: '2027-01-02T09:00:00.000Z' }),
    buildAudioFile({ id: 'newest', createdAt: '2027-01-02T10:00:00.000Z' }),
    buildAudioFile({ id: 'oldest', createdAt: '2026-12-31T23:00:00.000Z' }),
  ];

  const takes = listTakes(buildDocument({ audioFiles, clips: [buildClip()] }));

  expect(takes.map(({ audioFile }) => audioFile.id)).toEqual(['newest', 'audio-1', 'oldest']);
});

it('names each track that plays a file once, from top to bottom', () => {
  const clips = [
    buildClip({ id: 'clip-1', trackId: 'track-2' }),
    buildClip({ id: 'clip-2', trackId: 'track-2', startBar: 2 }),
    buildClip({ id: 'clip-3', trackId: 'track-1' }),
  ];

  const [take] = listTakes(buildDocument({ clips }));

  expect(take.tracks.map(({ id }) => id)).toEqual(['track-1', 'track-2']);
});
