import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  RESEND_DELAY_SECONDS,
  type VerifyRequest,
} from '@earthshine/domain/account/accountApi';
import { HOUR_MS, MINUTE_MS } from '@earthshine/domain/time/durations';
import { runTransaction } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import {
  consumeSharedLimit,
  type RateLimit,
  refundSharedLimit,
} from '../http/rateLimits';
import { type CodePurpose, createCodeMessage } from '../mail/codeMessage';
import { computeHmac } from './computeHmac';
import {
  deleteEmailCode,
  incrementAttemptCount,
  lockUnexpiredEmailCode,
  upsertEmailCode,
} from './emailCodeQueries';

const MAX_ATTEMPT_COUNT = 5;
/** Each new code brings new attempts, so these also limit the guesses per address. */
const ADDRESS_LIMITS: RateLimit[] = [
  { name: 'codeBurst', maxCount: 5, durationMs: 15 * MINUTE_MS },
  { name: 'codeTotal', maxCount: 10, durationMs: 12 * HOUR_MS },
];

/** Never reads `users`, so the response cannot reveal whether `email` has an account. */
export async function sendEmailCode(
  dependencies: AppDependencies,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const { pool, clock, mailer, settings, logger } = dependencies;
  for (const limit of ADDRESS_LIMITS) {
    await consumeSharedLimit(dependencies, limit, email);
  }
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await mailer.sendMessage(createCodeMessage(email, code, purpose));
  } catch (error) {
    logger.warn({ err: error }, 'Email code not sent');
    for (const limit of ADDRESS_LIMITS) {
      await refundSharedLimit(dependencies, limit, email);
    }
    throw new ApiError(502, 'mail_failed', 'email: the code could not be sent');
  }
  await upsertEmailCode(
    pool,
    computeHmac(settings, email),
    computeHmac(settings, email, code, purpose),
    clock.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  );
}

/** Deletes the address's code when `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeEmailCode(
  { pool, clock, settings }: AppDependencies,
  { email, code }: VerifyRequest,
  purpose: CodePurpose,
): Promise<void> {
  const emailHash = computeHmac(settings, email);
  // The error is thrown after the commit: a rollback would undo the attempt count.
  const error = await runTransaction(pool, async (client) => {
    const row = await lockUnexpiredEmailCode(
      client,
      emailHash,
      clock.getTime(),
    );
    if (!row) {
      return new ApiError(400, 'code_expired', 'code: expired or already used');
    }
    if (row.attemptCount >= MAX_ATTEMPT_COUNT) {
      return new ApiError(
        429,
        'code_exhausted',
        `code: all ${MAX_ATTEMPT_COUNT} attempts are used; request a new code`,
        { 'Retry-After': String(RESEND_DELAY_SECONDS) },
      );
    }
    if (row.codeHash !== computeHmac(settings, email, code, purpose)) {
      await incrementAttemptCount(client, emailHash);
      return new ApiError(400, 'code_incorrect', 'code: does not match');
    }
    await deleteEmailCode(client, emailHash);
    return null;
  });
  if (error) {
    throw error;
  }
}
