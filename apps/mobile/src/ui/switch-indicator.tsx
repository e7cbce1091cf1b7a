import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from './theme/theme-provider';
import { MOTION, RADII } from './theme/tokens';

const TRACK_WIDTH = 52;
const TRACK_PADDING = 3;
const THUMB_SIZE = 26;
const CHECKED_THUMB_OFFSET = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE;

export type SwitchTone = 'accent' | 'eco';

interface SwitchIndicatorProps {
  isChecked: boolean;
  tone: SwitchTone;
}

/** Replaces React Native's `Switch`, which Android draws in the style of Material 2. */
export function SwitchIndicator({ isChecked, tone }: SwitchIndicatorProps): ReactNode {
  const { colors } = useTheme();
  const offset = isChecked ? CHECKED_THUMB_OFFSET : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: MOTION.exitMs }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: colors[isChecked ? tone : 'border'] }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
