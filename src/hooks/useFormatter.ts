import { Formatter } from '@earthshine/domain/format/Formatter';
import type { TimeZoneRules } from '@earthshine/domain/time/timeZone';
import { useRuntime } from '../runtime/RuntimeContext';
import { useServices } from '../services/AppServices';
import { useNow } from './useNow';

/** Formats in the user's units and in `timeZoneRules`, or else the phone's zone. Call it in an `observer`. */
export function useFormatter(timeZoneRules?: TimeZoneRules | null): Formatter {
  const { units, timeFormat } = useRuntime().preferences;
  const { locale } = useServices();
  return new Formatter({
    now: useNow(),
    units,
    timeFormat,
    locale,
    timeZoneRules: timeZoneRules ?? null,
  });
}
