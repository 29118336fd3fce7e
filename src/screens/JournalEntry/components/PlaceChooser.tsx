import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SavedPlaceRows } from '../../shared/SavedPlaceRows';
import { useLocatePlace } from '../useSightingPlace';

interface Props {
  onSelect(place: NamedPlace | null): void;
  onOpenPicker(): void;
  onClose(): void;
}

export const PlaceChooser = observer(
  ({ onSelect, onOpenPicker, onClose }: Props): ReactNode => {
    const { saved } = useRuntime().places;
    const locating = useLocatePlace();
    return (
      <Sheet title="Where did you see it?" onClose={onClose}>
        <ListRow
          icon="navigate-outline"
          title="Where I am now"
          subtitle={locating.isPending ? 'Finding you…' : undefined}
          onPress={() =>
            locating.mutate(undefined, {
              onSuccess: (place) => place && onSelect(place),
            })
          }
        />
        {locating.data === null && (
          <Banner
            icon="alert-circle-outline"
            message="Your phone didn't give its position. Check that location is allowed, or choose a place."
          />
        )}
        <SavedPlaceRows places={saved.items} onSelect={onSelect} />
        <ListRow
          icon="map-outline"
          title="Search or pick on the map"
          onPress={onOpenPicker}
        />
        <ListRow
          icon="remove-circle-outline"
          title="No place"
          onPress={() => onSelect(null)}
        />
      </Sheet>
    );
  },
);
