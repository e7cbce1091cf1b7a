import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import { nowAtom } from '../../state/now';
import { hasCodeExpired, pendingSignInAtom } from './pending-sign-in';

/** At start, reopens the code step if the app was ended during it and the code is still valid. */
export function useSignInResumption(): void {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    const pending = store.get(pendingSignInAtom);
    if (!pending) return;
    if (hasCodeExpired(pending, store.get(nowAtom))) store.set(pendingSignInAtom, null);
    else navigation.navigate('SignIn', { intent: pending.intent });
  }, [navigation, store]);
}
