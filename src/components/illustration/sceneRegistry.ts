import type { ResponseFamily } from '@earthshine/domain/catalog/catalogApi';
import type { ComponentType } from 'react';
import { AlignmentScene } from './scenes/AlignmentScene';
import { AmphibianScene } from './scenes/AmphibianScene';
import { AuroraScene } from './scenes/AuroraScene';
import { AutumnColorScene } from './scenes/AutumnColorScene';
import { BatScene } from './scenes/BatScene';
import { BearScene } from './scenes/BearScene';
import { BigCatScene } from './scenes/BigCatScene';
import { BioluminescenceScene } from './scenes/BioluminescenceScene';
import { BirdScene } from './scenes/BirdScene';
import { BlossomScene } from './scenes/BlossomScene';
import { CicadaScene } from './scenes/CicadaScene';
import { CloudScene } from './scenes/CloudScene';
import { CraneScene } from './scenes/CraneScene';
import { DeepSkyScene } from './scenes/DeepSkyScene';
import { DolphinScene } from './scenes/DolphinScene';
import { DuneScene } from './scenes/DuneScene';
import { EarthshineScene } from './scenes/EarthshineScene';
import { EclipseScene } from './scenes/EclipseScene';
import { ElasmobranchScene } from './scenes/ElasmobranchScene';
import { ElephantScene } from './scenes/ElephantScene';
import { FireflyScene } from './scenes/FireflyScene';
import { FishScene } from './scenes/FishScene';
import { FlamingoScene } from './scenes/FlamingoScene';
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
import { PenguinScene } from './scenes/PenguinScene';
import { PerchingBirdScene } from './scenes/PerchingBirdScene';
import { PlainsHerdScene } from './scenes/PlainsHerdScene';
import { PlanetScene } from './scenes/PlanetScene';
import { PrimateScene } from './scenes/PrimateScene';
import { RaptorScene } from './scenes/RaptorScene';
import { ReptileScene } from './scenes/ReptileScene';
import { SeabirdScene } from './scenes/SeabirdScene';
import { SeaIceScene } from './scenes/SeaIceScene';
import { SealScene } from './scenes/SealScene';
import { ShorebirdScene } from './scenes/ShorebirdScene';
import { SpawningScene } from './scenes/SpawningScene';
import { StormScene } from './scenes/StormScene';
import { TideScene } from './scenes/TideScene';
import { TrailScene } from './scenes/TrailScene';
import { TurtleScene } from './scenes/TurtleScene';
import { WadingBirdScene } from './scenes/WadingBirdScene';
import { WaterfallScene } from './scenes/WaterfallScene';
import { WaterfowlScene } from './scenes/WaterfowlScene';
import { WaveScene } from './scenes/WaveScene';
import { WildflowerScene } from './scenes/WildflowerScene';

export type SceneName =
  ResponseFamily | 'earthshine' | 'lookout' | 'journal' | 'trail';

export const SCENES: Record<SceneName, ComponentType> = {
  alignment: AlignmentScene,
  amphibian: AmphibianScene,
  aurora: AuroraScene,
  autumnColor: AutumnColorScene,
  bat: BatScene,
  bear: BearScene,
  bigCat: BigCatScene,
  bioluminescence: BioluminescenceScene,
  bird: BirdScene,
  blossom: BlossomScene,
  cicada: CicadaScene,
  cloud: CloudScene,
  crane: CraneScene,
  deepSky: DeepSkyScene,
  dolphin: DolphinScene,
  dune: DuneScene,
  earthshine: EarthshineScene,
  eclipse: EclipseScene,
  elasmobranch: ElasmobranchScene,
  elephant: ElephantScene,
  firefly: FireflyScene,
  fish: FishScene,
  flamingo: FlamingoScene,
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
  penguin: PenguinScene,
  perchingBird: PerchingBirdScene,
  plainsHerd: PlainsHerdScene,
  planet: PlanetScene,
  primate: PrimateScene,
  raptor: RaptorScene,
  reptile: ReptileScene,
  seabird: SeabirdScene,
  seaIce: SeaIceScene,
  seal: SealScene,
  shorebird: ShorebirdScene,
  spawning: SpawningScene,
  storm: StormScene,
  tide: TideScene,
  trail: TrailScene,
  turtle: TurtleScene,
  unknown: TrailScene,
  wadingBird: WadingBirdScene,
  waterfall: WaterfallScene,
  waterfowl: WaterfowlScene,
  wave: WaveScene,
  wildflower: WildflowerScene,
};
