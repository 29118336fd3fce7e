import type { ReactNode } from 'react';
import { Group, Repeat, Scatter } from '../layers';
import { FOREST_TRUNKS, LEAF, PUFF } from '../motifs';
import { Disc, Glow, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const BODY =
  'M-46,-18 C-49,-26 -44,-33 -36,-34 L-31,-34 C-25,-41 -12,-42 -3,-37 C14,-37 32,-29 42,-16 C26,-9 4,-9 -14,-12 L-34,-13 Q-42,-11 -46,-18Z';
const BODY_SEGMENTS =
  'M-31,-33 Q-27,-24 -30,-14 M0,-36 Q4,-24 0,-11.4 M8,-35 Q12,-23 8,-11 M16,-33 Q20,-22 16,-11.4 M24,-29 Q27,-21 24,-12.4 M32,-24 Q34,-19 32,-14';
const WING =
  'M-22,-28 C-6,-42 34,-44 64,-30 C76,-24 76,-15 64,-13 C36,-9 2,-17 -22,-28Z';
const WING_VEINS =
  'M-22,-28 Q4,-32 22,-35 L40,-33 L46,-35 L58,-32 M-22,-28 Q0,-28 20,-27 L42,-27 L48,-29 L69,-26 M-12,-26 L22,-20 L44,-20 L50,-23 L72,-21 M44,-20 L50,-16 L69,-15 M20,-39 L22,-35 L20,-27 L22,-20 L20,-15 M40,-33 L48,-29 M42,-27 L50,-23';
const LEADING_EDGE = 'M-22,-28 C2,-17 36,-9 64,-13';
const LEGS =
  'M-33,-14 L-40,-7 L-47,-9 L-52,0 M-23,-13 L-28,-6 L-26,1 M-14,-13 L-4,-7 L2,1';
const ANTENNA = 'M-46,-23 L-55,-27';
const BRANCH =
  'M-190,4 Q-60,-3 20,0 Q100,3 190,-3 V9 Q80,13 10,9 Q-60,5 -190,10Z';

export function CicadaScene(): ReactNode {
  return (
    <Scene sky={['#38502C', '#98AC4C', '#F0E490']}>
      <Glow x={170} y={48} radius={100} color="#FFFCC8" opacity={0.8} />
      <Shape d={FOREST_TRUNKS} color="#5C7C38" opacity={0.4} />
      <Scatter
        motif={PUFF}
        count={21}
        area={[-10, 118, 380, 10]}
        scale={[14, 22]}
        color="#84A04C"
      />
      <Scatter
        motif={LEAF}
        count={58}
        area={[0, -56, 360, 26]}
        scale={[0.9, 1.3]}
        degrees={[130, 230]}
        color="#34542C"
      />
      <Group at={[174, 84, 1.2, 12]}>
        <Repeat
          motif={LEAF}
          at={[
            [-120, 4, 1.2, -30],
            [-104, 6, 1.3, -150],
            [-84, 3, 1, -20],
            [-66, 6, 1, -135],
            [104, 3, 1.4, 15],
            [110, 3, 1.3, 58],
            [140, 2, 1.4, 5],
          ]}
          color="#3C7034"
        />
        <Shape d={BRANCH} color="#644630" />
        <Stroke d={LEGS} width={2.2} color="#C45818" />
        <Stroke d={ANTENNA} width={0.7} color="#1C181C" />
        <Shape d={BODY} color="#1C181C" />
        <Stroke d={BODY_SEGMENTS} width={0.9} color="#94541F" />
        <Shape d={WING} color="#FFF0C8" opacity={0.45} />
        <Stroke d={WING + WING_VEINS} width={0.7} color="#A84810" />
        <Stroke d={LEADING_EDGE} width={1.8} color="#E87414" />
        <Disc x={-39} y={-27} radius={4} color="#EC3424" />
        <Disc x={-40.2} y={-28.4} radius={1} color="#FFE0D0" />
      </Group>
    </Scene>
  );
}
