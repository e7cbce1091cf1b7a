import type { WeekCopyResult } from '@takeout/domain/stops/week-copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { SPACING } from '../../ui/theme/tokens';

export function CopyResultBanner({ result }: { result: WeekCopyResult }): ReactNode {
  const { t } = useTranslation('truck-schedule');
  const hasSkipped = result.skippedCount > 0;
  return (
    <Banner
      icon="content_copy"
      message={t(hasSkipped ? 'copyResultWithSkipped' : 'copyResult', result)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.md } });
