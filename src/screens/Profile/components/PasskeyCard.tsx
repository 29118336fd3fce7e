import type { PasskeySummary } from '@earthshine/domain/account/accountApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorText } from '../../../components/ErrorText';
import { ListRow } from '../../../components/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  useAccount,
  useAddPasskey,
  useRemovePasskey,
} from '../../../queries/accountQueries';
import { useServices } from '../../../services/AppServices';
import { describeError } from '../../../utils/describeError';

function describeDates(
  { createdAt, lastUsedAt }: PasskeySummary,
  formatter: Formatter,
): string {
  const added = `Added ${formatter.formatDate(createdAt)}`;
  return lastUsedAt
    ? `${added} · used ${formatter.formatDate(lastUsedAt)}`
    : added;
}

export const PasskeyCard = observer((): ReactNode => {
  const { passkeys } = useServices();
  const formatter = useFormatter();
  const query = useAccount();
  const addition = useAddPasskey();
  const removal = useRemovePasskey();
  const [idToRemove, setIdToRemove] = useState<string | null>(null);

  if (query.isPending) {
    return <Skeleton cardHeights={[120]} />;
  }
  return (
    <Card>
      {query.isError && (
        <Banner
          icon="cloud-offline-outline"
          message={describeError(query.error)}
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      )}
      {query.data?.passkeys.length === 0 && (
        <Text variant="detail" color="textMuted">
          No passkeys yet. Add one to sign in without an email code.
        </Text>
      )}
      {query.data?.passkeys.map((passkey) => (
        <ListRow
          key={passkey.id}
          icon="key-outline"
          title={passkey.name}
          subtitle={describeDates(passkey, formatter)}
        >
          <Button
            variant="link"
            label="Remove"
            accessibilityLabel={`Remove passkey ${passkey.name}`}
            isDisabled={removal.isPending}
            style={styles.remove}
            onPress={() => setIdToRemove(passkey.id)}
          />
        </ListRow>
      ))}
      <ErrorText error={addition.error ?? removal.error} />
      {passkeys.isSupported() && (
        <Button
          variant="secondary"
          label="Add a passkey"
          icon="finger-print-outline"
          isBusy={addition.isPending}
          onPress={() => {
            removal.reset();
            addition.mutate();
          }}
        />
      )}
      {idToRemove !== null && (
        <ConfirmDialog
          title="Remove this passkey?"
          message="It will stop working. You can always sign in with an email code."
          confirmLabel="Remove passkey"
          onConfirm={() => {
            addition.reset();
            removal.mutate(idToRemove);
            setIdToRemove(null);
          }}
          onCancel={() => setIdToRemove(null)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  remove: { paddingHorizontal: 0 },
});
