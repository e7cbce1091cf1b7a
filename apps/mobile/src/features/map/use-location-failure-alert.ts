import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import type { UnavailableReason } from '../../state/location/location-result';
import { useLocationActions } from '../../state/location/use-location-actions';

/** Returns a function that explains a failed request for the position, and offers Settings. */
export function useLocationFailureAlert(): (reason: UnavailableReason) => Promise<void> {
  const { t } = useTranslation(['map', 'place-search', 'common']);
  const { alerts, toast } = useServices();
  const { openSettings } = useLocationActions();
  return async (reason) => {
    const title = t(`noReferencePoint.${reason}`);
    if (reason !== 'denied') return toast.show(title, 'error');
    const isConfirmed = await alerts.confirm({
      title,
      message: t('place-search:locationFailure.denied'),
      confirmLabel: t('common:openSettings'),
      cancelLabel: t('common:cancel'),
    });
    if (isConfirmed) await openSettings();
  };
}
