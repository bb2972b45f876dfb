import { smoothPlayhead } from './smoothPlayhead';

it('moves part of the way to a later position', () => {
  expect(smoothPlayhead(2, 2.1, 45)).toBeCloseTo(2.1 - 0.1 / Math.E);
});

it('moves equally far at 60 and 120 frames per second', () => {
  const barAfterTwoFrames = smoothPlayhead(smoothPlayhead(2, 2.1, 8), 2.1, 8);

  expect(barAfterTwoFrames).toBeCloseTo(smoothPlayhead(2, 2.1, 16), 9);
});

it('jumps back at a loop wrap', () => {
  expect(smoothPlayhead(3.99, 3.01, 16)).toBe(3.01);
});

it('jumps forward at a seek', () => {
  expect(smoothPlayhead(1, 8, 16)).toBe(8);
});
