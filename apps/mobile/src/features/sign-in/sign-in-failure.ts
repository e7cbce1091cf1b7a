import { RESEND_INTERVAL_SECONDS } from '@takeout/domain/account/sign-in';
import { ApiError } from '@takeout/domain/api/api-error';

type SignInFailure = 'unavailable' | 'expiredCode' | 'exhaustedCode' | 'refused';

export function classifyFailure(error: Error): SignInFailure {
  if (!(error instanceof ApiError) || error.status >= 500) return 'unavailable';
  // Also the answer to the retry of a successful verification whose response was lost.
  if (error.code === 'code_expired') return 'expiredCode';
  // A wait beyond the resend interval is an hourly or daily limit, which a new code does not lift.
  const isWaitShort = (error.retryAfterSeconds ?? 0) <= RESEND_INTERVAL_SECONDS;
  return error.code === 'too_many_attempts' && isWaitShort ? 'exhaustedCode' : 'refused';
}
