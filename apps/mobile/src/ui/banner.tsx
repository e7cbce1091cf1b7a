import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Button, type ButtonAction } from './button';
import type { IconName } from './icon';
import { LabelIcon } from './label-icon';
import { Text } from './text';
import { useTheme } from './theme/theme-provider';
import { RADII, SPACING } from './theme/tokens';
import { useAnnouncement } from './use-announcement';

const TONES = {
  neutral: { foreground: 'secondaryText', background: 'fill', icon: 'info' },
  warning: { foreground: 'warning', background: 'warningTint', icon: 'warning-fill' },
  error: { foreground: 'error', background: 'errorTint', icon: 'error-fill' },
} as const;

/** With less room than this, the action wraps under the message. */
const MIN_NOTICE_WIDTH = 170;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'neutral', icon, action, style }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background, icon: defaultIcon } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View
        accessible
        role="alert"
        aria-live={tone === 'error' ? 'off' : 'polite'}
        style={[styles.notice, { flexBasis: MIN_NOTICE_WIDTH * fontScale }]}
      >
        <LabelIcon name={icon ?? defaultIcon} size={20} color={foreground} />
        <Text variant="meta" color={foreground} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
  },
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  message: { flex: 1 },
});
