import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 6;
const CLOSE_DISTANCE = 120;
/** How far ahead the release velocity is projected, so that a short flick also closes. */
const PROJECTION_SECONDS = 0.15;

/** A sheet follows a downward drag, and closes or returns on release. */
export function useDragToClose(onClose: () => void, isEnabled: boolean) {
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    testID: 'sheet-pan',
    enabled: isEnabled,
    activeOffsetY: ACTIVATION_DISTANCE,
    // An upward drag scrolls the content.
    failOffsetY: -ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const distance = translationY + velocityY * PROJECTION_SECONDS;
      if (!canceled && distance > CLOSE_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0));
    },
  });

  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, dragStyle };
}
