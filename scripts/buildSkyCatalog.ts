// Usage: npm run build-sky-catalog
// Reduces the data of d3-celestial to the catalog that Sky view bundles.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { toDegrees } from '@earthshine/domain/geo/angles';
import type {
  EquatorialPoint,
  SkyCatalog,
} from '@earthshine/domain/sky/skyCatalog';
import { geoDistance, geoEquirectangular, geoPath } from 'd3-geo';

const MAX_MAGNITUDE = 5.5;
const MAX_NAMED_MAGNITUDE = 3.4;
const MIN_VERTEX_SPACING_DEG = 1;
const MIN_DETOUR_DEG = 0.03;
const MIN_RING_VERTEX_COUNT = 8;
const TILE_SIZE_DEG = 20;
const IAU_SPELLINGS: Partial<Record<string, string>> = {
  Shedar: 'Schedar',
  'Corona Austrina': 'Corona Australis',
};
const OUTPUT_URL = new URL(
  '../domain/src/sky/skyCatalog.min.json',
  import.meta.url,
);

interface Feature<Properties, Coordinates> {
  id: string | number;
  properties: Properties;
  geometry: { coordinates: Coordinates };
}

const require = createRequire(import.meta.url);

function readFeatures<Properties, Coordinates>(
  fileName: string,
): Feature<Properties, Coordinates>[] {
  return require(`d3-celestial/data/${fileName}`).features;
}

function roundPoint(
  [raDeg, decDeg]: EquatorialPoint,
  decimalPlaces: number,
): EquatorialPoint {
  return [
    Number(raDeg.toFixed(decimalPlaces)),
    Number(decDeg.toFixed(decimalPlaces)),
  ];
}

/** The source separates some words with U+2005. */
function normalizeName(name: string): string {
  return IAU_SPELLINGS[name] ?? name.replace(/\s/g, ' ');
}

function buildStars(): SkyCatalog['stars'] {
  const namesById: Record<
    string,
    { name: string } | undefined
  > = require('d3-celestial/data/starnames.json');
  const usedNames = new Set<string>();
  return readFeatures<{ mag: number; bv: string }, EquatorialPoint>(
    'stars.6.json',
  )
    .filter(({ properties }) => properties.mag <= MAX_MAGNITUDE)
    .sort((first, second) => first.properties.mag - second.properties.mag)
    .map(({ id, properties: { mag, bv }, geometry }) => {
      const point = roundPoint(geometry.coordinates, 3);
      const name = namesById[id]?.name;
      // Where two stars share a name, the brighter one keeps it.
      if (!name || mag > MAX_NAMED_MAGNITUDE || usedNames.has(name)) {
        return [...point, mag, Number(bv)];
      }
      usedNames.add(name);
      return [...point, mag, Number(bv), normalizeName(name)];
    });
}

function buildConstellations(): SkyCatalog['constellations'] {
  // Both files list the constellations in the same order.
  const figures = readFeatures<unknown, EquatorialPoint[][]>(
    'constellations.lines.json',
  );
  return readFeatures<{ name: string; en: string }, EquatorialPoint>(
    'constellations.json',
  ).map(({ properties, geometry }, index) => ({
    name: normalizeName(properties.name),
    englishName: normalizeName(properties.en),
    labelPoint: geometry.coordinates,
    lines: figures[index].geometry.coordinates.map((line) =>
      line.map((point) => roundPoint(point, 3)),
    ),
  }));
}

function simplifyRing(ring: EquatorialPoint[]): EquatorialPoint[] {
  const vertices = [ring[0]];
  for (const point of ring) {
    const spacingDeg = toDegrees(geoDistance(point, vertices.at(-1)!));
    if (spacingDeg >= MIN_VERTEX_SPACING_DEG) {
      vertices.push(point);
    }
  }
  return [...vertices, ring[0]];
}

/** Omits each vertex that lengthens the ring by less than `MIN_DETOUR_DEG`. */
function omitCollinearVertices(ring: EquatorialPoint[]): EquatorialPoint[] {
  const vertices = [ring[0]];
  for (let index = 1; index < ring.length - 1; index += 1) {
    const [previous, point, next] = [
      vertices.at(-1)!,
      ring[index],
      ring[index + 1],
    ];
    const detourRad =
      geoDistance(previous, point) +
      geoDistance(point, next) -
      geoDistance(previous, next);
    if (toDegrees(detourRad) >= MIN_DETOUR_DEG) {
      vertices.push(point);
    }
  }
  return [...vertices, ring[0]];
}

function clipToTile(
  rings: EquatorialPoint[][],
  [minRaDeg, minDecDeg]: EquatorialPoint,
): EquatorialPoint[][] {
  // With these settings, x is the right ascension and y the negated declination.
  const projection = geoEquirectangular()
    .scale(toDegrees(1))
    .translate([0, 0])
    .precision(0)
    .clipExtent([
      [minRaDeg, -minDecDeg - TILE_SIZE_DEG],
      [minRaDeg + TILE_SIZE_DEG, -minDecDeg],
    ]);
  const clippedRings: EquatorialPoint[][] = [];
  geoPath(projection, {
    moveTo: (x, y) => clippedRings.push([roundPoint([x, -y], 1)]),
    lineTo: (x, y) => clippedRings.at(-1)!.push(roundPoint([x, -y], 1)),
    beginPath: () => {},
    closePath: () => {},
    arc: () => {},
  })({ type: 'Polygon', coordinates: rings });
  return clippedRings;
}

function splitIntoTiles(rings: EquatorialPoint[][]): EquatorialPoint[][] {
  const tileRings: EquatorialPoint[][] = [];
  for (let raDeg = -180; raDeg < 180; raDeg += TILE_SIZE_DEG) {
    for (let decDeg = -90; decDeg < 90; decDeg += TILE_SIZE_DEG) {
      tileRings.push(...clipToTile(rings, [raDeg, decDeg]));
    }
  }
  return tileRings;
}

function buildMilkyWay(): SkyCatalog['milkyWayLevels'] {
  return readFeatures<unknown, EquatorialPoint[][][]>('mw.json').map(
    ({ geometry }) =>
      splitIntoTiles(
        geometry.coordinates[0]
          .map(simplifyRing)
          .filter((ring) => ring.length >= MIN_RING_VERTEX_COUNT)
          .map(omitCollinearVertices),
      ),
  );
}

const catalog: SkyCatalog = {
  license: readFileSync(require.resolve('d3-celestial/LICENSE'), 'utf8'),
  stars: buildStars(),
  constellations: buildConstellations(),
  milkyWayLevels: buildMilkyWay(),
};
const json = JSON.stringify(catalog);
writeFileSync(OUTPUT_URL, `${json}\n`);
console.log(
  `Wrote ${catalog.stars.length} stars in ${Buffer.byteLength(json)} bytes`,
);
