import type { ForecastQuery } from '@earthshine/domain/forecast/forecastApi';
import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { PageScrollView } from '../../../components/Page';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  findNearbyCachedForecast,
  useTodayForecast,
} from '../../../queries/forecastQueries';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { CachedForecastBanner } from '../../shared/CachedForecastBanner';
import { ForecastList } from './ForecastList';

export const TodayContent = observer(
  ({ area }: { area: ForecastQuery }): ReactNode => {
    const { queryClient, places } = useRuntime();
    const query = useTodayForecast(area);
    const substitute =
      !query.data && query.errorUpdateCount > 0
        ? findNearbyCachedForecast(queryClient, area)
        : undefined;
    const forecast = query.data ?? substitute;
    const formatter = useFormatter(forecast?.place);
    const refresh = useMutation({
      mutationFn: () => {
        places.refreshDevicePosition();
        return query.refetch();
      },
    });

    if (!forecast) {
      return (
        <PageScrollView>
          {query.isError ? (
            <ErrorState
              title="No forecast yet"
              error={query.error}
              onRetry={query.refetch}
            />
          ) : (
            <Skeleton cardHeights={[260, 112, 112, 112]} />
          )}
        </PageScrollView>
      );
    }
    return (
      <ForecastList
        forecast={forecast}
        formatter={formatter}
        isRefreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        banner={
          <CachedForecastBanner
            query={query}
            computedAt={forecast.computedAt}
            formatter={formatter}
            otherPlaceName={substitute?.place.name}
          />
        }
      />
    );
  },
);
