import { ApiError } from '@takeout/domain/api/api-error';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages';

/** Translates the failure of a code request or a verification. Returns undefined for no error. */
export function useFailureMessage(error: Error | null): string | undefined {
  const { t } = useTranslation('sign-in', { keyPrefix: 'failure' });
  const { getErrorMessage } = useErrorMessages();
  if (!error) return undefined;
  if (!(error instanceof ApiError) || error.status >= 500) return t('unavailable');
  if (error.retryAfterSeconds !== undefined) {
    const minutes = Math.ceil(error.retryAfterSeconds / 60);
    return minutes < 60
      ? t('waitMinutes', { count: minutes })
      : t('waitHours', { count: Math.ceil(minutes / 60) });
  }
  return error.code === 'too_many_attempts' ? t('tooManyAttempts') : getErrorMessage(error);
}
