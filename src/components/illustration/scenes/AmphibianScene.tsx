import type { ReactNode } from 'react';
import {
  GlowingDisc,
  Group,
  Reeds,
  Reflection,
  Repeat,
  Scatter,
  Water,
} from '../layers';
import { DOT, PUFF } from '../motifs';
import { Disc, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const LILY_PAD =
  'M0,0 L14,4.4 C-6,7 -22,4 -22,0 C-22,-6 22,-6 22,0 Q22,2 20,2.6Z';
const BODY =
  'M-24,0 C-30,-10 -20,-24 -4,-29 L6,-34 C7,-41 17,-41 18,-34 C23,-33 28,-30 28,-27 C26,-21 18,-18 14,-12 C8,-3 -6,0 -24,0Z';
const BELLY =
  'M27.5,-26 C28,-15 19,-11 14,-10 C8,-2 -2,0 -10,0 C2,-6 6,-16 9,-25 Q18,-23 27.5,-26Z';
const HIND_LEG =
  'M-25,-2 C-28,-12 -12,-22 -3,-16 C2,-12 -6,-6 -12,-3 L0,-2.5 L5,1 L-20,1Z';
const FRONT_LEG = 'M5,-18 L4,-9 L12,-1';
const TOES = 'M19,-2 L12,-1 L19,1.5 M12,-1 L13,3';
const MOUTH = 'M27.5,-26.5 Q18,-23 9,-26';

export function AmphibianScene(): ReactNode {
  return (
    <Scene sky={['#12303E', '#2A6060', '#A8C088', '#A8C088']}>
      <GlowingDisc x={130} y={38} radius={13} color="#FAF4C8" />
      <Scatter
        motif={PUFF}
        count={22}
        area={[0, 72, 360, 10]}
        scale={[10, 17]}
        color="#356654"
      />
      <Water top={80} colors={['#3F7C70', '#12343C']} />
      <Reflection at={[130, 81, 0.8]} color="#FAF4C8" />
      <Repeat
        motif={LILY_PAD}
        at={[
          [216, 104, 2.4],
          [92, 108, -1],
          [300, 92, 0.7],
        ]}
        color="#2F7040"
      />
      <Group at={[214, 102, 1.5]}>
        <Shape d={BODY} color="#8CC44C" />
        <Shape d={BELLY} color="#F0ECB0" />
        <Shape d={HIND_LEG} color="#62A03C" />
        <Stroke d={FRONT_LEG} width={4} color="#62A03C" />
        <Stroke d={TOES} width={1.7} color="#62A03C" />
        <Repeat
          motif={DOT}
          at={[
            [-12, -22, 1.6],
            [-4, -24, 2],
            [2, -28, 1.2],
            [-15, -11, 1.6],
            [-8, -13, 1.2],
          ]}
          color="#42802E"
        />
        <Stroke d={MOUTH} width={0.7} color="#2A5424" />
        <Disc x={12.4} y={-34} radius={3.8} color="#F6B83A" />
        <Disc x={12.8} y={-34} radius={2.2} color="#14200F" />
      </Group>
      <Reeds color="#0C2426" />
    </Scene>
  );
}
