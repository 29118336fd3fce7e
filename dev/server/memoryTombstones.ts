import type { UserTombstones } from '../../server/src/account/userTombstones';

/** The dev database has no backups, so its tombstones need not outlive the process. */
export function createMemoryTombstones(): UserTombstones {
  const userIdHashes = new Set<string>();
  return {
    addHash: async (userIdHash) => {
      userIdHashes.add(userIdHash);
    },
    listHashes: async () => [...userIdHashes],
  };
}
