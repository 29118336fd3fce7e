import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { buildSkyScene, type SkyScene } from '@earthshine/domain/sky/skyScene';
import { SECOND_MS } from '@earthshine/domain/time/durations';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../services/AppServices';

/** The sky turns 0.013° in this time. */
const SCENE_INTERVAL_MS = 3 * SECOND_MS;

/** Returns the sky above the observer, and keeps it current while `isActive`. */
export function useSkyScene(
  { lat, lon }: Coordinates,
  isActive: boolean,
): SkyScene {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const updateTime = (): void => setTime(clock.getTime());
    updateTime();
    const timer = setInterval(updateTime, SCENE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isActive]);

  return useMemo(() => buildSkyScene({ lat, lon }, time), [lat, lon, time]);
}
