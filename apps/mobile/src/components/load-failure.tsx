import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/empty-state';
import { useLoadFailure } from './use-load-failure';

interface LoadFailureProps {
  onRetry: () => void;
  isRetrying?: boolean;
  isInline?: boolean;
}

/** Replaces content that failed to load and has no cached copy. */
export function LoadFailure({ onRetry, isRetrying, isInline }: LoadFailureProps): ReactNode {
  const { t } = useTranslation();
  const failure = useLoadFailure();
  return (
    <EmptyState
      {...failure}
      action={{ label: t('retry'), onPress: onRetry, isBusy: isRetrying }}
      isInline={isInline}
    />
  );
}
