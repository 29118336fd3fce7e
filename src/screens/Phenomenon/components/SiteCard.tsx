import type { SiteDetail } from '@earthshine/domain/catalog/catalogApi';
import {
  type ForecastItem,
  OBSERVER_SITE_ID,
} from '@earthshine/domain/forecast/forecastApi';
import type { Formatter } from '@earthshine/domain/format/Formatter';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MapPin } from '../../../components/MapPin';
import { Text } from '../../../components/Text';
import { ThemedMap } from '../../../components/ThemedMap';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/AppServices';
import { formatSiteLocation } from '../../../utils/forecastText/windowText';
import { getEnclosingRegion } from '../../../utils/mapRegion';
import { formatSiteRegion } from '../../../utils/outlookText';
import { locateSite } from '../relocateForecast';

const MAP_SPAN_DEG = 1.5;

interface Props {
  /** Undefined for an entry without sites, which shows the site of `item`. */
  site: SiteDetail | undefined;
  item: ForecastItem | undefined;
  formatter: Formatter;
}

export const SiteCard = observer(
  ({ item, site = item?.site, formatter }: Props): ReactNode => {
    const { system } = useServices();
    const { currentPosition } = useRuntime().places;
    if (!site) {
      return null;
    }
    const { id, name, lat, lon } = site;
    const location = currentPosition
      ? formatSiteLocation(locateSite(site, currentPosition), formatter)
      : name;
    const map = (
      <ThemedMap
        region={getEnclosingRegion([site], MAP_SPAN_DEG)}
        markers={[{ id, lat, lon, label: name, content: <MapPin /> }]}
        isInteractive={false}
        style={styles.map}
      />
    );
    return (
      <Card
        title={id === item?.site.id ? 'Best place to watch' : 'Where to watch'}
        media={map}
      >
        <Text>
          {[location, formatSiteRegion(site)].filter(Boolean).join(', ')}
        </Text>
        {id !== OBSERVER_SITE_ID && (
          <Button
            variant="secondary"
            label="Directions"
            icon="navigate-outline"
            onPress={() => system.openDirections({ lat, lon })}
          />
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  map: { height: 170 },
});
