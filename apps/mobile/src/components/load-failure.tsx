import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../state/connectivity';
import { EmptyState } from '../ui/empty-state';

interface LoadFailureProps {
  onRetry: () => void;
  isInline?: boolean;
}

/** Replaces content that failed to load and has no cached copy. */
export function LoadFailure({ onRetry, isInline }: LoadFailureProps): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  const isOffline = useIsOffline();
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'warning'}
      title={t(isOffline ? 'offline' : 'loadFailed')}
      message={t(isOffline ? 'errors:connection' : 'errors:api.internal_error')}
      action={{ label: t('retry'), onPress: onRetry }}
      isInline={isInline}
    />
  );
}
