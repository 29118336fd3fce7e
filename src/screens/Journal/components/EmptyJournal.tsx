import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { useRuntime } from '../../../runtime/RuntimeContext';

const TEXT_BY_STATE = {
  empty: {
    title: 'No sightings yet',
    message:
      "Keep what you've seen, with photos and notes. It works without signal.",
  },
  loading: {
    title: 'Loading your journal…',
    message: 'You can log a sighting meanwhile.',
  },
  unavailable: {
    title: "Couldn't load your journal",
    message:
      "What you've backed up will appear once this phone syncs. You can log a sighting meanwhile.",
  },
};

function useJournalState(): keyof typeof TEXT_BY_STATE {
  const { journal, deviceStatus } = useRuntime();
  if (!journal.isAwaitingDownload) {
    return 'empty';
  }
  return deviceStatus.isOnline && !journal.hasSyncFailed
    ? 'loading'
    : 'unavailable';
}

/** Says why there are no entries. `children` is the screen's main button. */
export const EmptyJournal = observer(
  ({ children }: PropsWithChildren): ReactNode => {
    const state = useJournalState();
    return (
      <>
        <EmptyState scene="journal" {...TEXT_BY_STATE[state]}>
          {children}
        </EmptyState>
        {state === 'loading' && <Skeleton cardHeights={[116, 116]} />}
      </>
    );
  },
);
