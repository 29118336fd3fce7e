import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorMessage } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { describeErrorCode } from '../../../utils/describeError';
import { formatCount } from '../../../utils/formatCount';

export const OrphanedRecordsCard = observer((): ReactNode => {
  const { orphanedRecords, session } = useRuntime();
  const [isConfirming, setConfirming] = useState(false);
  const transfer = useMutation({
    mutationFn: (id: string) => orphanedRecords.transferRecords(id),
  });
  const deletion = useMutation({
    mutationFn: () => orphanedRecords.discardRecords(),
  });
  const { accountId } = session;
  const { entryCount, placeCount } = orphanedRecords;
  if (accountId === null || entryCount + placeCount === 0) {
    return null;
  }

  const countText = [
    entryCount > 0 && formatCount(entryCount, 'sighting'),
    placeCount > 0 && formatCount(placeCount, 'saved place'),
  ]
    .filter(Boolean)
    .join(' and ');
  return (
    <Card title="Found on this phone">
      <Text>
        {`${countText} from an earlier account with your email address. Either you deleted that account, or our server lost it.`}
      </Text>
      {(transfer.isError || deletion.isError) && (
        <ErrorMessage message={describeErrorCode('storage_full')} />
      )}
      <Button
        variant="secondary"
        icon="cloud-upload-outline"
        label="Add to my account"
        isBusy={transfer.isPending}
        onPress={() => transfer.mutate(accountId)}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete from this phone"
        isBusy={deletion.isPending}
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${countText}?`}
          message="There is no backup, so this can't be undone."
          confirmLabel="Delete"
          onConfirm={() => {
            setConfirming(false);
            deletion.mutate();
          }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Card>
  );
});
