import { useNavigation } from '@react-navigation/native';
import type { ListingSummary } from '@takeout/domain/listing/listing';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { useFavouriteSync } from '../app-state-context';
import { isOfflineAtom } from '../connectivity';
import { userIdAtom } from '../session/session-atoms';

interface FavouriteActions {
  addFavourite(listing: ListingSummary): void;
  removeFavourite(listingId: string): void;
}

/** Confirms each change with a haptic and a toast. For a guest, opens sign-in instead. */
export function useFavouriteActions(): FavouriteActions {
  const { t } = useTranslation('favourites');
  const { toast, haptics } = useServices();
  const navigation = useNavigation();
  const favouriteSync = useFavouriteSync();
  // Atoms are read on press, so that no row re-renders when the session or the network changes.
  const store = useStore();

  function confirmChange(change: 'added' | 'removed'): void {
    haptics.play('light');
    const message = t(store.get(isOfflineAtom) ? `${change}Offline` : change);
    toast.show(message, change === 'added' ? 'success' : 'info');
  }

  return {
    addFavourite(listing) {
      if (store.get(userIdAtom) === null) {
        navigation.navigate('SignIn', { intent: { kind: 'favourite', listing } });
        return;
      }
      favouriteSync.addFavourite(listing);
      confirmChange('added');
    },
    removeFavourite(listingId) {
      if (store.get(userIdAtom) === null) {
        navigation.navigate('SignIn');
        return;
      }
      favouriteSync.removeFavourite(listingId);
      confirmChange('removed');
    },
  };
}
