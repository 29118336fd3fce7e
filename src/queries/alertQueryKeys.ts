import type { QueryKey } from '@tanstack/react-query';
import type { SessionStore } from '../stores/SessionStore';
import { createUserQueryKey } from './userQueryKeys';

export type AlertQueryName = 'alertPrefs' | 'follows' | 'inbox';

export function createAlertQueryKey(
  { user }: SessionStore,
  name: AlertQueryName,
): QueryKey {
  return createUserQueryKey(user?.id, name);
}
