import { buildClip, buildDocument, buildTracks } from '../../../test/builders';
import { openTestEditor } from '../../../test/engine/editorHarness';
import type { Clip } from '../../domain/types';
import { loadThumbnail } from './projectQueries';

async function loadTestThumbnail(clipOverrides: Partial<Clip>[]) {
  const clips = clipOverrides.map((overrides, index) =>
    buildClip({ id: `clip-${index}`, ...overrides }),
  );
  const { engine } = await openTestEditor(buildDocument({ tracks: buildTracks(32), clips }));
  return loadThumbnail(engine, 'project-1');
}

it('has no rows for a project without clips', async () => {
  expect((await loadTestThumbnail([])).rows).toEqual([]);
});

it('draws a short project at one column per bar, with adjacent clips apart', async () => {
  const thumbnail = await loadTestThumbnail([{ startBar: 2, lengthBars: 1 }, { startBar: 0 }]);

  const blocks = [
    { startColumn: 0, endColumn: 2 },
    { startColumn: 2, endColumn: 3 },
  ];
  expect(thumbnail).toMatchObject({ columnCount: 4, rows: [{ blocks }] });
});

it('shows the first four tracks that have clips, in their order', async () => {
  const trackIds = ['track-12', 'track-10', 'track-2', 'track-9', 'track-5'];

  const { rows } = await loadTestThumbnail(trackIds.map((trackId) => ({ trackId })));

  expect(rows.map((row) => row.trackId)).toEqual(['track-2', 'track-5', 'track-9', 'track-10']);
});

it('keeps a one-bar clip visible at bar 256', async () => {
  const { rows } = await loadTestThumbnail([{ startBar: 255, lengthBars: 1 }]);

  expect(rows[0].blocks).toEqual([{ startColumn: 15, endColumn: 16 }]);
});

it('merges 2,000 short clips on 32 tracks into four blocks', async () => {
  const clips = Array.from({ length: 2000 }, (_, index) => ({
    trackId: `track-${(index % 32) + 1}`,
    startBar: 4 * Math.floor(index / 32),
  }));

  const { rows } = await loadTestThumbnail(clips);

  expect(rows.flatMap((row) => row.blocks)).toEqual(
    Array(4).fill({ startColumn: 0, endColumn: 16 }),
  );
});
