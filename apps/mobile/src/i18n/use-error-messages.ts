import { ApiError } from '@takeout/domain/api/api-error';
import { toFieldErrorCode } from '@takeout/domain/api/field-errors';
import { useTranslation } from 'react-i18next';

interface ErrorMessages {
  /** Translates a `FieldErrorCode`. `maxLength` lets "too_long" state the limit. */
  getFieldMessage: (code: string | undefined, maxLength?: number) => string | undefined;
  /** Any error other than an `ApiError` means that no usable response arrived. */
  getErrorMessage: (error: unknown) => string;
}

export function useErrorMessages(): ErrorMessages {
  const { t } = useTranslation('errors');
  return {
    getFieldMessage: (code, maxLength) => {
      if (code === undefined) return undefined;
      if (code === 'too_long' && maxLength !== undefined) return t('lengthLimit', { maxLength });
      return t(`field.${toFieldErrorCode(code)}`);
    },
    getErrorMessage: (error) => t(error instanceof ApiError ? `api.${error.code}` : 'connection'),
  };
}
