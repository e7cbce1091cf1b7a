import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { SPACING } from '../../ui/theme/tokens';
import { useRefreshPastStops } from './use-schedule-stops';

/** Reports that the stops before today failed to load. */
export function PastStopsBanner(): ReactNode {
  const { t } = useTranslation(['truck-schedule', 'common']);
  const refreshPastStops = useRefreshPastStops();
  return (
    <Banner
      tone="warning"
      message={t('pastStopsFailed')}
      action={{ label: t('common:retry'), onPress: refreshPastStops }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.sm } });
