import { atom, useAtomValue } from 'jotai';

const isNetworkConnectedAtom = atom(true);

/** Whether the last request received a response. */
export const isServerReachableAtom = atom(false);

/** The flag of the OS can stay false after a return to the foreground, so a response overrides it. */
export const isOfflineAtom = atom(
  (get) => !get(isNetworkConnectedAtom) && !get(isServerReachableAtom),
);

export const setNetworkConnectedAtom = atom(null, (_get, set, isConnected: boolean) => {
  set(isNetworkConnectedAtom, isConnected);
  if (!isConnected) set(isServerReachableAtom, false);
});

export function useIsOffline(): boolean {
  return useAtomValue(isOfflineAtom);
}
