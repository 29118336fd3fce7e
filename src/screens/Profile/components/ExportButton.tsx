import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Text } from '../../../components/Text';
import { useShareExport } from '../../../queries/accountQueries';

export function ExportButton(): ReactNode {
  const sharing = useShareExport();
  return (
    <>
      <Text variant="detail" color="textMuted">
        Get your journal, photos, places, trip list and settings as files, with
        anything our server holds about you.
      </Text>
      <ErrorText error={sharing.error} />
      <Button
        variant="secondary"
        label="Export my data"
        icon="share-outline"
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
    </>
  );
}
