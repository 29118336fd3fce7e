import type { SiteDetail } from '@earthshine/domain/catalog/catalogApi';
import type { CatalogItem } from '@earthshine/domain/catalog/searchApi';
import { OBSERVER_SITE_ID } from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { sortByDistance } from '@earthshine/domain/geo/sortByDistance';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SeasonStrip } from '../../../components/SeasonStrip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TypeIcon } from '../../../components/TypeIcon';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SPACING } from '../../../theme/metrics';
import { RARITY_LABELS } from '../../../utils/catalogLabels';
import { formatCount } from '../../../utils/formatCount';
import { formatEclipseDate } from '../../../utils/outlookText';

interface Props {
  item: CatalogItem;
  formatter: Formatter;
  onOpen?(): void;
}

function describeSites(
  { sites, distanceKm, hasVaryingMonths, eclipseAt }: CatalogItem,
  site: SiteDetail | undefined,
  formatter: Formatter,
): string {
  if (eclipseAt) {
    return `In the sky · ${formatEclipseDate(eclipseAt)}`;
  }
  if (!site) {
    return hasVaryingMonths ? 'In the sky · dates vary by year' : 'In the sky';
  }
  return [
    distanceKm === 0
      ? 'Right here'
      : distanceKm !== null && formatter.formatDistance(distanceKm),
    [site.name, site.country].filter(Boolean).join(', '),
    sites.length > 1 && formatCount(sites.length - 1, 'more site'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Opens the detail screen at the site that it names, or for the sky, at the searched place. */
export const CatalogCard = observer(
  ({ item, formatter, onOpen }: Props): ReactNode => {
    const navigation = useNavigation();
    const { currentPosition } = useRuntime().places;
    // With a distance, the sites are already ordered from the searched place.
    const site = sortByDistance(
      item.sites,
      item.distanceKm === null ? currentPosition : null,
    ).at(0);
    const openItem = (): void => {
      onOpen?.();
      const viewpoint = item.viewpoint && {
        id: OBSERVER_SITE_ID,
        ...item.viewpoint,
      };
      navigation.navigate('Phenomenon', {
        phenomenonId: item.id,
        site: site ?? viewpoint,
      });
    };
    return (
      <Touchable testID="catalog-card" onPress={openItem}>
        <Card>
          <View style={styles.heading}>
            <TypeIcon type={item.type} family={item.family} />
            <View style={styles.titles}>
              <Text variant="heading">{item.name}</Text>
              <Text variant="detail" color="textMuted">
                {describeSites(item, site, formatter)}
              </Text>
              {item.rarity !== 'annual' && (
                <Text variant="captionStrong" color="link">
                  {RARITY_LABELS[item.rarity]}
                </Text>
              )}
            </View>
          </View>
          {!item.hasVaryingMonths && <SeasonStrip season={item} />}
        </Card>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
