import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { useBackButton } from '../../hooks/useBackButton';
import { useRuntime } from '../../runtime/RuntimeContext';
import { LocationStep } from './components/LocationStep';
import { NotificationStep } from './components/NotificationStep';
import { OnboardingStep } from './components/OnboardingStep';

export function OnboardingScreen(): ReactNode {
  const { preferences } = useRuntime();
  const [step, setStep] = useState<'welcome' | 'location' | 'notifications'>(
    'welcome',
  );

  useBackButton(
    () => setStep(step === 'notifications' ? 'location' : 'welcome'),
    step !== 'welcome',
  );

  if (step === 'location') {
    return <LocationStep onDone={() => setStep('notifications')} />;
  }
  if (step === 'notifications') {
    return (
      <NotificationStep
        onDone={() =>
          preferences.updateValues({ hasCompletedOnboarding: true })
        }
      />
    );
  }
  return (
    <OnboardingStep
      stepNumber={1}
      scene="earthshine"
      title="Earthshine"
      message="What's worth going outside for, here and today."
      points={[
        {
          icon: 'sparkles-outline',
          text: 'Auroras, meteors, blooms, tidal bores and migrations, ranked for where you are.',
        },
        {
          icon: 'cloud-outline',
          text: "An honest answer when it's too faint, too low or clouded out.",
        },
        { icon: 'person-outline', text: 'No account needed.' },
      ]}
    >
      <Button label="Get started" onPress={() => setStep('location')} />
    </OnboardingStep>
  );
}
