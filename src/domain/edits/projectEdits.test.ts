import { buildClip, buildDocument } from '../../../test/builders';
import { editDocument } from '../../../test/editDocument';
import { matchFailure } from '../../../test/matchFailure';
import { renameProject, setBarCount, setBeatsPerBar, setBpm, setLoopRange } from './projectEdits';

const DOCUMENT = buildDocument({
  loopStartBar: 6,
  loopEndBar: 10,
  clips: [buildClip({ startBar: 3, lengthBars: 2 })],
});

it('trims the name of a renamed project', () => {
  const { project } = editDocument(DOCUMENT, (draft) => renameProject(draft, ' Chorus '));

  expect(project.name).toBe('Chorus');
});

it('changes the tempo without rewriting any clip', () => {
  const result = editDocument(DOCUMENT, (draft) => setBpm(draft, 97.34));

  expect(result).toEqual({ ...DOCUMENT, project: { ...DOCUMENT.project, bpm: 97.3 } });
});

it('changes the time signature without rewriting any clip', () => {
  const result = editDocument(DOCUMENT, (draft) => setBeatsPerBar(draft, 7));

  expect(result).toEqual({ ...DOCUMENT, project: { ...DOCUMENT.project, beatsPerBar: 7 } });
});

it.each([1, 8, 3.5])('rejects %d beats per bar', (beatsPerBar) => {
  expect(() => setBeatsPerBar(buildDocument(), beatsPerBar)).toThrow(RangeError);
});

it.each([0, 257, 8.5, NaN])('rejects a barCount of %d', (barCount) => {
  expect(() => setBarCount(buildDocument(), barCount)).toThrow(
    matchFailure({ code: 'barCountOutOfRange' }),
  );
});

it('names the last used bar when barCount would cut a clip', () => {
  expect(() => editDocument(DOCUMENT, (draft) => setBarCount(draft, 4))).toThrow(
    matchFailure({ code: 'barCountBelowLastClip', usedBarCount: 5 }),
  );
});

it.each([
  { barCount: 8, loopStartBar: 6, loopEndBar: 8 },
  { barCount: 5, loopStartBar: 4, loopEndBar: 5 },
])('clamps the loop to a barCount of $barCount', (expectedProject) => {
  const result = editDocument(DOCUMENT, (draft) => setBarCount(draft, expectedProject.barCount));

  expect(result.project).toMatchObject(expectedProject);
});

it('turns the loop on when its range is set', () => {
  const result = editDocument(DOCUMENT, (draft) => setLoopRange(draft, { startBar: 2, endBar: 4 }));

  expect(result.project).toMatchObject({ loopEnabled: true, loopStartBar: 2, loopEndBar: 4 });
});

it.each([
  [
    { startBar: -2, endBar: 40 },
    { loopStartBar: 0, loopEndBar: 16 },
  ],
  [
    { startBar: 3, endBar: 3 },
    { loopStartBar: 3, loopEndBar: 4 },
  ],
])('makes the loop range %j valid', (range, expectedLoop) => {
  const { project } = editDocument(DOCUMENT, (draft) => setLoopRange(draft, range));

  expect(project).toMatchObject(expectedLoop);
});
