import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHasDraft } from '../../state/operator/drafts';
import { Banner } from '../../ui/banner';
import { SPACING } from '../../ui/theme/tokens';
import { getNewStopDraftKey } from './stop-form-values';

/** Leads back to a new stop whose entry a restart or a lost connection interrupted. */
export function UnsavedStopBanner({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation('truck-schedule');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasDraft = useHasDraft(getNewStopDraftKey(listingId));
  if (!hasDraft || !isFocused) return null;
  return (
    <Banner
      tone="warning"
      icon="history"
      message={t('unsavedStop')}
      action={{
        label: t('continueEditing'),
        onPress: () => navigation.navigate('StopEditor', { listingId }),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.sm } });
