import { formatCoordinates } from '@earthshine/domain/geo/coordinates';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { getPlaceKey } from '../../stores/places/savedPlace';

interface Props {
  places: NamedPlace[];
  onSelect(place: NamedPlace): void;
}

export function SavedPlaceRows({ places, onSelect }: Props): ReactNode {
  return places.map((place) => (
    <ListRow
      key={getPlaceKey(place)}
      icon="location-outline"
      title={place.name}
      subtitle={formatCoordinates(place)}
      onPress={() => onSelect(place)}
    />
  ));
}
