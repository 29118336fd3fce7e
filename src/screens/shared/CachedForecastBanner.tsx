import type { Formatter } from '@earthshine/domain/format/Formatter';
import { HOUR_MS } from '@earthshine/domain/time/durations';
import type { UseQueryResult } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useRuntime } from '../../runtime/RuntimeContext';

interface Props {
  query: Pick<UseQueryResult, 'isError' | 'isFetching' | 'refetch'>;
  computedAt: string;
  formatter: Formatter;
  /** Set when the forecast was made for another place than the current one. */
  otherPlaceName?: string;
}

/** Gives the time of a forecast that could not be refreshed, or that is old while it refreshes. */
export const CachedForecastBanner = observer(
  ({ query, computedAt, formatter, otherPlaceName }: Props): ReactNode => {
    const { isOnline } = useRuntime().deviceStatus;
    const subject = otherPlaceName
      ? `Forecast for ${otherPlaceName}`
      : 'Forecast';
    const ageText = `${subject} as of ${formatter.formatDateTime(computedAt)}.`;
    if (!isOnline) {
      return (
        <Banner
          icon="cloud-offline-outline"
          message={`You're offline. ${ageText}`}
        />
      );
    }
    if (query.isError) {
      return (
        <Banner
          icon="cloud-offline-outline"
          message={`Couldn't update. ${ageText}`}
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      );
    }
    const isOld = formatter.now - Date.parse(computedAt) > HOUR_MS;
    return (
      query.isFetching &&
      isOld && (
        <Banner icon="refresh-outline" message={`Updating. ${ageText}`} />
      )
    );
  },
);
