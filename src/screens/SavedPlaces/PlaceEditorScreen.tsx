import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PlacePicker } from '../PlacePicker/PlacePicker';
import { PlaceForm } from './components/PlaceForm';

export function PlaceEditorScreen({
  route,
  navigation,
}: StackScreenProps<'PlaceEditor'>): ReactNode {
  const { saved } = useRuntime().places;
  return route.params ? (
    <PlaceForm place={route.params.place} onClose={navigation.goBack} />
  ) : (
    <PlacePicker
      onBack={navigation.goBack}
      onSelect={(place) =>
        navigation.setParams({ place: saved.findPlace(place) ?? place })
      }
    />
  );
}
