import { SECOND_MS } from '@earthshine/domain/time/durations';
import { useEffect, useReducer } from 'react';
import { useServices } from '../services/AppServices';

/** Returns the current time, and renders the component again every `intervalMs`. */
export function useNow(intervalMs: number = 30 * SECOND_MS): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.getTime();
}
