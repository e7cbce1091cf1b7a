import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme/theme-provider';
import { RADII, SPACING } from './theme/tokens';

const TONES = {
  neutral: { foreground: 'secondaryText', background: 'fill', icon: 'info' },
  warning: { foreground: 'warning', background: 'warningTint', icon: 'warning-fill' },
  error: { foreground: 'error', background: 'errorTint', icon: 'error-fill' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'neutral', icon, action, style }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background, icon: defaultIcon } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View accessible role="alert" aria-live="polite" style={styles.notice}>
        <Icon name={icon ?? defaultIcon} size={20} color={foreground} />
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
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
  message: { flex: 1 },
});
