import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION } from './theme/tokens';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const ENTER_TIMING = { duration: MOTION.enterMs, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: MOTION.exitMs, easing: Easing.in(Easing.cubic) };

interface SheetMotion {
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Slides a sheet in and out, and calls `onClose` after a downward drag. */
export function useSheetMotion(isClosing: boolean, onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height / 2);

  useEffect(() => {
    offset.set(isClosing ? withTiming(height, EXIT_TIMING) : withTiming(0, ENTER_TIMING));
  }, [height, isClosing, offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // The sheet always returns, because `onClose` may keep it open to ask about unsaved input.
      offset.set(withTiming(0, EXIT_TIMING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { panelStyle, dragGesture };
}
