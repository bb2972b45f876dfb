import { buildClip, buildDocument } from '../../test/builders';
import { canOfferCalibration, isOverdub } from './calibrationOffer';
import { DEFAULT_SETTINGS } from './defaults';

it('does not count a retake of the only track as an overdub', () => {
  expect(isOverdub(buildDocument({ clips: [buildClip()] }), 'track-1')).toBe(false);
});

it('does not offer calibration on a measured route', () => {
  const latencyMsByRoute = { speaker: 38, wired: null, bluetooth: null };

  expect(canOfferCalibration({ ...DEFAULT_SETTINGS, latencyMsByRoute }, 'speaker')).toBe(false);
});

it('offers calibration on a route after it was offered on another', () => {
  const settings = { ...DEFAULT_SETTINGS, calibrationOfferedRoutes: ['speaker'] };

  expect(canOfferCalibration(settings, 'bluetooth')).toBe(true);
});
