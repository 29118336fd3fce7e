import type { ReactNode } from 'react';
import { useStorageWrite } from '../../hooks/useStorageWrite';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PlacePicker } from './PlacePicker';

/** Chooses the place that Today and the Field clock show. */
export function PlacePickerScreen({
  navigation,
}: StackScreenProps<'PlacePicker'>): ReactNode {
  const { places } = useRuntime();
  const { runWrite, errorMessage } = useStorageWrite();
  return (
    <PlacePicker
      notice={errorMessage}
      onBack={navigation.goBack}
      onSelect={(place) =>
        runWrite(() => places.selectPlace(place), navigation.goBack)
      }
    />
  );
}
