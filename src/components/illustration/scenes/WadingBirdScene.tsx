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
import { PUFF, RIPPLE, TREE_CROWN } from '../motifs';
import { Disc, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const HERON =
  'M-22,-88 C-18,-93 -9,-93 -7,-86 C-5,-78 -15,-73 -15,-66 Q-14,-62 -8,-63 C6,-63 20,-48 27,-33 C14,-32 0,-35 -9,-44 C-18,-50 -23,-58 -22,-67 C-21,-75 -12,-80 -13,-83 Q-17,-83 -23,-84Z';
const WING =
  'M-10,-60 C2,-69 22,-50 33,-30 L25,-32 L26,-28 C10,-32 -13,-44 -10,-60Z';
const WING_EDGE =
  'M-10,-59 C-7,-46 10,-37 25,-32 L26,-28 C10,-31 -15,-44 -10,-59Z';
const PLUMES =
  'M0,-57 Q12,-52 19,-42 M-1,-52 Q7,-48 12,-42 M-20,-58 Q-21,-50 -18,-43 M-17,-54 Q-17,-47 -14,-41';
const BILL = 'M-21,-88.6 L-41,-83.6 L-21,-84Z';
const CREST = 'M-18,-89.6 C-10,-95 -2,-90 7,-83 C-2,-87 -8,-89 -11,-87.6Z';
const LEGS = 'M3,-38 L6,-20 L4,0 M9,-36 L15,-21 L17,0';
const TREE = TREE_CROWN + 'M-1.5,0 L-1,-24 L1,-24 L1.5,0Z';

export function WadingBirdScene(): ReactNode {
  return (
    <Scene sky={['#24484C', '#54847C', '#C8CC98', '#F0E0A4']}>
      <GlowingDisc x={128} y={60} radius={13} color="#FFF4C4" />
      <Scatter
        motif={PUFF}
        count={30}
        area={[-10, 82, 380, 5]}
        scale={[8, 14]}
        color="#7CA080"
      />
      <Repeat
        motif={TREE}
        at={[
          [26, 90, 1.15],
          [72, 90, 0.75],
          [292, 90, 0.9],
          [340, 90, 1.35],
        ]}
        color="#4C7C68"
      />
      <Water top={88} colors={['#A8BC90', '#2C5C58']} />
      <Reflection at={[128, 89, 0.8]} color="#FFF4C4" />
      <Repeat
        motif={RIPPLE}
        at={[
          [214, 111, 2.4],
          [212, 115, 1.4],
        ]}
        color="#E4F0DC"
        opacity={0.6}
      />
      <Group at={[204, 111, 1.06]}>
        <Stroke d={LEGS} width={1.6} color="#34301C" />
        <Shape d={BILL} color="#FAC040" />
        <Shape d={HERON} color="#FAFAF2" />
        <Shape d={WING} color="#667C94" />
        <Shape d={WING_EDGE + CREST} color="#1C2838" />
        <Stroke d={PLUMES} width={0.8} color="#FAFAF2" />
        <Disc x={-18} y={-87.2} radius={0.9} color="#1C2838" />
      </Group>
      <Reeds color="#163430" />
    </Scene>
  );
}
