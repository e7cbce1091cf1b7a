import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme/create-styles';
import { RADII, SPACING } from './theme/tokens';

interface CardProps extends ViewProps {
  /** False removes the vertical padding, for rows that bring their own. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.md },
}));
