import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import type { SiteMap } from '@earthshine/domain/catalog/searchApi';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import { clampValue } from '@earthshine/domain/utils/clampValue';
import Supercluster from 'supercluster';

const MAX_MARKER_COUNT = 150;
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 44;
/** Sites within about 2 km of each other never separate, and are listed instead. */
const MAX_ZOOM = 12;
/** Markers extend this fraction of the region's span from its center, a little past its edges. */
const COVERED_SPAN_FRACTION = 0.65;

export interface MapSite extends Coordinates {
  id: string;
  name: string;
  phenomenon: PhenomenonSummary;
}

/** One marker: a single site, or several that would overlap. */
export interface SiteCluster extends Coordinates {
  id: string;
  siteCount: number;
  listSites(): MapSite[];
  /** Returns the zoom level at which the sites separate, or null when they never do. */
  getExpansionZoom(): number | null;
}

/** Returns the longitude span of a map of `mapWidth` points, halfway into the level `zoom`. */
export function getLonSpanDeg(zoom: number, mapWidth: number): number {
  return (360 * mapWidth) / (TILE_SIZE * 2 ** (zoom + 0.5));
}

export class SiteClusters {
  readonly sites: MapSite[];
  private readonly index = new Supercluster<{ site: MapSite }, object>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  });

  constructor({ items }: SiteMap) {
    this.sites = items.flatMap(({ sites, ...phenomenon }) =>
      sites.map(([id, name, lat, lon]) => ({ id, name, lat, lon, phenomenon })),
    );
    this.index.load(
      this.sites.map((site) => ({
        type: 'Feature',
        properties: { site },
        geometry: { type: 'Point', coordinates: [site.lon, site.lat] },
      })),
    );
  }

  /** Returns at most `MAX_MARKER_COUNT` clusters for a map of `mapWidth` points that shows `region`. */
  listClusters(
    region: Coordinates & { latSpanDeg: number; lonSpanDeg: number },
    mapWidth: number,
  ): SiteCluster[] {
    const lonMarginDeg = COVERED_SPAN_FRACTION * region.lonSpanDeg;
    const latMarginDeg = COVERED_SPAN_FRACTION * region.latSpanDeg;
    const bounds: [number, number, number, number] = [
      region.lon - lonMarginDeg,
      region.lat - latMarginDeg,
      region.lon + lonMarginDeg,
      region.lat + latMarginDeg,
    ];
    const tileCount = (360 * mapWidth) / (TILE_SIZE * region.lonSpanDeg);
    let zoom = clampValue(Math.floor(Math.log2(tileCount)), 0, MAX_ZOOM);
    while (
      zoom > 0 &&
      this.index.getClusters(bounds, zoom).length > MAX_MARKER_COUNT
    ) {
      zoom -= 1;
    }
    return this.index
      .getClusters(bounds, zoom)
      .map(({ geometry, properties }) => {
        if ('site' in properties) {
          return createSingleCluster(properties.site);
        }
        const [lon, lat] = geometry.coordinates;
        const { cluster_id: clusterId, point_count: siteCount } = properties;
        return {
          id: `${clusterId}:${siteCount}`,
          lat,
          lon,
          siteCount,
          listSites: () =>
            this.index
              .getLeaves(clusterId, Infinity)
              .map((leaf) => leaf.properties.site),
          getExpansionZoom: () => {
            const expansionZoom = this.index.getClusterExpansionZoom(clusterId);
            return expansionZoom <= MAX_ZOOM ? expansionZoom : null;
          },
        };
      });
  }
}

function createSingleCluster(site: MapSite): SiteCluster {
  return {
    id: `${site.phenomenon.id}:${site.id}`,
    lat: site.lat,
    lon: site.lon,
    siteCount: 1,
    listSites: () => [site],
    getExpansionZoom: () => null,
  };
}
