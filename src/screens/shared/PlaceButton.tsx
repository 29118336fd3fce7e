import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useNearestPlace } from '../../queries/placeQueries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { PlaceSheet } from './PlaceSheet';

/** In a narrower window, divided by the font scale, the radius would be truncated. */
const MIN_WIDTH_FOR_RADIUS = 360;

/** The header's place name, which opens the sheet for place and radius. */
export const PlaceButton = observer(
  ({ showsRadius = false }: { showsRadius?: boolean }): ReactNode => {
    const { places, preferences } = useRuntime();
    const formatter = useFormatter();
    const { width, fontScale } = useWindowDimensions();
    const [isSheetOpen, setSheetOpen] = useState(false);
    const devicePlace = useNearestPlace(
      places.selectedPlace ? null : places.devicePosition,
    ).data;

    const placeName =
      places.selectedPlace?.name ?? devicePlace?.name ?? 'Your location';
    const radiusText =
      showsRadius && width / fontScale >= MIN_WIDTH_FOR_RADIUS
        ? ` · within ${formatter.formatDistance(preferences.radiusKm)}`
        : '';
    const label = places.currentPosition
      ? placeName + radiusText
      : 'No place yet';
    return (
      <>
        <Touchable
          aria-label={`${label}. Change place`}
          onPress={() => setSheetOpen(true)}
          style={styles.button}
        >
          <Icon name="location-outline" size={15} color="link" />
          <Text
            variant="bodyStrong"
            color="link"
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
          <Icon name="chevron-down" size={14} color="link" />
        </Touchable>
        {isSheetOpen && <PlaceSheet onClose={() => setSheetOpen(false)} />}
      </>
    );
  },
);

const styles = StyleSheet.create({
  // The negative margin keeps the header compact around a 44 pt touch target.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
  label: { flexShrink: 1 },
});
