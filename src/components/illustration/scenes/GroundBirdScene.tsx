import type { ReactNode } from 'react';
import { GlowingDisc, Group, Hills, Pines, Repeat, Scatter } from '../layers';
import { GRASS } from '../motifs';
import { createBandPath, type Placement } from '../paths';
import { Disc, Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

// A displaying black grouse, facing left.
const BODY =
  'M-42,-47 C-41,-55 -30,-57 -25,-50 C-21,-45 -19,-40 -11,-39 C2,-41 14,-38 24,-32 L28,-22 C20,-12 6,-8 -8,-9 C-26,-10 -40,-20 -40,-34 Q-40,-40 -42,-43Z';
const NECK_SHEEN =
  'M-36,-42 Q-29,-41 -25,-46 Q-21,-38 -13,-36 C-22,-32 -24,-24 -22,-16 C-33,-21 -39,-31 -36,-42Z';
const BEAK = 'M-41,-49 Q-46,-48.6 -48,-44.6 L-41,-43.4Z';
const COMB = 'M-39.6,-51 C-40,-58 -30,-59 -30.4,-50.6 Q-35,-53.6 -39.6,-51Z';
const WING =
  'M-16,-31 C-6,-38 12,-32 18,-22 Q22,-14 24,-6 L18,-9 L17,-5 L11,-9 L9,-6 C-6,-12 -20,-20 -16,-31Z';
const WING_BAR = 'M-6,-17 Q5,-18 11,-28 L13.4,-25 Q8,-15 -2,-14Z';
const WING_FEATHERS = 'M4,-14 L10,-9 M9,-16 L17,-9 M13,-20 L20,-12';
const LYRE_TAIL =
  'M16,-34 C20,-46 20,-58 12,-63 Q6,-65 3,-59 C0,-70 14,-75 24,-67 C38,-62 50,-50 53,-36 C62,-28 64,-12 52,-10 Q56,-16 51,-20 C44,-24 34,-20 26,-20Z';
const TAIL_FEATHER = 'M0,0 C-5,-10 -8,-28 0,-30 C8,-28 5,-10 0,0Z';
const UNDERTAIL: Placement[] = [
  [23, -27, 1.1, 6],
  [23, -27, 1.08, 26],
  [23, -27, 1.02, 46],
  [23, -27, 0.94, 66],
  [23, -27, 0.82, 86],
];
const UNDERTAIL_LINES =
  'M25,-34 L31,-54 M28,-33 L40,-50 M30,-31 L45,-42 M31,-29 L45,-33';
const LEGS =
  'M-10,-10 L-12,-1 L-19,0 M-12,-1 L-8,0 M1,-10 L3,-1 L-3,0 M3,-1 L7,0';

function Grouse({ at }: { at: Placement }): ReactNode {
  return (
    <Group at={at}>
      <Stroke d={LEGS} width={2.2} color="#443838" />
      <Shape d={LYRE_TAIL} color="#141828" />
      <Repeat motif={TAIL_FEATHER} at={UNDERTAIL} color="#FFFCF4" />
      <Stroke d={UNDERTAIL_LINES} width={0.6} color="#C4C0CC" />
      <Shape d={BEAK} color="#443838" />
      <Shape d={BODY} color="#141828" />
      <Gradient d={NECK_SHEEN} colors={['#3C64B0', '#1C2850']} />
      <Shape d={WING} color="#383444" />
      <Shape d={WING_BAR} color="#FFFCF4" />
      <Stroke d={WING_FEATHERS} width={0.7} color="#141828" />
      <Disc x={-15} y={-27} radius={2.2} color="#FFFCF4" />
      <Shape d={COMB} color="#EC3428" />
      <Disc x={-35.4} y={-49} radius={1.5} color="#C8B8A8" />
      <Disc x={-35.6} y={-49} radius={1} color="#08080C" />
    </Group>
  );
}

export function GroundBirdScene(): ReactNode {
  return (
    <Scene sky={['#4C5480', '#D0A4A4', '#FCDCAC', '#FCDCAC']}>
      <GlowingDisc x={292} y={56} radius={12} color="#FFF6DC" />
      <Hills profile={[66, 74, 80, 76, 70]} color="#C8A8AC" />
      <Pines
        count={34}
        area={[0, 88, 360, 3]}
        scale={[0.4, 0.9]}
        color="#A08C9C"
      />
      <Gradient
        d={createBandPath(72, 92)}
        colors={['#FCECD8', '#FCECD8']}
        opacities={[0, 0.8]}
      />
      <Hills profile={[90, 88, 91, 89]} color="#D8B47C" />
      <Grouse at={[72, 101, -0.56]} />
      <Grouse at={[314, 96, 0.3]} />
      <Hills profile={[110, 107, 104, 108]} color="#A88450" />
      <Grouse at={[178, 110, 1.3]} />
      <Scatter
        motif={GRASS}
        count={34}
        area={[0, 119, 360, 4]}
        scale={[0.45, 0.85]}
        color="#5C4430"
      />
    </Scene>
  );
}
