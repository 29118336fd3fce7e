import type { ReactNode } from 'react';
import { Hills, Mountains, Repeat, Scatter } from '../layers';
import { CLOUD, DOT, FLOWER, GRASS } from '../motifs';
import { type Placement, repeatMotif, repeatRadially } from '../paths';
import { Stroke } from '../primitives';
import { Scene } from '../Scene';

const STEM = 'M0,0 Q3,24 0,70';
const POPPIES: Placement[] = [
  [30, 102, 0.55, -8],
  [96, 100, 0.62, -14],
  [218, 84, 0.9, 16],
  [178, 66, 1.3, -6],
  [296, 102, 0.6, 10],
  [342, 98, 0.5, -6],
];
const BACK_PETALS =
  'M0,0 C-12,-2 -19,-12 -19,-19 Q-12,-27 -2,-24 Q10,-28 19,-19 C19,-12 12,-2 0,0Z';
const SIDE_PETALS =
  'M0,1 C-12,0 -20,-9 -21,-18 C-12,-20 -2,-12 0,1Z M0,1 C2,-12 12,-20 21,-18 C20,-9 12,0 0,1Z';
const FRONT_PETAL =
  'M0,1.4 C-8,0 -12,-6 -12,-12 Q-6,-16 0,-14 Q6,-16 12,-12 C12,-6 8,0 0,1.4Z';
const STAMENS = repeatMotif(DOT, [
  [-4, -17, 1],
  [-1.6, -19, 1],
  [1.6, -19, 1],
  [4, -17, 1],
  [0, -15.6, 2.2],
]);
const LUPINES: Placement[] = [
  [58, 108, 0.6, -4],
  [120, 96, 0.9, -8],
  [140, 88, 1.15, -4],
  [250, 96, 1.05, 6],
  [320, 110, 0.6, 4],
];
const LUPINE_WHORL = repeatMotif(DOT, [
  [-4.4, -1, 2.5],
  [0, 0.6, 2.6],
  [4.4, -1, 2.5],
]);
const LUPINE_SPIKE = repeatMotif(LUPINE_WHORL, [
  [0, 0, 1.1],
  [0, -6.4, 1.04],
  [0, -12.4, 0.96],
  [0, -18, 0.86],
]);
const LUPINE_TIP = repeatMotif(LUPINE_WHORL, [
  [0, -23, 0.72],
  [0, -27, 0.56],
  [0, -30, 0.4],
  [0, -32, 0.24],
]);
const DAISIES: Placement[] = [
  [76, 108, 1.3],
  [158, 100, 1.9],
  [198, 102, 1.7],
  [274, 108, 1.4],
];
const DAISY = repeatRadially('M0,0 C-2.6,-7 2.6,-7 0,0Z', 10);

export function WildflowerScene(): ReactNode {
  return (
    <Scene sky={['#2C66A4', '#94C8E4', '#FCF8E0', '#FCF8E0']}>
      <Repeat
        motif={CLOUD}
        at={[
          [262, 24, 0.9],
          [104, 22, -0.6],
        ]}
        color="#FFFFFF"
        opacity={0.9}
      />
      <Mountains
        at={[
          [312, 40, 0.9],
          [56, 38, -1],
        ]}
        color="#94ACC4"
      />
      <Hills profile={[62, 72, 78, 74, 64]} color="#B098D8" />
      <Hills profile={[84, 78, 84, 76]} color="#F8D458" />
      <Scatter
        motif={DOT}
        count={110}
        area={[0, 85, 360, 14]}
        scale={[0.5, 1.2]}
        color="#EE8434"
      />
      <Hills profile={[94, 99, 93, 96]} color="#5C944C" />
      <Scatter
        motif={FLOWER}
        count={44}
        area={[0, 100, 360, 18]}
        scale={[0.3, 0.6]}
        color="#FCE488"
      />
      <Scatter
        motif={GRASS}
        count={32}
        area={[0, 120, 360, 3]}
        scale={[0.7, 1.3]}
        color="#2A5A32"
      />
      <Stroke
        d={repeatMotif(STEM, [...POPPIES, ...LUPINES, ...DAISIES])}
        width={1.5}
        color="#2A5A32"
      />
      <Repeat motif={LUPINE_SPIKE} at={LUPINES} color="#4C3CA8" />
      <Repeat motif={LUPINE_TIP} at={LUPINES} color="#7C6CD4" />
      <Repeat motif={BACK_PETALS} at={POPPIES} color="#B82C1C" />
      <Repeat motif={STAMENS} at={POPPIES} color="#3C1818" />
      <Repeat motif={SIDE_PETALS} at={POPPIES} color="#E44C24" />
      <Repeat motif={FRONT_PETAL} at={POPPIES} color="#F87430" />
      <Repeat motif={DAISY} at={DAISIES} color="#FFFBF4" />
      <Repeat motif={DOT} at={DAISIES} color="#F4B422" />
    </Scene>
  );
}
