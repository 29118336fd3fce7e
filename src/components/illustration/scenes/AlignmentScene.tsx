import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Repeat } from '../layers';
import { repeatRadially } from '../paths';
import { Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const SUN_RAYS = repeatRadially('M0,0 L-22,-300 L22,-300Z', 20);
const MESAS =
  'M0,120 V88 L20,84 L24,72 H50 L55,85 L90,93 H290 L312,86 L315,76 H340 L344,86 L360,90 V120Z';
const ARCH =
  'M104,112 L124,88 L130,58 L142,46 C152,22 186,14 216,17 L246,24 C266,32 270,50 274,66 L282,74 L286,94 L308,112 H232 L242,88 C248,56 230,36 204,36 C176,36 162,60 168,88 L176,112Z';
const ARCH_HIGHLIGHT =
  'M232,112 L242,88 C248,56 230,36 204,36 C176,36 162,60 168,88 L176,112 H167 L161,88 C156,54 174,31 204,31 C234,31 254,54 248,90 L242,112Z';
const ROCK_STRATA =
  'M133,66 L152,63 M129,84 L150,81 M136,92 L154,91 M257,62 L268,64 M257,82 L278,84';

export function AlignmentScene(): ReactNode {
  return (
    <Scene sky={['#4A2A5E', '#B9505A', '#F59A4E', '#FFD488']}>
      <Repeat
        motif={SUN_RAYS}
        at={[[204, 70, 1]]}
        color="#FFE2A0"
        opacity={0.1}
      />
      <GlowingDisc x={204} y={70} radius={15} color="#FFF4CC" />
      <Shape d={MESAS} color="#D0704E" />
      <Shape d={ARCH} color="#7A3030" />
      <Shape d={ARCH_HIGHLIGHT} color="#C85C38" />
      <Stroke d={ROCK_STRATA} width={1.2} color="#5C2228" />
      <Hills profile={[104, 108, 102, 106, 102]} color="#3E1A24" />
    </Scene>
  );
}
