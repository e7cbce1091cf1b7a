import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../services/services-context';
import { useApiClient } from '../../state/app-state-context';
import type { PendingSignIn } from './pending-sign-in';

export type SentCode = Pick<PendingSignIn, 'email' | 'sentAtMs'>;

/** Asks the server to mail a code, in the app's language, to the address passed to `mutate`. */
export function useCodeRequest(): UseMutationResult<SentCode, Error, string> {
  const apiClient = useApiClient();
  const { clock } = useServices();
  const locale = useLocale();
  return useMutation({
    async mutationFn(email: string) {
      await apiClient.requestCode(email, locale);
      return { email, sentAtMs: clock.now().getTime() };
    },
  });
}
