import type { ForecastItem } from '@earthshine/domain/forecast/forecastApi';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { SectionLabel } from '../../../components/SectionLabel';
import { ForecastCard, type ForecastCardProps } from './ForecastCard';

interface Props extends Omit<ForecastCardProps, 'item'> {
  nearestItem: ForecastItem | null;
}

export function NothingStrongCard({
  nearestItem,
  ...cardProps
}: Props): ReactNode {
  return (
    <>
      <EmptyState
        scene="cloud"
        title="Nothing strong nearby right now"
        message="Nothing in your range scores 40 or more in the next 24 hours."
      />
      {nearestItem && (
        <>
          <SectionLabel>Nearest good chance</SectionLabel>
          <ForecastCard item={nearestItem} {...cardProps} />
        </>
      )}
    </>
  );
}
