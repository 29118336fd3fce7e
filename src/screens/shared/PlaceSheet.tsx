import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { RadiusSlider } from '../../components/RadiusSlider';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../hooks/useFormatter';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CurrentPlaceOptions } from './CurrentPlaceOptions';

export const PlaceSheet = observer(
  ({ onClose }: { onClose(): void }): ReactNode => {
    const { preferences } = useRuntime();
    const navigation = useNavigation();
    const formatter = useFormatter();
    const openScreen = (name: 'PlacePicker' | 'SavedPlaces'): void => {
      onClose();
      navigation.navigate(name);
    };

    return (
      <Sheet title="Where to look" onClose={onClose}>
        <CurrentPlaceOptions onSelect={onClose} />
        <ListRow
          icon="search-outline"
          title="Choose a place"
          onPress={() => openScreen('PlacePicker')}
        />
        <ListRow
          icon="star-outline"
          title="Saved places"
          onPress={() => openScreen('SavedPlaces')}
        />
        <RadiusSlider
          label="How far you'd travel"
          radiusKm={preferences.radiusKm}
          formatter={formatter}
          onChange={(radiusKm) => preferences.updateValues({ radiusKm })}
        />
      </Sheet>
    );
  },
);
