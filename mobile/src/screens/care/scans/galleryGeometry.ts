import { clamp } from 'react-native-reanimated';

export interface Size {
  width: number;
  height: number;
}

/** How far ahead a swipe's velocity is projected when choosing the page that it ends on. */
const SWIPE_PROJECTION_SECONDS = 0.2;

/** Returns how far the centre of `image`, fitted into `viewport` and zoomed by `scale`, may move. */
export function getPanLimits(image: Size, viewport: Size, scale: number): { x: number; y: number } {
  'worklet';
  const zoom = Math.min(viewport.width / image.width, viewport.height / image.height) * scale;
  return {
    x: Math.max((image.width * zoom - viewport.width) / 2, 0),
    y: Math.max((image.height * zoom - viewport.height) / 2, 0),
  };
}

/** Returns the offset that keeps the point at `focus` (from the centre) still during a zoom. */
export function getZoomedOffset(offset: number, focus: number, scaleChange: number): number {
  'worklet';
  return focus - (focus - offset) * scaleChange;
}

/** Returns the page that a swipe ends on; `position` is in pages and `velocity` in pages a second. */
export function getSwipeTarget(
  startIndex: number,
  position: number,
  velocity: number,
  pageCount: number,
): number {
  'worklet';
  const projectedIndex = Math.round(position + velocity * SWIPE_PROJECTION_SECONDS);
  return clamp(
    projectedIndex,
    Math.max(startIndex - 1, 0),
    Math.min(startIndex + 1, pageCount - 1),
  );
}
