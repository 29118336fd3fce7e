import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorText } from '../../../components/ErrorText';
import { useAddPasskey } from '../../../queries/accountQueries';

export function PasskeyOffer({ onDone }: { onDone(): void }): ReactNode {
  const addition = useAddPasskey();
  return (
    <EmptyState
      scene="lookout"
      title="Skip the code next time"
      message="A passkey signs you in with your face, fingerprint or screen lock."
    >
      <ErrorText error={addition.error} />
      <Button
        label="Create a passkey"
        icon="finger-print-outline"
        isBusy={addition.isPending}
        onPress={() =>
          addition.mutate(undefined, { onSuccess: () => onDone() })
        }
      />
      <Button variant="link" label="Not now" onPress={onDone} />
    </EmptyState>
  );
}
