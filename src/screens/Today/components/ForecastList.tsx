import type {
  ForecastItem,
  TodayForecast,
} from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { usePageContentStyle } from '../../../components/Page';
import { SectionLabel } from '../../../components/SectionLabel';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { hasWindowEnded } from '../../../utils/forecastText/windowText';
import { ForecastCard } from './ForecastCard';
import { LeadCard } from './LeadCard';
import { NothingStrongCard } from './NothingStrongCard';

interface Props {
  forecast: TodayForecast;
  formatter: Formatter;
  banner: ReactNode;
  isRefreshing: boolean;
  onRefresh(): void;
}

export function ForecastList({
  forecast,
  formatter,
  banner,
  isRefreshing,
  onRefresh,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const listRef = useRef<FlatList<ForecastItem>>(null);
  useScrollToTop(listRef);

  // A cached list can outlive its windows, which then move to the end.
  const endedItems = forecast.items.filter(({ window }) =>
    hasWindowEnded(window, formatter.now),
  );
  const openItems = forecast.items.filter((item) => !endedItems.includes(item));
  const leadItem = openItems.find(
    ({ window }) => window.verdict !== 'unlikely',
  );
  const otherOpenItems = openItems.filter((item) => item !== leadItem);
  const hasStrongItem = forecast.items.some(
    ({ window }) => window.verdict !== 'unlikely',
  );
  const openItem = ({ phenomenon }: ForecastItem): void =>
    navigation.navigate('Phenomenon', { phenomenonId: phenomenon.id });

  return (
    <FlatList
      ref={listRef}
      testID="forecast-list"
      data={[...otherOpenItems, ...endedItems]}
      keyExtractor={({ phenomenon }) => phenomenon.id}
      renderItem={({ item }) => (
        <View style={styles.stack}>
          {item === endedItems[0] && <SectionLabel>Already over</SectionLabel>}
          <ForecastCard item={item} formatter={formatter} onPress={openItem} />
        </View>
      )}
      contentContainerStyle={usePageContentStyle()}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.link}
          colors={[colors.link]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <View style={styles.stack}>
          {banner}
          <TimeZoneNote placeName={forecast.place.name} formatter={formatter} />
          {leadItem && (
            <LeadCard
              item={leadItem}
              formatter={formatter}
              onPress={openItem}
            />
          )}
          {!hasStrongItem && (
            <NothingStrongCard
              nearestItem={forecast.nearestItemAboveThreshold}
              formatter={formatter}
              onPress={openItem}
            />
          )}
          {otherOpenItems.length > 0 && (
            <SectionLabel>
              {leadItem ? 'Also today' : 'Long shots nearby'}
            </SectionLabel>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});
