import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './icon';
import { LabelIcon } from './label-icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET } from './theme/tokens';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that performs an action instead of toggling. */
  isSelected?: boolean;
  icon?: IconName;
  iconTint?: string;
  trailingIcon?: IconName;
  isFloating?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

/** The touch target extends 4 points above and below the visible pill. */
export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  iconTint,
  trailingIcon,
  isFloating = false,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && (
          <LabelIcon name={icon} size={18} color={color} tint={isSelected ? undefined : iconTint} />
        )}
        <Text variant="meta" color={color} isBold style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <LabelIcon name={trailingIcon} size={18} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { paddingVertical: SPACING.xs, maxWidth: '100%' },
  pill: {
    minHeight: TOUCH_TARGET - 2 * SPACING.xs,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  floating: { borderColor: colors.surface, ...FLOATING_SHADOW },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
