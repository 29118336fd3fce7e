import {
  type ForecastItem,
  type ForecastQuery,
  OBSERVER_SITE_ID,
} from '@earthshine/domain/forecast/forecastApi';
import { useNavigation } from '@react-navigation/native';
import { findNearbyCachedForecast } from '../../queries/forecastQueries';
import { useRuntime } from '../../runtime/RuntimeContext';

/**
 * Returns a function that opens the detail screen at the site of `item`. The screen
 * defaults to Today's site, whose forecast is the only one that is cached for offline use.
 */
export function useOpenItem(area: ForecastQuery): (item: ForecastItem) => void {
  const navigation = useNavigation();
  const { deviceStatus, queryClient } = useRuntime();
  return ({ phenomenon, site }) => {
    const todayItem = findNearbyCachedForecast(queryClient, area)?.items.find(
      (item) => item.phenomenon.id === phenomenon.id,
    );
    const isOtherSite =
      site.id !== OBSERVER_SITE_ID && site.id !== todayItem?.site.id;
    navigation.navigate('Phenomenon', {
      phenomenonId: phenomenon.id,
      site: isOtherSite && deviceStatus.isOnline ? site : undefined,
    });
  };
}
