import type { ReactNode } from 'react';
import {
  GlowingDisc,
  Hills,
  Reflection,
  Repeat,
  Scatter,
  Water,
} from '../layers';
import { DISTANT_BIRD, REED } from '../motifs';
import { Scene } from '../Scene';

const CRANE =
  'M32,-2 L25,-4 Q22,-5.5 19,-3.5 Q12,-2 6,-3 C7,-10 4,-16 -2,-21 L-17,-30 L-14,-25 L-18,-25.5 L-13,-21 L-16,-20.5 C-9,-15 -9,-8 -9,-2 L-20,1 L-15,3 L-32,5 L-32,6 L-12,5 L-6,5 C-7,10 -9,14 -13,19 C-4,16 3,11 5,3 Q12,0 22,-1Z';

export function BirdScene(): ReactNode {
  return (
    <Scene sky={['#46386E', '#C46C78', '#FBB878', '#FBB878']}>
      <GlowingDisc x={222} y={56} radius={28} color="#FFE8B0" />
      <Repeat
        motif={CRANE}
        at={[
          [228, 48, 1, -8],
          [160, 36, 0.66, -6],
          [112, 54, 0.5, -4],
          [296, 28, 0.5, -10],
        ]}
        color="#2E1E38"
      />
      <Scatter
        motif={DISTANT_BIRD}
        count={18}
        area={[20, 62, 170, 16]}
        scale={[0.25, 0.5]}
        degrees={[-20, 20]}
        color="#5E3654"
      />
      <Hills profile={[84, 90, 88, 91, 82]} color="#A05C6C" />
      <Water top={92} colors={['#F2A878', '#6A4470']} />
      <Reflection at={[222, 93, 1]} color="#FFE8B0" />
      <Scatter
        motif={REED}
        count={9}
        area={[0, 120, 84, 6]}
        scale={[0.7, 1.15]}
        degrees={[-6, 10]}
        color="#2E1E38"
      />
      <Scatter
        motif={REED}
        count={7}
        area={[296, 120, 64, 6]}
        scale={[0.7, 1.3]}
        degrees={[-10, 6]}
        color="#2E1E38"
      />
    </Scene>
  );
}
