import { CODE_LENGTH, type Session } from '@takeout/domain/account/sign-in';
import { isApiError } from '@takeout/domain/api/api-error';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services/services-context';
import { useApiClient } from '../../state/app-state-context';

interface CodeEntry {
  digits: string;
  error: Error | null;
  isVerifying: boolean;
  /** Verifies `digits` once they are a whole code. */
  enterDigits(digits: string): void;
}

export function useCodeEntry(email: string, onVerified: (session: Session) => void): CodeEntry {
  const apiClient = useApiClient();
  const { haptics } = useServices();
  const [digits, setDigits] = useState('');
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (code: string) => apiClient.verifyCode(email, code),
  });

  function handleError(failure: Error): void {
    haptics.play('error');
    if (isApiError(failure, 'invalid_code')) setDigits('');
  }

  return {
    digits,
    error,
    isVerifying: isPending,
    enterDigits(newDigits) {
      setDigits(newDigits);
      if (newDigits.length < CODE_LENGTH) reset();
      else mutate(newDigits, { onSuccess: onVerified, onError: handleError });
    },
  };
}
