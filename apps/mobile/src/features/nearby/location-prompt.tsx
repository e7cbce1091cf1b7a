import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { permissionAtom } from '../../state/location/location-atoms';
import type { UnavailableReason } from '../../state/location/location-result';
import { useLocationActions } from '../../state/location/use-location-actions';
import { EmptyState } from '../../ui/empty-state';

/** Replaces the list when there is neither a usable position nor a chosen place. */
export function LocationPrompt({ reason }: { reason: UnavailableReason }): ReactNode {
  const { t } = useTranslation(['nearby', 'place-search', 'common']);
  const navigation = useNavigation();
  const { openSettings, requestLocation } = useLocationActions();
  const canPrompt = useAtomValue(permissionAtom) === 'undetermined';

  const settingsAction = { label: t('common:openSettings'), onPress: openSettings };
  const retryAction = { label: t('common:retry'), onPress: requestLocation };
  const promptAction = { label: t('place-search:useMyLocation'), onPress: requestLocation };
  const actionsByReason = {
    denied: [canPrompt ? promptAction : settingsAction],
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
