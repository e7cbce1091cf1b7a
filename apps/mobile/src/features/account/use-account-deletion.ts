import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { useApiClient } from '../../state/app-state-context';
import { clearAccountAtom } from '../../state/session/session-atoms';

interface AccountDeletion {
  isDeleting: boolean;
  error: Error | null;
  /** Asks for confirmation first. */
  deleteAccount(): Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation(['account', 'common']);
  const { alerts, toast } = useServices();
  const navigation = useNavigation();
  const clearAccount = useSetAtom(clearAccountAtom);
  const { mutate, isPending, error } = useMutation({
    mutationFn: useApiClient().deleteAccount,
    onSuccess() {
      clearAccount();
      toast.show(t('deletion.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return {
    isDeleting: isPending,
    error,
    async deleteAccount() {
      const isConfirmed = await alerts.confirm({
        title: t('deletion.confirmTitle'),
        confirmLabel: t('common:delete'),
        cancelLabel: t('common:cancel'),
        isDestructive: true,
      });
      if (isConfirmed) mutate();
    },
  };
}
