import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { OnboardingStep } from './OnboardingStep';

export function NotificationStep({ onDone }: { onDone(): void }): ReactNode {
  const { alerts } = useRuntime();
  const permission = useMutation({
    mutationFn: async () => {
      if (await alerts.requestPermission()) {
        await alerts.enableAlerts();
      }
    },
    onSettled: onDone,
  });
  return (
    <OnboardingStep
      stepNumber={3}
      scene="aurora"
      title="Only when it matters"
      message="Hear when a season opens, a good window is close or something rare is nearby."
      points={[
        {
          icon: 'notifications-outline',
          text: 'Never more than one alert a day, or three a week.',
        },
        {
          icon: 'moon-outline',
          text: 'Quiet overnight unless you say otherwise.',
        },
      ]}
    >
      <Button
        label="Allow notifications"
        isBusy={permission.isPending}
        onPress={permission.mutate}
      />
      <Button variant="link" label="Skip for now" onPress={onDone} />
    </OnboardingStep>
  );
}
