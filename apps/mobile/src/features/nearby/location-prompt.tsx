import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnavailableReason } from '../../state/location/location-result';
import { useLocationActions } from '../../state/location/use-location-actions';
import { EmptyState } from '../../ui/empty-state';

/** Replaces the list when there is neither a usable position nor a chosen place. */
export function LocationPrompt({ reason }: { reason: UnavailableReason }): ReactNode {
  const { t } = useTranslation(['nearby', 'common']);
  const navigation = useNavigation();
  const { openSettings, requestLocation } = useLocationActions();
  const [isLocating, setIsLocating] = useState(false);

  function retryLocation(): void {
    setIsLocating(true);
    void requestLocation().finally(() => setIsLocating(false));
  }

  const settingsAction = { label: t('common:openSettings'), onPress: openSettings };
  const retryAction = { label: t('common:retry'), onPress: retryLocation, isBusy: isLocating };
  const actionsByReason = {
    denied: [settingsAction],
    no_fix: [retryAction, settingsAction],
    outside_japan: [],
  };
  return (
    <EmptyState
      illustration={reason === 'outside_japan' ? 'japan' : 'location'}
      title={t(`location.${reason}.title`)}
      message={t(`location.${reason}.message`)}
      action={{
        label: t('location.searchPlace'),
        onPress: () => navigation.navigate('PlaceSearch'),
      }}
      secondaryActions={actionsByReason[reason]}
    />
  );
}
