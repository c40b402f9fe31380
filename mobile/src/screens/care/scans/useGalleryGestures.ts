import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPanLimits, getSwipeTarget, getZoomedOffset, type Size } from './galleryGeometry';

export interface GalleryTransform {
  /** The page in view; fractional during a swipe. */
  position: SharedValue<number>;
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

interface GalleryGestureOptions {
  index: number;
  pageCount: number;
  imageSize: Size;
  viewport: Size;
  /** 1 when the next page lies to the right, -1 when it lies to the left. */
  direction: 1 | -1;
  onIndexChange: (index: number) => void;
}

const MAX_SCALE = 5;
const MIN_ZOOMED_SCALE = 1.15;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_OVERSCROLL_PAGES = 0.15;

/** Swipe, pinch, double tap and bounded pan; every callback runs on the UI thread. */
export function useGalleryGestures({
  index,
  pageCount,
  imageSize,
  viewport,
  direction,
  onIndexChange,
}: GalleryGestureOptions) {
  const position = useSharedValue(index);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    position.set(withTiming(index));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [index, offsetX, offsetY, position, scale]);

  function getZoom(nextScale: number, focusX: number, focusY: number) {
    'worklet';
    const change = nextScale / scale.get();
    const limits = getPanLimits(imageSize, viewport, nextScale);
    const x = getZoomedOffset(offsetX.get(), focusX - viewport.width / 2, change);
    const y = getZoomedOffset(offsetY.get(), focusY - viewport.height / 2, change);
    return { x: clamp(x, -limits.x, limits.x), y: clamp(y, -limits.y, limits.y) };
  }

  function animateZoom(nextScale: number, focusX: number, focusY: number) {
    'worklet';
    const offset = getZoom(nextScale, focusX, focusY);
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(offset.x));
    offsetY.set(withTiming(offset.y));
  }

  const pinch = usePinchGesture({
    testID: 'gallery-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const offset = getZoom(nextScale, focalX, focalY);
      scale.set(nextScale);
      offsetX.set(offset.x);
      offsetY.set(offset.y);
    },
    onDeactivate: ({ focalX, focalY }) => {
      'worklet';
      // A zoom too small to notice would still block the swipe.
      if (scale.get() < MIN_ZOOMED_SCALE) animateZoom(1, focalX, focalY);
    },
  });

  const doubleTap = useTapGesture({
    testID: 'gallery-double-tap',
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      animateZoom(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
    },
  });

  const pan = usePanGesture({
    testID: 'gallery-pan',
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      if (scale.get() > 1) {
        const limits = getPanLimits(imageSize, viewport, scale.get());
        offsetX.set(clamp(offsetX.get() + changeX, -limits.x, limits.x));
        offsetY.set(clamp(offsetY.get() + changeY, -limits.y, limits.y));
      } else if (numberOfPointers === 1) {
        const next = position.get() - (direction * changeX) / viewport.width;
        position.set(clamp(next, -MAX_OVERSCROLL_PAGES, pageCount - 1 + MAX_OVERSCROLL_PAGES));
      }
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      if (scale.get() > 1) {
        const limits = getPanLimits(imageSize, viewport, scale.get());
        offsetX.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }));
        offsetY.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }));
        position.set(withTiming(index));
        return;
      }
      // A pinch that ends at scale 1 has a velocity, but has not moved the page.
      const velocity = position.get() === index ? 0 : (-direction * velocityX) / viewport.width;
      const targetIndex = getSwipeTarget(index, position.get(), velocity, pageCount);
      position.set(withTiming(targetIndex));
      scheduleOnRN(onIndexChange, targetIndex);
    },
  });

  const transform: GalleryTransform = { position, scale, offsetX, offsetY };
  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), transform };
}
