import { listStopDetails } from './describeStop';

function buildStopEvent(reason, takeResult = { status: 'discarded' }) {
  return { reason, takeResult, calibratedLatencyMs: null };
}

it.each([
  ['barLimit', 'bar 256'],
  ['durationLimit', '10 minutes'],
  ['storageLow', 'almost full'],
  ['clockStalled', 'sound cut out'],
])('names the cause of a stop for %s', (reason, expectedText) => {
  expect(listStopDetails(buildStopEvent(reason))).toEqual([expect.stringContaining(expectedText)]);
});

it.each(['user', 'songEnd', 'preempted', 'background'])(
  'says nothing when playback stops for %s',
  (reason) => {
    expect(listStopDetails(buildStopEvent(reason, null))).toEqual([]);
  },
);
