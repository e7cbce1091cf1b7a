import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from './theme/theme-provider';
import { SPACING } from './theme/tokens';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('loading')}
      color={colors.accent}
      style={{ padding: SPACING.lg }}
    />
  );
}
