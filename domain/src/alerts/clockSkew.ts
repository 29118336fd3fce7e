import type { Interval } from '../time/interval';
import { toIsoTime } from '../time/isoTime';
import { clampValue } from '../utils/clampValue';
import type { AlertOffer, SyncResponse } from './alertApi';

/**
 * Converts the times of a response's offers to the phone's clock, on which the request
 * spanned `roundTrip`. The skew is the distance from `serverTime` to that interval, so
 * a slow response is never mistaken for a wrong clock.
 */
export function convertToPhoneClock(
  { serverTime, items }: SyncResponse,
  roundTrip: Interval,
): AlertOffer[] {
  const time = Date.parse(serverTime);
  const skewMs = clampValue(time, roundTrip.start, roundTrip.end) - time;
  return items.map((offer) => ({
    ...offer,
    fireAt: toIsoTime(Date.parse(offer.fireAt) + skewMs),
    expiresAt: toIsoTime(Date.parse(offer.expiresAt) + skewMs),
  }));
}
