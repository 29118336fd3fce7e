import fc from 'fast-check';
import { SiteClusters } from '../../../src/screens/Explore/SiteClusters';
import { getEnclosingRegion } from '../../../src/utils/mapRegion';
import { checkProperty } from '../../support/checkProperty';

const latitude = fc.integer({ min: -900, max: 900 }).map((value) => value / 10);
const longitude = fc
  .integer({ min: -1800, max: 1800 })
  .map((value) => value / 10);

/** One site every 3°, from pole to pole. */
const gridSites = Array.from({ length: 61 * 120 }, (_, index) => [
  `site-${index}`,
  'Site',
  3 * Math.floor(index / 120) - 90,
  3 * (index % 120) - 180,
]);
const gridClusters = new SiteClusters({
  items: [{ id: 'grid', sites: gridSites }],
});

it('gives at most 150 markers for any region and map width', () => {
  const region = fc.record({
    lat: latitude,
    lon: longitude,
    latSpanDeg: fc.integer({ min: 1, max: 180 }),
    lonSpanDeg: fc.integer({ min: 1, max: 360 }),
  });

  checkProperty(
    fc.property(
      region,
      fc.integer({ min: 320, max: 1400 }),
      (visibleRegion, mapWidth) => {
        expect(
          gridClusters.listClusters(visibleRegion, mapWidth).length,
        ).toBeLessThanOrEqual(150);
      },
    ),
  );
});

it('merges markers to stay under the limit, and drops no site', () => {
  const clusters = gridClusters.listClusters(
    { lat: 0, lon: 0, latSpanDeg: 180, lonSpanDeg: 360 },
    1400,
  );

  expect(clusters.reduce((sum, { siteCount }) => sum + siteCount, 0)).toBe(
    gridSites.length,
  );
});

it('lists sites at the same point instead of zooming in on them', () => {
  const sites = [
    ['first', 'First', 10, 10],
    ['second', 'Second', 10, 10],
  ];

  const [cluster] = new SiteClusters({
    items: [{ id: 'pair', sites }],
  }).listClusters(
    { lat: 10, lon: 10, latSpanDeg: 0.001, lonSpanDeg: 0.001 },
    390,
  );

  expect(cluster.getExpansionZoom()).toBeNull();
  expect(cluster.listSites()).toHaveLength(2);
});

it('encloses points on both sides of the date line in a narrow region', () => {
  const region = getEnclosingRegion(
    [
      { lat: -17, lon: 177 },
      { lat: -18, lon: -175 },
    ],
    2,
  );

  expect(region.lon).toBe(-179);
  expect(region.lonSpanDeg).toBeLessThan(15);
});

it('never extends a region past the top or bottom of the map', () => {
  checkProperty(
    fc.property(
      fc.array(fc.record({ lat: latitude, lon: longitude })),
      (points) => {
        const { lat, latSpanDeg } = getEnclosingRegion(points, 2);

        expect(Math.abs(lat) + latSpanDeg / 2).toBeLessThan(85.001);
      },
    ),
  );
});
