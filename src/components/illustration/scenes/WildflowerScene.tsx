import type { ReactNode } from 'react';
import { Hills, Mountains, Repeat, Scatter } from '../layers';
import { CLOUD, DOT, FLOWER, GRASS } from '../motifs';
import { type Placement, repeatMotif, repeatRadially } from '../paths';
import { Stroke } from '../primitives';
import { Scene } from '../Scene';

const POPPIES: Placement[] = [
  [28, 92, 1.9],
  [112, 100, 1.6, 20],
  [212, 94, 2, 40],
  [286, 78, 2.7, 10],
  [340, 94, 2, 30],
];
const DAISIES: Placement[] = [
  [68, 102, 1.4],
  [164, 104, 1.3],
  [248, 100, 1.6],
  [318, 104, 1.2],
];
const DAISY = repeatRadially('M0,0 C-2.6,-7 2.6,-7 0,0Z', 10);

export function WildflowerScene(): ReactNode {
  return (
    <Scene sky={['#2C66A4', '#86BCDC', '#F6F0D0', '#F6F0D0']}>
      <Repeat
        motif={CLOUD}
        at={[
          [240, 26, 1],
          [96, 22, -0.6],
        ]}
        color="#FFFFFF"
        opacity={0.9}
      />
      <Mountains
        at={[
          [310, 40, 0.8],
          [160, 32, 1],
        ]}
        color="#7F9CB8"
      />
      <Hills profile={[54, 66, 70, 58]} color="#9478C4" />
      <Hills profile={[80, 68, 78, 74]} color="#F4C542" />
      <Scatter
        motif={DOT}
        count={90}
        area={[0, 78, 360, 14]}
        scale={[0.6, 1.3]}
        color="#EE8434"
      />
      <Hills profile={[88, 94, 86, 92]} color="#4A8244" />
      <Scatter
        motif={FLOWER}
        count={44}
        area={[0, 94, 360, 24]}
        scale={[0.3, 0.6]}
        color="#D8B4F4"
      />
      <Scatter
        motif={GRASS}
        count={32}
        area={[0, 120, 360, 3]}
        scale={[0.7, 1.3]}
        color="#2A5A32"
      />
      <Stroke
        d={repeatMotif('M0,0 Q2,10 1,24', [...POPPIES, ...DAISIES])}
        width={1.4}
        color="#2A5A32"
      />
      <Repeat motif={FLOWER} at={POPPIES} color="#EE5A34" />
      <Repeat motif={DAISY} at={DAISIES} color="#FFFBF4" />
      <Repeat motif={DOT} at={POPPIES} color="#4A2020" />
      <Repeat motif={DOT} at={DAISIES} color="#F4B422" />
    </Scene>
  );
}
