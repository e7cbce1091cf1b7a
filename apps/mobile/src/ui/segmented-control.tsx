import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { RADII, SPACING, TOUCH_TARGET } from './theme/tokens';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text variant="meta" color={color} isBold align="center" style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET - SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button - SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
