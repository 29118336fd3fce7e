import type { NamedPlace } from '@earthshine/domain/places/namedPlace';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { useStorageWrite } from '../../../hooks/useStorageWrite';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { FailureBanner } from '../../shared/FailureBanner';

/** Saves the searched place without making it the current one. */
export const SavePlaceButton = observer(
  ({ place }: { place: NamedPlace }): ReactNode => {
    const navigation = useNavigation();
    const { saved } = useRuntime().places;
    const { runWrite, errorMessage } = useStorageWrite();
    if (saved.findPlace(place)) {
      return (
        <Button
          variant="link"
          icon="star"
          label="In your saved places"
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      );
    }
    return (
      <>
        <Button
          variant="link"
          icon="star-outline"
          label={`Save ${place.name} to your places`}
          onPress={() => runWrite(() => saved.addPlace(place))}
        />
        <FailureBanner message={errorMessage} />
      </>
    );
  },
);
