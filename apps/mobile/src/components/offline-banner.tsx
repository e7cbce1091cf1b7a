import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../state/connectivity';
import { Banner } from '../ui/banner';
import { SPACING } from '../ui/theme/tokens';

interface OfflineBannerProps {
  hasRefreshFailed?: boolean;
  onRetry?: () => void;
}

/** Says why the data on screen may be old: there is no network, or the last request failed. */
export function OfflineBanner({ hasRefreshFailed, onRetry }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation(['offline', 'common']);
  const isOffline = useIsOffline();
  if (isOffline) {
    return <Banner icon="cloud_off-fill" message={t('offline')} style={styles.banner} />;
  }
  if (!hasRefreshFailed) return null;
  return (
    <Banner
      tone="warning"
      message={t('refreshFailed')}
      action={onRetry && { label: t('common:retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
