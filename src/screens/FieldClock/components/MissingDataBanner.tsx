import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import type { RangeQueryResult } from '../../../queries/fieldClockQueries';
import { useRuntime } from '../../../runtime/RuntimeContext';

interface Props {
  /** Each key is the name that the user sees. */
  queriesByName: Record<string, RangeQueryResult<unknown>>;
}

/** Names the data that failed to load and is not cached. */
export const MissingDataBanner = observer(
  ({ queriesByName }: Props): ReactNode => {
    const { isOnline } = useRuntime().deviceStatus;
    const missingNames = Object.entries(queriesByName)
      .filter(([, { isError, data }]) => isError && data === undefined)
      .map(([name]) => name);
    if (missingNames.length === 0) {
      return null;
    }
    const nameList = missingNames.join(', ').replace(/, ([^,]+)$/, ' or $1');
    const problem = isOnline
      ? `Couldn't load ${nameList}.`
      : `Can't load ${nameList} offline.`;
    const refetchMissingData = (): void =>
      missingNames.forEach((name) => queriesByName[name].refetch());
    return (
      <Banner
        icon="cloud-offline-outline"
        message={`${problem} Sun and moon times still work.`}
        action={{ label: 'Try again', onPress: refetchMissingData }}
      />
    );
  },
);
