import { ApiError } from '@takeout/domain/api/api-error';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../i18n/use-error-messages';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  isInline?: boolean;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry, isRetrying, isInline }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessages();
  return (
    <EmptyState
      illustration={error instanceof ApiError ? 'warning' : 'offline'}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry, isBusy: isRetrying }}
      isInline={isInline}
    />
  );
}
