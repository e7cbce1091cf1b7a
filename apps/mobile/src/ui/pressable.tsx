import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION } from './theme/tokens';

interface PressableProps extends NativePressableProps {
  style?: StyleProp<ViewStyle>;
}

export function Pressable({ style, ...pressableProps }: PressableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <NativePressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.faded,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.75 },
  scaled: { transform: [{ scale: MOTION.pressedScale }] },
});
