import { SECOND_MS } from '@earthshine/domain/time/durations';
import { toIsoTime } from '@earthshine/domain/time/isoTime';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';

export function createHealthRouter({
  pool,
  clock,
  weatherProvider,
}: AppDependencies): Router {
  const router = Router();
  const getAgeSeconds = (time: number): number =>
    Math.round((clock.getTime() - time) / SECOND_MS);

  // Old inputs do not fail the check: the API still answers, and marks its cards as stale.
  router.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    const { weather, kp } = await weatherProvider.getStatus();
    response.json({
      status: 'ok',
      weather: weather && {
        issuedAt: toIsoTime(weather.issuedAt),
        runAgeSeconds: getAgeSeconds(weather.issuedAt),
        checkAgeSeconds: getAgeSeconds(weather.checkedAt),
      },
      kp: kp && { checkAgeSeconds: getAgeSeconds(kp.checkedAt) },
    });
  });

  return router;
}
