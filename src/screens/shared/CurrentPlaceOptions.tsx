import { formatCoordinates } from '@earthshine/domain/geo/coordinates';
import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import { useStorageWrite } from '../../hooks/useStorageWrite';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getPlaceKey } from '../../stores/places/savedPlace';
import { FailureBanner } from './FailureBanner';
import { PlaceOption } from './PlaceOption';

interface Props {
  /** Called once the current place has been set. */
  onSelect?(): void;
  /** When set, each saved place has an edit button. */
  onEdit?(place: NamedPlace): void;
}

/** The phone's location and the saved places, with the current one marked. */
export const CurrentPlaceOptions = observer(
  ({ onSelect, onEdit }: Props): ReactNode => {
    const { places } = useRuntime();
    const { locateDevice, isLocating, failureMessage } = useLocateDevice();
    const { runWrite, errorMessage } = useStorageWrite();
    const selectDevicePosition = async (): Promise<void> => {
      if (await locateDevice()) {
        onSelect?.();
      }
    };

    return (
      <>
        <PlaceOption
          icon="navigate-outline"
          title="Use my location"
          subtitle={isLocating ? 'Finding you…' : undefined}
          isCurrent={!places.selectedPlace && places.devicePosition !== null}
          onPress={selectDevicePosition}
        />
        <FailureBanner message={errorMessage ?? failureMessage} />
        {places.saved.items.map((place) => (
          <PlaceOption
            key={getPlaceKey(place)}
            icon="location-outline"
            title={place.name}
            subtitle={formatCoordinates(place)}
            isCurrent={place === places.selectedPlace}
            onPress={() => runWrite(() => places.selectPlace(place), onSelect)}
          >
            {onEdit && (
              <IconButton
                icon="create-outline"
                label={`Edit ${place.name}`}
                onPress={() => onEdit(place)}
              />
            )}
          </PlaceOption>
        ))}
      </>
    );
  },
);
