import type { SiteMap } from '@earthshine/domain/catalog/searchApi';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { sortByDistance } from '@earthshine/domain/geo/sortByDistance';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { ClusterPin, MapPin } from '../../../components/MapPin';
import { Sheet } from '../../../components/Sheet';
import { FramedMap } from '../../../components/ThemedMap';
import { ICON_BY_TYPE } from '../../../components/TypeIcon';
import { useRuntime } from '../../../runtime/RuntimeContext';
import type { MapMarker, MapRegion } from '../../../services/nativeViews';
import { getEnclosingRegion } from '../../../utils/mapRegion';
import {
  getLonSpanDeg,
  type MapSite,
  type SiteCluster,
  SiteClusters,
} from '../SiteClusters';

const MIN_INITIAL_SPAN_DEG = 2;
const CONTINENT_SPAN_DEG = 60;
/** A phone's map cannot zoom out to the whole world. */
const MAX_INITIAL_SPAN_DEG = 120;

/** Encloses `sites`. When they are too far apart, centers on the one nearest to `position`. */
function getInitialRegion(
  sites: MapSite[],
  position: Coordinates | null,
): MapRegion {
  const region = getEnclosingRegion(sites, MIN_INITIAL_SPAN_DEG);
  return region.lonSpanDeg <= MAX_INITIAL_SPAN_DEG
    ? region
    : getEnclosingRegion(
        sortByDistance(sites, position).slice(0, 1),
        CONTINENT_SPAN_DEG,
      );
}

function getMarkerAppearance(
  cluster: SiteCluster,
): Pick<MapMarker, 'label' | 'content'> {
  const { siteCount } = cluster;
  if (siteCount > 1) {
    return {
      label: `${siteCount} sites`,
      content: <ClusterPin siteCount={siteCount} />,
    };
  }
  const [{ name, phenomenon }] = cluster.listSites();
  return {
    label: `${phenomenon.name} at ${name}`,
    content: <MapPin icon={ICON_BY_TYPE[phenomenon.type]} />,
  };
}

export function ClusteredMap({ siteMap }: { siteMap: SiteMap }): ReactNode {
  const navigation = useNavigation();
  const { places } = useRuntime();
  const { width } = useWindowDimensions();
  const clusters = useMemo(() => new SiteClusters(siteMap), [siteMap]);
  const [targetRegion, setTargetRegion] = useState(() =>
    getInitialRegion(clusters.sites, places.currentPosition),
  );
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);
  const [selectedSites, setSelectedSites] = useState<MapSite[]>([]);

  const openCluster = (cluster: SiteCluster): void => {
    const zoom = cluster.getExpansionZoom();
    if (zoom === null) {
      setSelectedSites(cluster.listSites());
      return;
    }
    const lonSpanDeg = Math.min(
      getLonSpanDeg(zoom, width),
      visibleRegion.lonSpanDeg / 2,
    );
    // The map fits both spans, so a small latitude span lets the longitude span set the zoom.
    const latSpanDeg =
      (visibleRegion.latSpanDeg * lonSpanDeg) / visibleRegion.lonSpanDeg / 10;
    setTargetRegion({
      lat: cluster.lat,
      lon: cluster.lon,
      latSpanDeg,
      lonSpanDeg,
    });
  };
  const openSite = ({ phenomenon, ...site }: MapSite): void => {
    setSelectedSites([]);
    navigation.navigate('Phenomenon', { phenomenonId: phenomenon.id, site });
  };

  return (
    <>
      <FramedMap
        region={targetRegion}
        markers={clusters.listClusters(visibleRegion, width).map((cluster) => ({
          id: cluster.id,
          lat: cluster.lat,
          lon: cluster.lon,
          ...getMarkerAppearance(cluster),
          onPress: () => openCluster(cluster),
        }))}
        onRegionChange={setVisibleRegion}
      />
      {selectedSites.length > 0 && (
        <Sheet title="See it here" onClose={() => setSelectedSites([])}>
          {selectedSites.map((site) => (
            <ListRow
              key={`${site.phenomenon.id}:${site.id}`}
              icon={ICON_BY_TYPE[site.phenomenon.type]}
              title={site.phenomenon.name}
              subtitle={site.name}
              onPress={() => openSite(site)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
