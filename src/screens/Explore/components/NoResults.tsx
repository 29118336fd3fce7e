import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import {
  type CatalogFilters,
  hasAnyFilter,
} from '../../../utils/catalogFilters';

interface Props {
  filters: CatalogFilters;
  onClearFilters(): void;
}

function describeNextStep(filters: CatalogFilters): string {
  if (filters.text === '') {
    return 'Try removing or widening a filter.';
  }
  return hasAnyFilter({ ...filters, text: '' })
    ? 'Try other words, or remove a filter.'
    : 'Try other words. To look around a town, choose it under Where.';
}

export function NoResults({ filters, onClearFilters }: Props): ReactNode {
  return (
    <EmptyState
      scene="lookout"
      title="Nothing matches"
      message={describeNextStep(filters)}
    >
      <Button label="Clear filters" onPress={onClearFilters} />
    </EmptyState>
  );
}
