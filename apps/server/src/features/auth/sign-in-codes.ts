import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_ATTEMPTS_PER_CODE,
  RESEND_INTERVAL_SECONDS,
} from '@takeout/domain/account/sign-in';
import { ApiError } from '@takeout/domain/api/api-error';
import { MINUTE_MS } from '@takeout/domain/time/japan-time';
import type { Dependencies } from '../../dependencies';
import { buildCodeMail, type CodeMailOptions } from './code-mail';
import {
  deleteCode,
  findNewestCode,
  insertCode,
  lockRequester,
  markCodeUsed,
  recordFailure,
  type StoredCode,
} from './code-queries';
import { hashCode, hashEmail, hashIp } from './keyed-hashes';
import {
  assertWithinLimits,
  createTooManyAttemptsError,
  FAILURE_LIMITS,
  MAIL_LIMITS,
  type Requester,
} from './sign-in-limits';

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const RESEND_INTERVAL_MS = RESEND_INTERVAL_SECONDS * 1000;

function getRequester(authSecret: string, email: string, ip: string): Requester {
  return { emailHash: hashEmail(authSecret, email), ipHash: hashIp(authSecret, ip) };
}

function getAgeMs(storedCode: StoredCode, now: Date): number {
  return now.getTime() - storedCode.createdAt.getTime();
}

/** Mails a new code, or does nothing if one was mailed within the resend interval. */
export async function sendCode(
  { database, mailer, clock, config }: Dependencies,
  request: CodeMailOptions & { ip: string },
): Promise<void> {
  const now = clock.now();
  const requester = getRequester(config.authSecret, request.email, request.ip);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  const codeId = await database.transaction().execute(async (transaction) => {
    await lockRequester(transaction, requester);
    const previousCode = await findNewestCode(transaction, requester.emailHash);
    if (previousCode && getAgeMs(previousCode, now) < RESEND_INTERVAL_MS) return undefined;
    await assertWithinLimits(transaction, MAIL_LIMITS, requester, now);
    const codeHash = hashCode(config.authSecret, request.email, code);
    return insertCode(transaction, { ...requester, codeHash, createdAt: now });
  });
  if (!codeId) return;

  // Sent after the commit, so that a stalled mail server holds no database connection.
  try {
    await mailer.sendMail(buildCodeMail(code, request));
  } catch (cause) {
    await deleteCode(database, codeId);
    throw Object.assign(new ApiError('mail_unavailable', 'The mail could not be sent'), { cause });
  }
}

function assertCodeUsable(storedCode: StoredCode | undefined, now: Date): asserts storedCode {
  if (!storedCode || storedCode.isUsed || getAgeMs(storedCode, now) >= CODE_LIFETIME_MS) {
    throw new ApiError('code_expired', 'The address has no valid code; request a new one');
  }
  if (storedCode.failureCount >= MAX_ATTEMPTS_PER_CODE) {
    throw createTooManyAttemptsError(
      `The code was tried ${MAX_ATTEMPTS_PER_CODE} times; request a new one`,
      RESEND_INTERVAL_MS - getAgeMs(storedCode, now),
    );
  }
}

/** Resolves, once per code, if `code` is the one that was last mailed to `email`. */
export async function consumeCode(
  { database, clock, config }: Dependencies,
  { email, code, ip }: { email: string; code: string; ip: string },
): Promise<void> {
  const now = clock.now();
  const requester = getRequester(config.authSecret, email, ip);

  const isCorrect = await database.transaction().execute(async (transaction) => {
    await lockRequester(transaction, requester);
    await assertWithinLimits(transaction, FAILURE_LIMITS, requester, now);
    const storedCode = await findNewestCode(transaction, requester.emailHash);
    assertCodeUsable(storedCode, now);
    const isMatch = timingSafeEqual(storedCode.codeHash, hashCode(config.authSecret, email, code));
    if (isMatch) await markCodeUsed(transaction, storedCode.id);
    else await recordFailure(transaction, storedCode.id, requester, now);
    return isMatch;
  });
  // Thrown after the commit, because a rollback would undo the recorded failure.
  if (!isCorrect) throw new ApiError('invalid_code', 'The code is incorrect');
}
