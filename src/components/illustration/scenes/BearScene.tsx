import type { ReactNode } from 'react';
import { Group, Hills, Mountains, Pines, Scatter, Water } from '../layers';
import { DOT, GRASS } from '../motifs';
import { repeatMotif } from '../paths';
import { Glow, Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const BEAR =
  'M-66,-37 L-65,-41 L-56,-45 Q-54,-51 -47,-53 C-49,-60 -40,-61 -40,-54 Q-33,-55 -28,-58 C-20,-66 -10,-65 -2,-60 C8,-57 18,-61 28,-60 C44,-58 50,-46 49,-33 Q48,-22 54,-14 L55,0 L41,0 Q40,-4 45,-5 L43,-11 Q32,-16 27,-24 C16,-19 4,-19 -8,-22 L-10,-19 L-12,-22 Q-17,-12 -21,-5 L-22,0 L-38,0 Q-39,-5 -33,-6 Q-31,-16 -30,-28 L-34,-26 L-35,-29 Q-44,-28 -51,-32 L-62,-33Z';
const FAR_LEGS =
  'M-16,-28 L0,-26 Q-1,-14 3,-6 L2,0 L-12,0 Q-13,-4 -8,-5Z M18,-26 L38,-24 Q32,-14 28,-8 L28,0 L11,0 Q10,-4 17,-5 Q15,-16 18,-26Z';
const MUZZLE = 'M-66,-37 L-65,-41 L-57,-44.4 Q-52,-39 -54,-32.4 L-62,-33Z';
const FACE = repeatMotif(DOT, [
  [-52, -45, 1.1],
  [-64.6, -39.4, 2],
  [-43.8, -55.4, 1.6],
]);
const FUR_SHADOWS =
  'M-38,-51 Q-31,-40 -40,-29 L-35,-29 Q-27,-40 -38,-51Z M-9,-46 Q-6,-34 -12,-22 L-8,-22 Q-3,-34 -9,-46Z M25,-46 Q20,-34 24,-23 L28,-23 Q23,-34 25,-46Z';
const CUB =
  'M-25,-17 L-24,-20 L-20,-22 Q-19,-25 -17,-26 C-19,-31 -13,-32 -12,-27 C-10,-31 -5,-29 -8,-24 Q-2,-26 4,-24 C14,-26 20,-20 19,-11 L21,0 L13,0 L14,-3 L10,-8 L9,0 L2,0 L4,-3 L3,-8 L-3,-8 L-6,0 L-14,0 L-11,-3 L-11,-13 Q-18,-13 -25,-17Z';
const CUB_FACE = repeatMotif(DOT, [
  [-17.6, -21, 0.8],
  [-24.2, -18.6, 1.2],
]);

export function BearScene(): ReactNode {
  return (
    <Scene sky={['#2C5064', '#80A8AC', '#F4E0B0', '#F4E0B0']}>
      <Glow x={190} y={56} radius={100} color="#FFF4CC" />
      <Mountains
        at={[
          [44, 38, 1.15],
          [312, 32, 1.2],
        ]}
        color="#809CA8"
        snowColor="#FCF6E8"
      />
      <Pines
        count={44}
        area={[0, 90, 360, 4]}
        scale={[0.5, 1.1]}
        color="#5C8478"
      />
      <Hills profile={[84, 87, 86, 84]} color="#5C8478" />
      <Water top={91} colors={['#B4D4C8', '#3C7C88']} />
      <Hills profile={[116, 108, 107, 108, 114]} color="#74783C" />
      <Group at={[290, 111, 1]}>
        <Shape d={CUB} color="#64402A" />
        <Shape d={CUB_FACE} color="#180E0C" />
      </Group>
      <Group at={[188, 110, 1.22]}>
        <Shape d={FAR_LEGS} color="#2C1A14" />
        <Gradient d={BEAR} colors={['#8C5A30', '#5C3822', '#3C2418']} />
        <Shape d={FUR_SHADOWS} color="#3C2418" opacity={0.6} />
        <Shape d={MUZZLE} color="#A87C50" />
        <Shape d={FACE} color="#180E0C" />
      </Group>
      <Scatter
        motif={GRASS}
        count={32}
        area={[0, 119, 360, 4]}
        scale={[0.5, 0.9]}
        color="#343E24"
      />
      <Pines
        count={3}
        area={[0, 116, 54, 4]}
        scale={[1.6, 2.6]}
        color="#203830"
      />
    </Scene>
  );
}
