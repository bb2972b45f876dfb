import { matchFailure } from '../../test/matchFailure';
import { DEFAULT_SETTINGS } from './defaults';
import { getRouteLatency, validateLatencyMs } from './latency';

function buildSettings(speakerLatencyMs: number) {
  const latencyMsByRoute = { speaker: speakerLatencyMs, wired: null, bluetooth: null };
  return { ...DEFAULT_SETTINGS, latencyMsByRoute };
}

it.each([
  ['speaker', 40],
  ['wired', 40],
  ['bluetooth', 200],
] as const)('estimates the %s route at %i ms until it is set', (route, latencyMs) => {
  expect(getRouteLatency(DEFAULT_SETTINGS, route)).toEqual({ latencyMs, isEstimate: true });
});

it("estimates the wired route at the speaker's value", () => {
  expect(getRouteLatency(buildSettings(85), 'wired')).toEqual({ latencyMs: 85, isEstimate: true });
});

it('treats a stored latency of 0 ms as set', () => {
  expect(getRouteLatency(buildSettings(0), 'speaker')).toEqual({ latencyMs: 0, isEstimate: false });
});

it.each([
  ['speaker', -200, -200],
  ['wired', 85.26, 85.3],
  ['bluetooth', 500, 500],
] as const)('accepts a %s latency of %d ms as %d ms', (route, latencyMs, expectedMs) => {
  expect(validateLatencyMs(latencyMs, route)).toBe(expectedMs);
});

it.each([
  ['speaker', 201, 200],
  ['speaker', NaN, 200],
  ['wired', -201, 200],
  ['bluetooth', 501, 500],
] as const)('rejects a %s latency of %d ms', (route, latencyMs, maximumMs) => {
  expect(() => validateLatencyMs(latencyMs, route)).toThrow(
    matchFailure({ code: 'latencyOutOfRange', minimumMs: -200, maximumMs }),
  );
});
