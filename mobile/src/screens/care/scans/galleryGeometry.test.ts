import { getPanLimits, getSwipeTarget, getZoomedOffset } from './galleryGeometry';

test.each([
  [1, { x: 0, y: 0 }],
  [2, { x: 200, y: 0 }],
  [4, { x: 600, y: 200 }],
])('at scale %d an image pans only as far as it overflows', (scale, expectedLimits) => {
  const limits = getPanLimits({ width: 800, height: 600 }, { width: 400, height: 800 }, scale);

  expect(limits).toEqual(expectedLimits);
});

test('zooming keeps the focused point still', () => {
  const [offset, focus, scaleChange] = [30, 100, 2];

  const zoomedOffset = getZoomedOffset(offset, focus, scaleChange);

  expect(zoomedOffset + (focus - offset) * scaleChange).toBe(focus);
});

test.each([
  ['a short slow drag returns', 1, 1.2, 0, 1],
  ['a drag past the middle advances', 1, 1.6, 0, 2],
  ['a short fast swipe advances', 1, 1.1, 3, 2],
  ['a very fast swipe moves one page', 1, 1.4, 50, 2],
  ['a swipe before the first page stays', 0, -0.1, -5, 0],
  ['a swipe after the last page stays', 4, 4.1, 5, 4],
])('%s', (_name, startIndex, position, velocity, expectedIndex) => {
  expect(getSwipeTarget(startIndex, position, velocity, 5)).toBe(expectedIndex);
});
