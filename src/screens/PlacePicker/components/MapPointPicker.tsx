import { normalizeSignedDegrees } from '@earthshine/domain/geo/angles';
import {
  type Coordinates,
  formatCoordinates,
  roundCoordinates,
} from '@earthshine/domain/geo/coordinates';
import {
  type NamedPlace,
  toNamedPlace,
} from '@earthshine/domain/places/namedPlace';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { MapPin } from '../../../components/MapPin';
import { usePageContentStyle } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { FramedMap } from '../../../components/ThemedMap';
import { useNearestPlace } from '../../../queries/placeQueries';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getEnclosingRegion } from '../../../utils/mapRegion';

const LOCAL_SPAN_DEG = 4;

export const MapPointPicker = observer(
  ({ onSelect }: { onSelect(place: NamedPlace): void }): ReactNode => {
    const { currentPosition } = useRuntime().places;
    const [point, setPoint] = useState<Coordinates | null>(null);
    const nearestPlace = useNearestPlace(point).data;
    const unnamedPlace = point && {
      ...point,
      name: formatCoordinates(point),
      timeZoneRules: null,
    };
    const place = nearestPlace ? toNamedPlace(nearestPlace) : unnamedPlace;

    return (
      <View style={[usePageContentStyle(), styles.content]}>
        <FramedMap
          region={getEnclosingRegion(
            currentPosition ? [currentPosition] : [],
            LOCAL_SPAN_DEG,
          )}
          markers={
            point
              ? [
                  {
                    ...point,
                    id: 'point',
                    label: 'Chosen point',
                    content: <MapPin />,
                  },
                ]
              : []
          }
          onPress={({ lat, lon }) =>
            setPoint(
              roundCoordinates({ lat, lon: normalizeSignedDegrees(lon) }, 3),
            )
          }
        />
        <Text variant="heading" aria-live="polite">
          {place?.name ?? 'Tap the map to drop a pin'}
        </Text>
        <Button
          label="Use this point"
          isDisabled={!place}
          onPress={() => place && onSelect(place)}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  content: { flex: 1 },
});
