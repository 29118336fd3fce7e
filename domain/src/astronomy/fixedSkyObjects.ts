export interface FixedSkyObject {
  id: string;
  name: string;
  kind: 'deepSky' | 'star' | 'radiant';
  /** J2000, like `decDeg`. A radiant's position is the one at the shower's peak. */
  raDeg: number;
  decDeg: number;
}

type Row = [id: string, name: string, raDeg: number, decDeg: number];

const DEEP_SKY_ROWS: Row[] = [
  ['milky-way-core', 'Milky Way core', 266.417, -29.008],
  ['cygnus-star-cloud', 'Cygnus Star Cloud', 299.0, 35.0],
  ['carina-nebula', 'Carina Nebula', 161.285, -59.868],
  ['andromeda-galaxy', 'Andromeda Galaxy', 10.685, 41.269],
  ['triangulum-galaxy', 'Triangulum Galaxy', 23.462, 30.66],
  ['large-magellanic-cloud', 'Large Magellanic Cloud', 80.894, -69.756],
  ['small-magellanic-cloud', 'Small Magellanic Cloud', 13.187, -72.829],
  ['pleiades', 'Pleiades', 56.75, 24.117],
  ['hyades', 'Hyades', 66.725, 15.867],
  ['beehive-cluster', 'Beehive Cluster', 130.1, 19.667],
  ['double-cluster', 'Double Cluster', 35.15, 57.135],
  ['coma-star-cluster', 'Coma Star Cluster', 186.275, 26.1],
  ['orion-nebula', 'Orion Nebula', 83.822, -5.391],
  ['omega-centauri', 'Omega Centauri', 201.697, -47.48],
  ['47-tucanae', '47 Tucanae', 6.024, -72.081],
  ['hercules-cluster', 'Hercules Cluster', 250.423, 36.461],
  ['lagoon-nebula', 'Lagoon Nebula', 270.904, -24.387],
  ['ptolemy-cluster', 'Ptolemy Cluster', 268.463, -34.793],
  ['coalsack', 'Coalsack', 192.5, -62.5],
  ['southern-pleiades', 'Southern Pleiades', 160.742, -64.4],
  ['scutum-star-cloud', 'Scutum Star Cloud', 280.5, -7.0],
  ['alpha-persei-cluster', 'Alpha Persei Cluster', 51.675, 48.8],
  ['southern-cross', 'Southern Cross', 187.5, -59.7],
];

const STAR_ROWS: Row[] = [
  ['aldebaran', 'Aldebaran', 68.98, 16.509],
  ['antares', 'Antares', 247.352, -26.432],
  ['canopus', 'Canopus', 95.988, -52.696],
  ['regulus', 'Regulus', 152.093, 11.967],
  ['spica', 'Spica', 201.298, -11.161],
];

const RADIANT_ROWS: Row[] = [
  ['quadrantid-radiant', 'Quadrantid radiant', 230, 49],
  ['alpha-centaurid-radiant', 'Alpha Centaurid radiant', 210, -59],
  ['gamma-normid-radiant', 'Gamma Normid radiant', 239, -50],
  ['lyrid-radiant', 'Lyrid radiant', 271, 34],
  ['eta-aquariid-radiant', 'Eta Aquariid radiant', 338, -1],
  ['eta-lyrid-radiant', 'Eta Lyrid radiant', 291, 43],
  ['arietid-radiant', 'Arietid radiant', 44, 24],
  ['july-pegasid-radiant', 'July Pegasid radiant', 347, 11],
  ['delta-aquariid-radiant', 'Delta Aquariid radiant', 340, -16],
  ['alpha-capricornid-radiant', 'Alpha Capricornid radiant', 307, -10],
  ['perseid-radiant', 'Perseid radiant', 48, 58],
  ['kappa-cygnid-radiant', 'Kappa Cygnid radiant', 286, 59],
  ['aurigid-radiant', 'Aurigid radiant', 91, 39],
  ['epsilon-perseid-radiant', 'Epsilon Perseid radiant', 47, 40],
  ['draconid-radiant', 'Draconid radiant', 262, 54],
  ['orionid-radiant', 'Orionid radiant', 95, 16],
  ['southern-taurid-radiant', 'Southern Taurid radiant', 52, 15],
  ['northern-taurid-radiant', 'Northern Taurid radiant', 58, 22],
  ['leonid-radiant', 'Leonid radiant', 152, 22],
  ['puppid-velid-radiant', 'Puppid-Velid radiant', 123, -45],
  ['sigma-hydrid-radiant', 'Sigma Hydrid radiant', 125, 2],
  ['monocerotid-radiant', 'Monocerotid radiant', 100, 8],
  ['geminid-radiant', 'Geminid radiant', 112, 33],
  [
    'december-leonis-minorid-radiant',
    'December Leonis Minorid radiant',
    161,
    30,
  ],
  ['ursid-radiant', 'Ursid radiant', 217, 76],
];

function parseRows(
  rows: Row[],
  kind: FixedSkyObject['kind'],
): FixedSkyObject[] {
  return rows.map(([id, name, raDeg, decDeg]) => ({
    id,
    name,
    kind,
    raDeg,
    decDeg,
  }));
}

/** The objects outside the solar system that catalog entries refer to. */
export const FIXED_SKY_OBJECTS: FixedSkyObject[] = [
  ...parseRows(DEEP_SKY_ROWS, 'deepSky'),
  ...parseRows(STAR_ROWS, 'star'),
  ...parseRows(RADIANT_ROWS, 'radiant'),
];
