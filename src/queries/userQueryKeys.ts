import type { QueryKey } from '@tanstack/react-query';

const USER_KEY = 'user';

/** The key of a query for one user's data. Such a query leaves memory and storage with its session. */
export function createUserQueryKey(
  userId: string | undefined,
  ...parts: unknown[]
): QueryKey {
  return [USER_KEY, userId ?? null, ...parts];
}

export function isOtherUserQueryKey(
  queryKey: QueryKey,
  currentUserId: string | undefined,
): boolean {
  return queryKey[0] === USER_KEY && queryKey[1] !== currentUserId;
}
