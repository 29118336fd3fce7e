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
import { BlowholeScene } from './scenes/BlowholeScene';
import { CicadaScene } from './scenes/CicadaScene';
import { CloudScene } from './scenes/CloudScene';
import { CraneScene } from './scenes/CraneScene';
import { CrescentMoonScene } from './scenes/CrescentMoonScene';
import { DeepSkyScene } from './scenes/DeepSkyScene';
import { DolphinScene } from './scenes/DolphinScene';
import { DuneScene } from './scenes/DuneScene';
import { EarthshineScene } from './scenes/EarthshineScene';
import { EclipseScene } from './scenes/EclipseScene';
import { ElasmobranchScene } from './scenes/ElasmobranchScene';
import { ElephantScene } from './scenes/ElephantScene';
import { EternalFlameScene } from './scenes/EternalFlameScene';
import { FireflyScene } from './scenes/FireflyScene';
import { FishScene } from './scenes/FishScene';
import { FlamingoScene } from './scenes/FlamingoScene';
import { FloweringTreeScene } from './scenes/FloweringTreeScene';
import { GeothermalScene } from './scenes/GeothermalScene';
import { GlacierScene } from './scenes/GlacierScene';
import { GroundBirdScene } from './scenes/GroundBirdScene';
import { HaloScene } from './scenes/HaloScene';
import { IceScene } from './scenes/IceScene';
import { InsectScene } from './scenes/InsectScene';
import { JournalScene } from './scenes/JournalScene';
import { LakeScene } from './scenes/LakeScene';
import { LavaScene } from './scenes/LavaScene';
import { LookoutScene } from './scenes/LookoutScene';
import { LunarEclipseScene } from './scenes/LunarEclipseScene';
import { MammalScene } from './scenes/MammalScene';
import { MarineMammalScene } from './scenes/MarineMammalScene';
import { MeteorShowerScene } from './scenes/MeteorShowerScene';
import { MoonbowScene } from './scenes/MoonbowScene';
import { MoonScene } from './scenes/MoonScene';
import { MudVolcanoScene } from './scenes/MudVolcanoScene';
import { OpticsScene } from './scenes/OpticsScene';
import { OwlScene } from './scenes/OwlScene';
import { ParrotScene } from './scenes/ParrotScene';
import { PartialEclipseScene } from './scenes/PartialEclipseScene';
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
import { ShoalScene } from './scenes/ShoalScene';
import { ShorebirdScene } from './scenes/ShorebirdScene';
import { SnakeScene } from './scenes/SnakeScene';
import { SpawningScene } from './scenes/SpawningScene';
import { StormScene } from './scenes/StormScene';
import { TidalBoreScene } from './scenes/TidalBoreScene';
import { TidalCurrentScene } from './scenes/TidalCurrentScene';
import { TideScene } from './scenes/TideScene';
import { TrailScene } from './scenes/TrailScene';
import { TurtleScene } from './scenes/TurtleScene';
import { TwilightScene } from './scenes/TwilightScene';
import { WadingBirdScene } from './scenes/WadingBirdScene';
import { WaterfallScene } from './scenes/WaterfallScene';
import { WaterfowlScene } from './scenes/WaterfowlScene';
import { WaveScene } from './scenes/WaveScene';
import { WildflowerScene } from './scenes/WildflowerScene';
import { ZodiacalLightScene } from './scenes/ZodiacalLightScene';

export type SceneName =
  | ResponseFamily
  | 'earthshine'
  | 'halo'
  | 'journal'
  | 'lookout'
  | 'moonbow'
  | 'owl'
  | 'parrot'
  | 'partialEclipse'
  | 'snake'
  | 'trail';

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
  blowhole: BlowholeScene,
  cicada: CicadaScene,
  cloud: CloudScene,
  crane: CraneScene,
  crescentMoon: CrescentMoonScene,
  deepSky: DeepSkyScene,
  dolphin: DolphinScene,
  dune: DuneScene,
  earthshine: EarthshineScene,
  eclipse: EclipseScene,
  elasmobranch: ElasmobranchScene,
  elephant: ElephantScene,
  eternalFlame: EternalFlameScene,
  firefly: FireflyScene,
  fish: FishScene,
  flamingo: FlamingoScene,
  floweringTree: FloweringTreeScene,
  geothermal: GeothermalScene,
  glacier: GlacierScene,
  groundBird: GroundBirdScene,
  halo: HaloScene,
  ice: IceScene,
  insect: InsectScene,
  journal: JournalScene,
  lake: LakeScene,
  lava: LavaScene,
  lookout: LookoutScene,
  lunarEclipse: LunarEclipseScene,
  mammal: MammalScene,
  marineMammal: MarineMammalScene,
  meteorShower: MeteorShowerScene,
  moon: MoonScene,
  moonbow: MoonbowScene,
  mudVolcano: MudVolcanoScene,
  optics: OpticsScene,
  owl: OwlScene,
  parrot: ParrotScene,
  partialEclipse: PartialEclipseScene,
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
  shoal: ShoalScene,
  shorebird: ShorebirdScene,
  snake: SnakeScene,
  spawning: SpawningScene,
  storm: StormScene,
  tidalBore: TidalBoreScene,
  tidalCurrent: TidalCurrentScene,
  tide: TideScene,
  trail: TrailScene,
  turtle: TurtleScene,
  twilight: TwilightScene,
  unknown: TrailScene,
  wadingBird: WadingBirdScene,
  waterfall: WaterfallScene,
  waterfowl: WaterfowlScene,
  wave: WaveScene,
  wildflower: WildflowerScene,
  zodiacalLight: ZodiacalLightScene,
};
