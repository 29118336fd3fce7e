import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../runtime/RuntimeContext';
import type { JournalEntry } from '../../../stores/journal/journalEntry';
import { hasFailed } from '../../../stores/journal/photo';
import { describeError, describeErrorCode } from '../../../utils/describeError';
import { formatCount } from '../../../utils/formatCount';

function describeFailure({ content, errorCode }: JournalEntry): string {
  const photos = content.photos.filter(hasFailed);
  return photos.length === 0
    ? `This sighting is saved on this phone, but isn't backed up. ${describeErrorCode(errorCode ?? '')}`
    : `${formatCount(photos.length, 'photo')} didn't upload. ${describeErrorCode(photos[0].errorCode ?? '')}`;
}

export function SyncFailure({ entry }: { entry: JournalEntry }): ReactNode {
  const { journal } = useRuntime();
  const retry = useMutation({ mutationFn: () => journal.retryEntry(entry.id) });
  return (
    <Banner
      icon="cloud-offline-outline"
      message={
        retry.error ? describeError(retry.error) : describeFailure(entry)
      }
      action={{ label: 'Retry', onPress: retry.mutate }}
    />
  );
}
