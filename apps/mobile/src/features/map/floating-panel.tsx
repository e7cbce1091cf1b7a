import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Animated, {
  FadeIn,
  FadeInDown,
  FadeOut,
  FadeOutDown,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';
import { createStyles } from '../../ui/theme/create-styles';
import { FLOATING_SHADOW, MOTION, RADII, SPACING } from '../../ui/theme/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

const SLIDE = {
  entering: FadeInDown.duration(MOTION.enterMs),
  exiting: FadeOutDown.duration(MOTION.exitMs),
};

const FADE = {
  entering: FadeIn.duration(MOTION.enterMs).reduceMotion(ReduceMotion.Never),
  exiting: FadeOut.duration(MOTION.exitMs).reduceMotion(ReduceMotion.Never),
};

interface FloatingPanelProps {
  /** Spoken when the panel appears, because it is far from the pin that has the focus. */
  announcement: string;
  /** Called for VoiceOver's escape gesture. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A card at the bottom of the map. It shrinks to the space available, so `children` must scroll. */
export function FloatingPanel({
  announcement,
  onDismiss,
  children,
}: FloatingPanelProps): ReactNode {
  const styles = useStyles();
  const animations = useReducedMotion() ? FADE : SLIDE;
  useAnnouncement(useIsFocused() ? announcement : undefined);

  return (
    <Animated.View {...animations} onAccessibilityEscape={onDismiss} style={styles.panel}>
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    ...FLOATING_SHADOW,
  },
}));
