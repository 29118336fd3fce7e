import type { ReactNode } from 'react';
import { GlowingDisc, Group, Hills, Repeat, Scatter } from '../layers';
import { PUFF } from '../motifs';
import { Shape } from '../primitives';
import { Scene } from '../Scene';

const BAT =
  'M1.5,-6 L3.4,-10 L4,-4 Q9,-4 14,-13 Q28,-12 38,0 Q30,-4 26,4 Q19,-1 15,7 Q8,3 4,9 L0,13 L-4,9 Q-8,3 -15,7 Q-19,-1 -26,4 Q-30,-4 -38,0 Q-28,-12 -14,-13 Q-9,-4 -4,-4 L-3.4,-10 L-1.5,-6Z';
const CAVE = 'M0,56 Q40,54 66,68 L76,80 L60,78 Q40,82 42,100 L70,112 H0Z';

export function BatScene(): ReactNode {
  return (
    <Scene sky={['#221C4A', '#5E3C78', '#D8707A', '#FBB070']}>
      <GlowingDisc x={226} y={44} radius={27} color="#FFE8C0" />
      <Group at={[60, 90, 1, -8]}>
        <Scatter
          motif={BAT}
          count={44}
          area={[0, -9, 140, 18]}
          scale={[0.06, 0.13]}
          degrees={[-20, 50]}
          color="#241634"
        />
        <Scatter
          motif={BAT}
          count={16}
          area={[140, 4, 170, 24]}
          scale={[0.1, 0.2]}
          degrees={[-10, 40]}
          color="#241634"
        />
      </Group>
      <Repeat
        motif={BAT}
        at={[
          [226, 44, 0.85, -12],
          [140, 28, 0.45, 14],
          [308, 18, 0.4, -20],
        ]}
        color="#1A1028"
      />
      <Hills profile={[96, 100, 104, 94, 100]} color="#63385E" />
      <Shape d={CAVE} color="#1A1028" />
      <Scatter
        motif={PUFF}
        count={26}
        area={[0, 114, 360, 8]}
        scale={[9, 15]}
        color="#1A1028"
      />
    </Scene>
  );
}
