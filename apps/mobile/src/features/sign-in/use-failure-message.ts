import { ApiError } from '@takeout/domain/api/api-error';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages';
import { classifyFailure } from './sign-in-failure';

/** Translates the failure of a code request or a verification. Returns undefined for no error. */
export function useFailureMessage(error: Error | null): string | undefined {
  const { t } = useTranslation('sign-in', { keyPrefix: 'failure' });
  const { getErrorMessage } = useErrorMessages();
  if (!error) return undefined;
  const failure = classifyFailure(error);
  if (failure === 'unavailable' || failure === 'exhaustedCode') return t(failure);
  if (!(error instanceof ApiError) || !error.retryAfterSeconds) return getErrorMessage(error);
  const minutes = Math.ceil(error.retryAfterSeconds / 60);
  return minutes < 60
    ? t('waitMinutes', { count: minutes })
    : t('waitHours', { count: Math.ceil(minutes / 60) });
}
