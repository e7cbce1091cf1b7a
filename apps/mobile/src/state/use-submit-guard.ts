import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';
import { useLeaveGuard } from './use-leave-guard';

interface SubmitGuardOptions {
  hasInput: boolean;
  isSubmitted: boolean;
  /** The title of the dialog. */
  discardTitle: string;
}

/** For a form without a stored draft: asks before discarding its input, and closes once submitted. */
export function useSubmitGuard({ hasInput, isSubmitted, discardTitle }: SubmitGuardOptions): void {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const navigation = useNavigation();

  useLeaveGuard(hasInput && !isSubmitted, () =>
    alerts.confirm({
      title: discardTitle,
      confirmLabel: t('discard'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    }),
  );

  // In an effect, so that the guard is inactive first.
  useEffect(() => {
    if (isSubmitted) navigation.goBack();
  }, [isSubmitted, navigation]);
}
