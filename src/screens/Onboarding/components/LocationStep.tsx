import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { useLocateDevice } from '../../../hooks/useLocateDevice';
import { useStorageWrite } from '../../../hooks/useStorageWrite';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { PlacePicker } from '../../PlacePicker/PlacePicker';
import { OnboardingStep } from './OnboardingStep';

export function LocationStep({ onDone }: { onDone(): void }): ReactNode {
  const { places } = useRuntime();
  const { locateDevice, isLocating, failureMessage } = useLocateDevice();
  const { runWrite, errorMessage } = useStorageWrite();
  const [isPickerShown, setPickerShown] = useState(false);

  const requestLocation = async (): Promise<void> => {
    if (await locateDevice()) {
      onDone();
    } else {
      setPickerShown(true);
    }
  };

  if (isPickerShown) {
    return (
      <PlacePicker
        notice={errorMessage ?? failureMessage}
        onBack={() => setPickerShown(false)}
        onSelect={(place) => runWrite(() => places.selectPlace(place), onDone)}
      />
    );
  }
  return (
    <OnboardingStep
      stepNumber={2}
      scene="lookout"
      title="Your own sky"
      message="Cloud, darkness and city light change within an hour's drive, so we forecast for your spot."
      points={[
        {
          icon: 'phone-portrait-outline',
          text: 'Your location is read only while the app is open.',
        },
        {
          icon: 'lock-closed-outline',
          text: 'Forecasts use a rounded position, never your exact one.',
        },
      ]}
    >
      <Button
        label="Use my location"
        icon="navigate-outline"
        isBusy={isLocating}
        onPress={requestLocation}
      />
      <Button
        variant="link"
        label="Choose a place instead"
        isDisabled={isLocating}
        onPress={() => setPickerShown(true)}
      />
    </OnboardingStep>
  );
}
