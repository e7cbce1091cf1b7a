import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from './icon';
import { LabelIcon } from './label-icon';
import { Pressable } from './pressable';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme-provider';
import { DISABLED_OPACITY, RADII, SPACING, TOUCH_TARGET } from './theme/tokens';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'eco' | 'inverse' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'fill' },
  danger: { foreground: 'onError', background: 'error' },
  eco: { foreground: 'onEco', background: 'eco' },
  inverse: { foreground: 'background', background: 'text' },
  text: { foreground: 'accent' },
  dangerText: { foreground: 'error' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={size === 'small' ? SPACING.xs : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {/* The content stays mounted while busy, so that the button keeps its size. */}
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && <LabelIcon name={icon} size={20} color={foreground} />}
        <Text
          variant={size === 'small' ? 'meta' : 'body'}
          color={foreground}
          isBold
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  regular: { minHeight: 52, borderRadius: RADII.button },
  small: { minHeight: TOUCH_TARGET - 2 * SPACING.xs, borderRadius: RADII.sheet },
  unfilled: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.sm },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  invisible: { opacity: 0 },
  label: { flexShrink: 1 },
});
