import type { ReactNode } from 'react';
import { Group, Repeat, Scatter } from '../layers';
import { FOREST_TRUNKS, LEAF, PUFF } from '../motifs';
import { Disc, Glow, Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const BODY =
  'M-23,-48 C-20,-58 -6,-59 -1,-49 C3,-41 16,-34 22,-18 L24,-11 C12,-7 -2,-5 -12,-13 C-22,-21 -24,-32 -22,-42Z';
const WING = 'M-7,-36 C2,-44 20,-28 30,-10 C14,-12 -10,-20 -7,-36Z';
const WING_BARS = 'M-2,-27 Q5,-27 8,-33 M6,-22 L19,-16 M10,-26 L21,-18';
const TAIL = 'M17,-19 L50,6 L44,7 L43,12 L15,-10Z';
const OPEN_BILL =
  'M-21,-51.6 L-32,-54 L-23.6,-48 L-32,-46.6 L-22,-44 L-19,-47Z';
const LEGS = 'M-2,-9 L-6,1 L-9,3 M5,-9 L2,0 L-1,2';
const BRANCH =
  'M360,104 C300,104 250,88 200,91 C160,93 130,88 98,72 C130,91 160,97 200,96 C250,95 300,113 360,113Z M287,102 Q294,78 312,60 Q290,76 282,100Z';

export function PerchingBirdScene(): ReactNode {
  return (
    <Scene sky={['#1C4838', '#4C8C58', '#A8CC78']}>
      <Glow x={184} y={54} radius={110} color="#FCF8C0" opacity={0.95} />
      <Shape d={FOREST_TRUNKS} color="#2C6848" opacity={0.35} />
      <Scatter
        motif={PUFF}
        count={20}
        area={[-10, 116, 380, 10]}
        scale={[14, 24]}
        color="#5C9C5C"
      />
      <Scatter
        motif={LEAF}
        count={64}
        area={[0, -52, 360, 40]}
        scale={[0.9, 1.4]}
        degrees={[130, 230]}
        color="#24583C"
      />
      <Shape d={BRANCH} color="#44302A" />
      <Repeat
        motif={LEAF}
        at={[
          [100, 73, 1, -60],
          [122, 84, 0.9, -120],
          [140, 89, 0.85, -10],
          [311, 61, 1.1, 40],
          [296, 77, 1, -25],
          [262, 98, 0.9, 200],
          [330, 106, 1.1, 25],
        ]}
        color="#286840"
      />
      <Repeat
        motif={LEAF}
        at={[
          [114, 80, 0.85, -5],
          [152, 93, 0.8, -135],
          [298, 75, 1, 85],
          [308, 106, 0.8, 130],
        ]}
        color="#3C8444"
      />
      <Group at={[192, 91, 1.22]}>
        <Stroke d={LEGS} width={1.3} color="#241C20" />
        <Shape d={TAIL} color="#241C20" />
        <Gradient d={BODY} colors={['#D42C24', '#EC5428', '#FAA43C']} />
        <Shape d={WING + OPEN_BILL} color="#241C20" />
        <Stroke d={WING_BARS} width={1.1} color="#FCF0DC" />
        <Disc x={-14} y={-49} radius={1.9} color="#241C20" />
        <Disc x={-14.6} y={-49.6} radius={0.6} color="#FFFFFF" />
      </Group>
    </Scene>
  );
}
