import type { ChangesPage } from '@earthshine/domain/sync/syncApi';
import { DAY_MS } from '@earthshine/domain/time/durations';
import { z } from 'zod';

/** After a server restore, another device can store changes below this phone's revision. */
const FULL_DOWNLOAD_INTERVAL_MS = 7 * DAY_MS;

export const downloadPositionSchema = z.object({
  /** Every change up to this revision is stored. */
  revision: z.number(),
  /** The next download must include this version, or a later one of the same record. */
  lastChange: z
    .object({ id: z.string(), updatedAt: z.string() })
    .nullable()
    .default(null),
  /** When the last download from revision 0 started, by the server's clock. */
  fullDownloadAt: z.number().default(0),
});
type DownloadPosition = z.infer<typeof downloadPositionSchema>;

export const START_POSITION: DownloadPosition = {
  revision: 0,
  lastChange: null,
  fullDownloadAt: 0,
};

function lacksLastChange(
  { lastChange }: DownloadPosition,
  { items }: ChangesPage,
): boolean {
  return (
    lastChange !== null &&
    !items.some(
      ({ id, updatedAt }) =>
        id === lastChange.id &&
        Date.parse(updatedAt) >= Date.parse(lastChange.updatedAt),
    )
  );
}

/** Returns true when `page` shows that the server was restored from an older backup. */
export function hasLostChanges(
  position: DownloadPosition,
  page: ChangesPage,
): boolean {
  return page.nextCursor === undefined && lacksLastChange(position, page);
}

/** Returns the position after `page`, or the start when a full download is due. */
export function advancePosition(
  position: DownloadPosition,
  page: ChangesPage,
): { position: DownloadPosition; hasMore: boolean } {
  const now = Date.parse(page.serverTime);
  const hasMore = page.nextCursor !== undefined;
  const fullDownloadAt =
    position.revision === 0 ? now : position.fullDownloadAt;
  if (!hasMore && now - fullDownloadAt > FULL_DOWNLOAD_INTERVAL_MS) {
    return { position: START_POSITION, hasMore: true };
  }

  const lastItem = page.items[page.items.length - 1];
  // A record that has changed again can be on a later page.
  const lastChange =
    lastItem && !lacksLastChange(position, page)
      ? { id: lastItem.id, updatedAt: lastItem.updatedAt }
      : position.lastChange;
  return {
    position: { revision: page.revision, lastChange, fullDownloadAt },
    hasMore,
  };
}
