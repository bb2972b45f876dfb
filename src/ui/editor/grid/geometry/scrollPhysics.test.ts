import {
  applyOverscrollFriction,
  getEdgeScrollVelocity,
  getFlingProgress,
  planFling,
} from './scrollPhysics';

describe('applyOverscrollFriction', () => {
  it('leaves an offset within the limits unchanged', () => {
    expect(applyOverscrollFriction(300, 500)).toBe(300);
  });

  it('follows at about half speed just past a limit', () => {
    expect(applyOverscrollFriction(510, 500)).toBeCloseTo(505, 0);
  });

  it('stops 120 points past a limit', () => {
    expect(applyOverscrollFriction(-1e9, 500)).toBeCloseTo(-120);
  });
});

describe('planFling', () => {
  it.each([
    ['ends freely', 10_000],
    ['reaches a limit', 400],
  ])('starts at the release velocity when it %s', (_description, maxOffset) => {
    const { endOffset, durationMs } = planFling(100, 2000, maxOffset);

    const firstMsDistance = (endOffset - 100) * getFlingProgress(1 / durationMs, durationMs);

    expect(firstMsDistance).toBeCloseTo(2);
  });

  it('does not move after a slow release', () => {
    expect(planFling(100, -10, 500)).toEqual({ endOffset: 100, durationMs: 0, overshoot: 0 });
  });

  it('overshoots a limit in its own direction', () => {
    const { endOffset, overshoot } = planFling(100, -2000, 500);

    expect(endOffset).toBe(0);
    expect(overshoot).toBeLessThan(0);
  });
});

describe('getEdgeScrollVelocity', () => {
  it('is zero away from the edges', () => {
    expect(getEdgeScrollVelocity(50, 200, 300)).toBe(0);
  });

  it.each([
    [284, 240],
    [400, 480],
    [16, -240],
  ])('grows with the depth in an edge zone: position %d gives %d', (position, expectedVelocity) => {
    expect(getEdgeScrollVelocity(150, position, 300)).toBe(expectedVelocity);
  });

  it('is zero for a drag that starts at an edge and stays there', () => {
    expect(getEdgeScrollVelocity(290, 292, 300)).toBe(0);
  });
});
