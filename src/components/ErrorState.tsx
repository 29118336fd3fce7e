import type { ReactNode } from 'react';
import { describeError } from '../utils/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ title, error, onRetry }: Props): ReactNode {
  return (
    <EmptyState scene="cloud" title={title} message={describeError(error)}>
      <Button label="Try again" icon="refresh-outline" onPress={onRetry} />
    </EmptyState>
  );
}
