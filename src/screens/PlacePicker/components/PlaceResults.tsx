import type { Territory } from '@earthshine/domain/catalog/searchApi';
import {
  type NamedPlace,
  toNamedPlace,
} from '@earthshine/domain/places/namedPlace';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useTerritorySearch } from '../../../queries/catalogQueries';
import { usePlaceSearch } from '../../../queries/placeQueries';
import { describeError } from '../../../utils/describeError';

interface Props {
  searchText: string;
  onSelect(place: NamedPlace): void;
  onSelectTerritory?(territory: Territory): void;
}

export function PlaceResults({
  searchText,
  onSelect,
  onSelectTerritory,
}: Props): ReactNode {
  const placeQuery = usePlaceSearch(searchText);
  const territoryQuery = useTerritorySearch(
    searchText,
    onSelectTerritory !== undefined,
  );
  const places = placeQuery.data;
  const territories = territoryQuery.data ?? [];
  const failedQueries = [placeQuery, territoryQuery].filter(
    ({ isError }) => isError,
  );
  if (failedQueries.length > 0) {
    return (
      <Card title="Search unavailable">
        <Text color="textMuted">
          {describeError(failedQueries[0].error)} You can still pick a point on
          the map.
        </Text>
        <Button
          label="Try again"
          icon="refresh-outline"
          onPress={() => failedQueries.forEach((query) => query.refetch())}
        />
      </Card>
    );
  }
  // The previous search's places stay while the next loads, but "No places found" does not.
  const isEmptyPlaceholder =
    placeQuery.isPlaceholderData && places?.length === 0;
  if (!places || isEmptyPlaceholder || territoryQuery.isLoading) {
    return <Skeleton cardHeights={[68]} />;
  }
  if (places.length === 0 && territories.length === 0) {
    return (
      <Card title="No places found">
        <Text color="textMuted">
          Check the spelling, try the nearest town, or pick a point on the map.
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      {territories.map((territory) => (
        <ListRow
          key={`${territory.countryCode},${territory.region}`}
          icon="flag-outline"
          title={territory.region ?? territory.country}
          subtitle={
            territory.region
              ? `Region of ${territory.country}`
              : 'Whole country'
          }
          onPress={() => onSelectTerritory?.(territory)}
        />
      ))}
      {places.map((place) => (
        <ListRow
          key={`${place.name},${place.lat},${place.lon}`}
          icon="location-outline"
          title={place.name}
          subtitle={[place.region, place.country].filter(Boolean).join(', ')}
          onPress={() => onSelect(toNamedPlace(place))}
        />
      ))}
    </Card>
  );
}
