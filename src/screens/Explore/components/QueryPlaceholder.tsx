import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton } from '../../../components/Skeleton';

interface Props {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  errorTitle: string;
}

/** The error or loading state of a query that has no data. */
export function QueryPlaceholder({ query, errorTitle }: Props): ReactNode {
  return query.error ? (
    <ErrorState
      title={errorTitle}
      error={query.error}
      onRetry={query.refetch}
    />
  ) : (
    <Skeleton cardHeights={[112, 112, 112, 112]} />
  );
}
