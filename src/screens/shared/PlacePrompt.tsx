import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageScrollView } from '../../components/Page';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import { FailureBanner } from './FailureBanner';

/** The content of a screen that needs a position while there is none. */
export function PlacePrompt(): ReactNode {
  const navigation = useNavigation();
  const { locateDevice, isLocating, failureMessage } = useLocateDevice();
  return (
    <PageScrollView>
      <EmptyState
        scene="lookout"
        title="Where are you looking from?"
        message="Pick a place to see what its sky and season have on offer."
      >
        <Button
          label="Choose a place"
          icon="search-outline"
          onPress={() => navigation.navigate('PlacePicker')}
        />
        <Button
          variant="secondary"
          label="Use my location"
          icon="navigate-outline"
          isBusy={isLocating}
          onPress={locateDevice}
        />
        <FailureBanner message={failureMessage} />
      </EmptyState>
    </PageScrollView>
  );
}
