import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { useApiClient } from '../../state/app-state-context';
import { pendingFavouritesAtom } from '../../state/favourites/favourite-atoms';
import { clearAccountAtom, sessionAtom } from '../../state/session/session-atoms';

/** Asks first, with a warning when favourite changes are unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation(['account', 'common']);
  const { alerts, toast } = useServices();
  const apiClient = useApiClient();
  const store = useStore();

  return async () => {
    const count = store.get(pendingFavouritesAtom).length;
    const isConfirmed = await alerts.confirm({
      title: t('signOut.confirmTitle'),
      message: count > 0 ? t('signOut.unsentMessage', { count }) : t('signOut.confirmMessage'),
      confirmLabel: t('signOut.action'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const session = store.get(sessionAtom);
    store.set(clearAccountAtom);
    toast.show(t('signOut.done'));
    // Sign-out also works offline: the device has deleted the only copy of the tokens.
    if (session) await apiClient.signOut(session.refreshToken).catch(() => undefined);
  };
}
