import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './icon';
import { LabelIcon } from './label-icon';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { RADII, SPACING } from './theme/tokens';

const TONE_COLORS = {
  neutral: 'secondaryText',
  strong: 'text',
  eco: 'eco',
  open: 'open',
  warning: 'warning',
  error: 'error',
} as const;

type BadgeTone = keyof typeof TONE_COLORS;

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: BadgeTone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, tone === 'eco' && styles.eco]}>
      {icon && <LabelIcon name={icon} size={14} color={TONE_COLORS[tone]} />}
      <Text variant="caption" color={TONE_COLORS[tone]} isBold style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    backgroundColor: colors.fill,
  },
  eco: { backgroundColor: colors.ecoTint },
  label: { flexShrink: 1 },
}));
