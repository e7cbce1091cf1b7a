import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './theme/create-styles';
import { SPACING } from './theme/tokens';

/** Holds a screen's main buttons above the home indicator. */
export function ActionBar(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]} {...viewProps} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
