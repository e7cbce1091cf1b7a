import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages';
import { Banner } from '../../ui/banner';

export function SaveError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation('operator');
  const { getErrorMessage } = useErrorMessages();
  if (!error) return null;
  return <Banner tone="error" message={t('saveFailed', { reason: getErrorMessage(error) })} />;
}
