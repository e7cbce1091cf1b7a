import type { User } from '@takeout/domain/account/user';
import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { useApiClient } from '../app-state-context';
import { isSessionExpiredAtom, saveUserAtom, userAtom } from './session-atoms';

export function useSession(): { user: User | null; isExpired: boolean } {
  return { user: useAtomValue(userAtom), isExpired: useAtomValue(isSessionExpiredAtom) };
}

/** Refetches the user. After a failure the next token refresh updates it, so none is reported. */
export function useRefreshUser(): () => Promise<void> {
  const apiClient = useApiClient();
  const saveUser = useSetAtom(saveUserAtom);
  return useCallback(
    () => apiClient.getUser().then(saveUser, () => undefined),
    [apiClient, saveUser],
  );
}
