import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { isServerReachableAtom, useIsOffline } from '../state/connectivity';
import type { IllustrationName } from '../ui/illustration';

interface LoadFailureContent {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** Describes a failed request. On a weak signal no response arrives, although the OS is online. */
export function useLoadFailure(): LoadFailureContent {
  const { t } = useTranslation(['common', 'errors']);
  const isOffline = useIsOffline();
  const isServerReachable = useAtomValue(isServerReachableAtom);
  return {
    illustration: isServerReachable ? 'warning' : 'offline',
    title: t(isOffline ? 'offline' : 'loadFailed'),
    message: t(isServerReachable ? 'errors:api.internal_error' : 'errors:connection'),
  };
}
