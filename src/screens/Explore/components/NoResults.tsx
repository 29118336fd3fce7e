import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function NoResults({
  onClearFilters,
}: {
  onClearFilters(): void;
}): ReactNode {
  return (
    <EmptyState
      scene="lookout"
      title="Nothing matches"
      message="Try fewer words or more months. To look around a town, choose it under Where."
    >
      <Button label="Clear filters" onPress={onClearFilters} />
    </EmptyState>
  );
}
