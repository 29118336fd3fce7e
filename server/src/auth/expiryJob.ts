import type { AppDependencies } from '../dependencies';
import type { JobDefinition } from '../jobs/runJobs';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';

export async function deleteExpiredRows({
  pool,
  clock,
}: AppDependencies): Promise<void> {
  const now = clock.getTime();
  await pool.query('DELETE FROM sessions WHERE last_used_at <= $1', [
    new Date(now - SESSION_IDLE_TIMEOUT_MS),
  ]);
  // Nobody can sign in as a guest, so a guest without a session is unreachable.
  await pool.query(
    `DELETE FROM users
     WHERE email IS NULL AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id)`,
  );
  await pool.query('DELETE FROM email_codes WHERE expires_at <= $1', [
    new Date(now),
  ]);
  await pool.query('DELETE FROM passkey_challenges WHERE expires_at <= $1', [
    new Date(now),
  ]);
  // rate-limiter-flexible reads the system clock.
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
}

export function createExpiryJob(dependencies: AppDependencies): JobDefinition {
  return {
    name: 'deleteExpiredRows',
    schedule: '17 * * * *',
    task: () => deleteExpiredRows(dependencies),
  };
}
