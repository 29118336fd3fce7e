import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Repeat, Scatter } from '../layers';
import { ACACIA, GRASS } from '../motifs';
import { Scene } from '../Scene';

const WILDEBEEST =
  'M-45,-27 L-43,-35 L-39,-46 C-45,-47 -46,-53 -41,-57 Q-43,-51 -37,-50 L-34,-50 Q-28,-51 -31,-58 C-25,-55 -25,-49 -30,-47 L-25,-48 C-20,-53 -12,-55 -6,-52 C4,-48 12,-45 21,-44 Q29,-43 31,-37 C37,-33 38,-24 39,-14 Q33,-21 31,-32 Q29,-25 29,-21 L33,-15 L34,0 L31,0 L30,-13 L22,-22 L22,-15 L17,0 L14,0 L18.6,-14 L15,-24 Q6,-20 -4,-22 L-3,-12 L1,0 L-2.4,0 L-6.4,-12 L-9,-20 L-13,-12 L-15,0 L-18.4,0 L-16.4,-13 L-16,-24 L-20,-26 L-22,-22 L-24,-26 L-27,-22 L-28,-27 L-31,-24 L-32,-29 L-35,-27 L-36,-30 L-39,-25 Q-44,-24 -45,-27Z';
const GAZELLE =
  'M-29,-49 L-23,-55 C-23,-62 -17,-65 -17,-73 C-14,-65 -20,-61 -20,-55 L-13,-58 L-17,-52 Q-15,-42 -8,-38 Q4,-37 14,-39 Q21,-38 22,-33 L25,-28 L21,-30 Q20,-23 21,-20 L24,-16 L24,0 L22,0 L21.6,-14 L15,-21 L16,-15 L12,0 L10,0 L13.4,-14 L10,-25 Q2,-22 -6,-23 L-6,-12 L-4,0 L-6,0 L-8,-12 L-9.6,-20 L-12,-12 L-13,0 L-15,0 L-14,-12 L-14,-26 Q-20,-34 -22,-47 L-28,-47Z';

export function PlainsHerdScene(): ReactNode {
  return (
    <Scene sky={['#64282C', '#D0582C', '#FAB448', '#FCD470']}>
      <GlowingDisc x={180} y={62} radius={40} color="#FFE49C" />
      <Hills profile={[82, 86, 88, 84, 80]} color="#E8943C" />
      <Scatter
        motif={WILDEBEEST}
        count={20}
        area={[0, 90, 360, 4]}
        scale={[0.12, 0.16]}
        color="#CC7834"
      />
      <Hills profile={[98, 99, 97, 98]} color="#C06C2C" />
      <Repeat motif={ACACIA} at={[[310, 100, -1.25]]} color="#6C3020" />
      <Repeat
        motif={WILDEBEEST}
        at={[
          [280, 104, 0.5],
          [338, 104, 0.42],
        ]}
        color="#6C3020"
      />
      <Repeat
        motif={GAZELLE}
        at={[
          [108, 105, 0.7],
          [62, 103, 0.54],
          [24, 102, -0.44],
        ]}
        color="#6C3020"
      />
      <Hills profile={[114, 111, 108, 114]} color="#2C1414" />
      <Repeat motif={WILDEBEEST} at={[[194, 111, 1.3]]} color="#2C1414" />
      <Scatter
        motif={GRASS}
        count={38}
        area={[0, 115, 360, 4]}
        scale={[0.4, 0.8]}
        color="#2C1414"
      />
    </Scene>
  );
}
