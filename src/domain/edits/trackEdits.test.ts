import { buildClip, buildDocument, buildTrack, buildTracks } from '../../../test/builders';
import { editDocument } from '../../../test/editDocument';
import {
  addTrack,
  clearTrack,
  deleteTrack,
  moveTrack,
  renameTrack,
  setTrackVolume,
} from './trackEdits';

const OTHER_CLIP = buildClip({ id: 'other', trackId: 'track-2' });
const DOCUMENT = buildDocument({ tracks: buildTracks(3), clips: [buildClip(), OTHER_CLIP] });

it('adds an audible track at the bottom, with the next name and color', () => {
  const { tracks } = editDocument(DOCUMENT, (draft) => addTrack(draft, () => 'new'));

  expect(tracks[3]).toEqual({
    id: 'new',
    projectId: 'project-1',
    name: 'Track 4',
    order: 3,
    colorIndex: 3,
    volume: 1,
    muted: false,
    solo: false,
  });
});

it.each([
  ['Vocals', 'Track 2'],
  ['Track 5', 'Track 6'],
])('follows a single track "%s" with "%s"', (name, expectedName) => {
  const document = buildDocument({ tracks: [buildTrack({ name })] });

  const { tracks } = editDocument(document, (draft) => addTrack(draft, () => 'new'));

  expect(tracks[1].name).toBe(expectedName);
});

it('gives a new track the first unused color', () => {
  const document = buildDocument({ tracks: [buildTrack({ colorIndex: 1 })] });

  const { tracks } = editDocument(document, (draft) => addTrack(draft, () => 'new'));

  expect(tracks[1].colorIndex).toBe(0);
});

it('trims the name of a renamed track', () => {
  const { tracks } = editDocument(DOCUMENT, (draft) => renameTrack(draft, 'track-2', ' Bass '));

  expect(tracks[1].name).toBe('Bass');
});

it.each([
  [-1, 0],
  [0.4, 0.4],
  [1.6, 1.5],
])('stores a volume of %d as %d', (volume, expectedVolume) => {
  const { tracks } = editDocument(DOCUMENT, (draft) => setTrackVolume(draft, 'track-1', volume));

  expect(tracks[0].volume).toBe(expectedVolume);
});

it('clears the clips of one track and nothing else', () => {
  const result = editDocument(DOCUMENT, (draft) => clearTrack(draft, 'track-1'));

  expect(result).toEqual({ ...DOCUMENT, clips: { other: OTHER_CLIP } });
});

it('deletes the clips of a deleted track', () => {
  const { clips } = editDocument(DOCUMENT, (draft) => deleteTrack(draft, 'track-1'));

  expect(clips).toEqual({ other: OTHER_CLIP });
});

it('renumbers the tracks after a deleted one', () => {
  const { tracks } = editDocument(DOCUMENT, (draft) => deleteTrack(draft, 'track-1'));

  expect(tracks).toMatchObject([
    { id: 'track-2', order: 0 },
    { id: 'track-3', order: 1 },
  ]);
});

it.each([
  [0, ['track-2', 'track-1', 'track-3']],
  [2, ['track-1', 'track-3', 'track-2']],
  [-1, ['track-2', 'track-1', 'track-3']],
  [9, ['track-1', 'track-3', 'track-2']],
])('moves the middle track to index %i', (targetIndex, expectedIds) => {
  const { tracks } = editDocument(DOCUMENT, (draft) => moveTrack(draft, 'track-2', targetIndex));

  expect(tracks).toMatchObject(expectedIds.map((id, order) => ({ id, order })));
});
