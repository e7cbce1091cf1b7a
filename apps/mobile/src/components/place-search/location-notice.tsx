import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnavailableReason } from '../../state/location/location-result';
import { useLocationActions } from '../../state/location/use-location-actions';
import { Banner } from '../../ui/banner';

/** Says why the device position cannot be used. A denial also leads to the system settings. */
export function LocationNotice({ reason }: { reason: UnavailableReason }): ReactNode {
  const { t } = useTranslation(['place-search', 'common']);
  const { openSettings } = useLocationActions();
  const settingsAction = { label: t('common:openSettings'), onPress: openSettings };
  return (
    <Banner
      tone="warning"
      icon="location_off"
      message={t(`locationFailure.${reason}`)}
      action={reason === 'denied' ? settingsAction : undefined}
    />
  );
}
