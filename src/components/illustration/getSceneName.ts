import type { PhenomenonSummary } from '@earthshine/domain/catalog/catalogApi';
import type { SceneName } from './sceneRegistry';

/** The entries whose family's scene shows a different subject, such as an eagle for an owl. */
export const SCENE_OVERRIDES: { scene: SceneName; phenomenonIds: string[] }[] =
  [
    {
      scene: 'owl',
      phenomenonIds: [
        'kikinda-owl-roost',
        'sax-zim-winter-owls',
        'short-eared-owl-winter-hunts',
        'snowy-owl-winter-visits',
      ],
    },
    {
      scene: 'parrot',
      phenomenonIds: [
        'buraco-das-araras-macaws',
        'lears-macaw-dawn-flight',
        'macaw-clay-licks',
        'military-macaw-canyon',
        'tarcoles-scarlet-macaws',
        'yasuni-parrot-licks',
      ],
    },
    {
      scene: 'snake',
      phenomenonIds: [
        'adder-spring-basking',
        'narcisse-garter-snakes',
        'snake-road-migration',
      ],
    },
    { scene: 'halo', phenomenonIds: ['diamond-dust-halos', 'light-pillars'] },
    {
      scene: 'partialEclipse',
      phenomenonIds: ['annular-solar-eclipse', 'partial-solar-eclipse'],
    },
    {
      scene: 'moonbow',
      phenomenonIds: [
        'cumberland-falls-moonbow',
        'iguazu-moonbow',
        'skogafoss-moonbow',
        'victoria-falls-lunar-rainbow',
        'yosemite-moonbow',
      ],
    },
    {
      scene: 'cloud',
      phenomenonIds: ['brocken-spectre', 'emei-buddhas-light'],
    },
    {
      scene: 'twilight',
      phenomenonIds: [
        'chicago-skyline-mirage',
        'fata-morgana-messina',
        'salt-flat-mirages',
        'toyama-bay-mirage',
      ],
    },
    // An animal without a scene of its own gets a landscape without animals.
    {
      scene: 'tide',
      phenomenonIds: [
        'atlantic-horseshoe-crab-spawning',
        'cape-hillsborough-wallabies',
        'caribbean-land-crab-march',
        'christmas-iguanas',
        'christmas-island-crab-march',
        'florida-manatee-gathering',
        'grazing-dugongs',
        'japanese-horseshoe-crab-spawning',
        'kenting-land-crabs',
        'komodo-dragon-combat',
        'sea-otter-rafts',
      ],
    },
    {
      scene: 'lake',
      phenomenonIds: [
        'danube-mayfly-swarm',
        'dry-season-hippo-pools',
        'globe-skimmer-crossing',
        'green-darner-migration',
        'green-drake-mayfly-dance',
        'hexagenia-mayfly-hatch',
        'lake-malawi-fly-clouds',
        'llanos-capybara-herds',
        'myvatn-midge-columns',
        'palau-jellyfish-lake',
        'platypus-winter-foraging',
        'tisza-mayfly-bloom',
        'wolf-river-sturgeon',
      ],
    },
    {
      scene: 'trail',
      phenomenonIds: [
        'augrabies-flat-lizards',
        'boxing-hares',
        'california-ladybug-clusters',
        'caraca-maned-wolves',
        'ethiopian-wolves',
        'fan-throated-lizard-display',
        'hornstrandir-arctic-foxes',
        'kaziranga-rhinos',
        'kirindy-fossa-mating',
        'labords-chameleon-season',
        'santander-leafcutter-flight',
        'stag-beetle-flights',
        'tarantula-mating-walk',
        'wild-dog-denning',
        'yellowstone-winter-wolves',
      ],
    },
  ];

export function getSceneName({ id, family }: PhenomenonSummary): SceneName {
  return (
    SCENE_OVERRIDES.find(({ phenomenonIds }) => phenomenonIds.includes(id))
      ?.scene ?? family
  );
}
