import type { UseQueryResult } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../runtime/RuntimeContext';

interface Props {
  query: Pick<UseQueryResult, 'isRefetchError' | 'refetch'>;
}

export const SavedResultsBanner = observer(({ query }: Props): ReactNode => {
  const { isOnline } = useRuntime().deviceStatus;
  if (isOnline && !query.isRefetchError) {
    return null;
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      message={`${isOnline ? "Couldn't update" : "You're offline"}. Showing saved results.`}
      action={
        isOnline ? { label: 'Try again', onPress: query.refetch } : undefined
      }
    />
  );
});
