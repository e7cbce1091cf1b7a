import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 4;

interface PinchZoomProps {
  /** Read by screen readers. */
  label: string;
  children: ReactNode;
}

/** Magnifies full-window content between two fingers. It resets on release, so paging is unaffected. */
export function PinchZoom({ label, children }: PinchZoomProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) =>
      focalOffset.set({ x: focalX - width / 2, y: focalY - height / 2 }),
    )
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
