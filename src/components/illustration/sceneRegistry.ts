import type { Family } from '@earthshine/domain/catalog/families';
import type { ComponentType } from 'react';
import { AlignmentScene } from './scenes/AlignmentScene';
import { AmphibianScene } from './scenes/AmphibianScene';
import { AuroraScene } from './scenes/AuroraScene';
import { AutumnColorScene } from './scenes/AutumnColorScene';
import { BatScene } from './scenes/BatScene';
import { BioluminescenceScene } from './scenes/BioluminescenceScene';
import { BirdScene } from './scenes/BirdScene';
import { BlossomScene } from './scenes/BlossomScene';
import { CloudScene } from './scenes/CloudScene';
import { DeepSkyScene } from './scenes/DeepSkyScene';
import { DuneScene } from './scenes/DuneScene';
import { EarthshineScene } from './scenes/EarthshineScene';
import { EclipseScene } from './scenes/EclipseScene';
import { FireflyScene } from './scenes/FireflyScene';
import { FishScene } from './scenes/FishScene';
import { GeothermalScene } from './scenes/GeothermalScene';
import { GlacierScene } from './scenes/GlacierScene';
import { IceScene } from './scenes/IceScene';
import { InsectScene } from './scenes/InsectScene';
import { JournalScene } from './scenes/JournalScene';
import { LakeScene } from './scenes/LakeScene';
import { LavaScene } from './scenes/LavaScene';
import { LookoutScene } from './scenes/LookoutScene';
import { MammalScene } from './scenes/MammalScene';
import { MarineMammalScene } from './scenes/MarineMammalScene';
import { MeteorShowerScene } from './scenes/MeteorShowerScene';
import { MoonScene } from './scenes/MoonScene';
import { OpticsScene } from './scenes/OpticsScene';
import { PlanetScene } from './scenes/PlanetScene';
import { ReptileScene } from './scenes/ReptileScene';
import { SeabirdScene } from './scenes/SeabirdScene';
import { SeaIceScene } from './scenes/SeaIceScene';
import { SpawningScene } from './scenes/SpawningScene';
import { StormScene } from './scenes/StormScene';
import { TideScene } from './scenes/TideScene';
import { TrailScene } from './scenes/TrailScene';
import { WaterfallScene } from './scenes/WaterfallScene';
import { WaveScene } from './scenes/WaveScene';
import { WildflowerScene } from './scenes/WildflowerScene';

export type SceneName = Family | 'earthshine' | 'lookout' | 'journal' | 'trail';

export const SCENES: Record<SceneName, ComponentType> = {
  alignment: AlignmentScene,
  amphibian: AmphibianScene,
  aurora: AuroraScene,
  autumnColor: AutumnColorScene,
  bat: BatScene,
  bear: MammalScene,
  bigCat: MammalScene,
  bioluminescence: BioluminescenceScene,
  bird: BirdScene,
  blossom: BlossomScene,
  cicada: InsectScene,
  cloud: CloudScene,
  crane: BirdScene,
  deepSky: DeepSkyScene,
  dolphin: MarineMammalScene,
  dune: DuneScene,
  earthshine: EarthshineScene,
  eclipse: EclipseScene,
  elasmobranch: FishScene,
  elephant: MammalScene,
  firefly: FireflyScene,
  fish: FishScene,
  flamingo: BirdScene,
  geothermal: GeothermalScene,
  glacier: GlacierScene,
  ice: IceScene,
  insect: InsectScene,
  journal: JournalScene,
  lake: LakeScene,
  lava: LavaScene,
  lookout: LookoutScene,
  mammal: MammalScene,
  marineMammal: MarineMammalScene,
  meteorShower: MeteorShowerScene,
  moon: MoonScene,
  optics: OpticsScene,
  penguin: SeabirdScene,
  perchingBird: BirdScene,
  plainsHerd: MammalScene,
  planet: PlanetScene,
  primate: MammalScene,
  raptor: BirdScene,
  reptile: ReptileScene,
  seabird: SeabirdScene,
  seaIce: SeaIceScene,
  seal: MarineMammalScene,
  shorebird: BirdScene,
  spawning: SpawningScene,
  storm: StormScene,
  tide: TideScene,
  trail: TrailScene,
  turtle: ReptileScene,
  wadingBird: BirdScene,
  waterfall: WaterfallScene,
  waterfowl: BirdScene,
  wave: WaveScene,
  wildflower: WildflowerScene,
};
