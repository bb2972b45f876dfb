import { matchFailure } from '../../test/matchFailure';
import { appendTap, getTappedBpm, parseBpm } from './tempo';

function getBpmAfterTaps(tapTimesSeconds: number[]) {
  return getTappedBpm(tapTimesSeconds.reduce(appendTap, []));
}

describe('parseBpm', () => {
  it.each([
    ['97.5', 97.5],
    ['97,5', 97.5],
    ['97.46', 97.5],
    [' 120 BPM ', 120],
    ['30', 30],
    ['300', 300],
  ])('reads "%s" as %d', (text, expectedBpm) => {
    expect(parseBpm(text)).toBe(expectedBpm);
  });

  it.each(['29.9', '300.1', '-120', '', 'fast'])('rejects "%s"', (text) => {
    expect(() => parseBpm(text)).toThrow(matchFailure({ code: 'bpmOutOfRange' }));
  });
});

describe('tap tempo', () => {
  it('has no tempo after one tap', () => {
    expect(getBpmAfterTaps([5])).toBeNull();
  });

  it('reads 120 BPM from taps 0.5 s apart', () => {
    expect(getBpmAfterTaps([0, 0.5, 1, 1.5, 2])).toBe(120);
  });

  it('averages only the last four intervals', () => {
    expect(getBpmAfterTaps([0, 1.5, 2.3, 2.8, 3.4, 3.9])).toBe(100);
  });

  it('starts a new series after a gap of more than 2 s', () => {
    expect(getBpmAfterTaps([0, 0.5, 2.6, 3.6])).toBe(60);
  });

  it('continues the series after a gap of exactly 2 s', () => {
    expect(getBpmAfterTaps([0, 2])).toBe(30);
  });

  it('clamps the tempo to 300 BPM', () => {
    expect(getBpmAfterTaps([0, 0.1])).toBe(300);
  });
});

it('starts a new tap series at a time before the last tap', () => {
  expect(appendTap([100, 100.5], 3)).toEqual([3]);
});
