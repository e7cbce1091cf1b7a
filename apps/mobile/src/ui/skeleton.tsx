import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from './theme/theme-provider';
import { RADII } from './theme/tokens';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius = RADII.badge,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its skeletons together, and presents them to screen readers as one progress indicator. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[PULSE_ANIMATION, style]}
    >
      {children}
    </Animated.View>
  );
}
