import { FORECAST_HOUR_COUNT } from '@earthshine/domain/forecast/forecastApi';
import { HOUR_MS, SECOND_MS } from '@earthshine/domain/time/durations';
import { floorTime } from '@earthshine/domain/time/interval';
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

  /** A Kp file has no issue time, so only this count shows that its source has stopped updating. */
  async function countKpForecastHours(): Promise<number> {
    const hours = await weatherProvider.listSpaceWeatherHours({
      start: floorTime(clock.getTime(), HOUR_MS),
      count: FORECAST_HOUR_COUNT,
    });
    return hours.filter(({ source }) => source === 'forecast').length;
  }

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
      kp: kp && {
        checkAgeSeconds: getAgeSeconds(kp.checkedAt),
        forecastHourCount: await countKpForecastHours(),
      },
    });
  });

  return router;
}
