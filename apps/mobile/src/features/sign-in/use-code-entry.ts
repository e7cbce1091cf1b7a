import { CODE_LENGTH, type Session } from '@takeout/domain/account/sign-in';
import { ApiError, isApiError } from '@takeout/domain/api/api-error';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../services/services-context';
import { useApiClient } from '../../state/app-state-context';

export interface CodeEntry {
  digits: string;
  error: Error | null;
  isVerifying: boolean;
  /** What the user can do after a failure. Null without one, or when they can only wait. */
  recovery: 'retype' | 'retry' | 'newCode' | null;
  /** Verifies `digits` once they are a whole code. */
  enterDigits(digits: string): void;
}

function getRecovery(error: Error | null): CodeEntry['recovery'] {
  if (!error) return null;
  if (!(error instanceof ApiError) || error.status >= 500) return 'retry';
  if (error.code === 'invalid_code') return 'retype';
  // A code is also reported as expired when the response to its successful use was lost.
  const isCodeSpent = error.code === 'code_expired' || error.code === 'too_many_attempts';
  return isCodeSpent && error.retryAfterSeconds === undefined ? 'newCode' : null;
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
    recovery: getRecovery(error),
    enterDigits(newDigits) {
      if (isPending) return;
      setDigits(newDigits);
      if (newDigits.length < CODE_LENGTH) reset();
      else mutate(newDigits, { onSuccess: onVerified, onError: handleError });
    },
  };
}
