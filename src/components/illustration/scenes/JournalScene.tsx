import type { ReactNode } from 'react';
import { Group, Hills, Mountains, Pines, Repeat, Stars } from '../layers';
import { PINE } from '../motifs';
import { Glow, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const TENT_SIDE = 'M180,62 L140,67 Q132,88 118,103 L154,108Z';
const TENT_FRONT = 'M180,62 Q192,90 210,107 L152,108 Q170,88 180,62Z';
const TENT_DOOR = 'M180,74 Q184,96 193,107.3 L168,107.7 Q177,94 180,74Z';
const GUY_LINES = 'M180,62 L222,108 M140,67 L104,104';
const LANTERN_GLASS = 'M-3,-13 H3 Q6,-8 3,-3 H-3 Q-6,-8 -3,-13Z';
const LANTERN_FRAME = 'M-5,0 L-4,-3 H4 L5,0Z M-5,-13 L-2,-16 H2 L5,-13Z';
const LANTERN_HANDLE = 'M-4,-14 C-5,-24 5,-24 4,-14';

export function JournalScene(): ReactNode {
  return (
    <Scene sky={['#0D1432', '#1C3058', '#3F6478']}>
      <Stars />
      <Mountains
        at={[
          [90, 52, 1.1],
          [270, 44, 1.3],
        ]}
        color="#284466"
        snowColor="#7D9AB8"
      />
      <Pines
        count={44}
        area={[0, 98, 360, 5]}
        scale={[0.5, 0.95]}
        color="#162C40"
      />
      <Hills profile={[100, 97, 99, 101]} color="#101F2E" />
      <Glow x={186} y={92} radius={70} color="#F5904A" opacity={0.45} />
      <Shape d={TENT_SIDE} color="#C8622E" />
      <Shape d={TENT_FRONT} color="#F9A352" />
      <Shape d={TENT_DOOR} color="#FFEDB8" />
      <Stroke d={GUY_LINES} width={0.6} color="#E8C9A0" />
      <Group at={[242, 109, 1]}>
        <Glow x={0} y={-8} radius={26} color="#FFD27A" opacity={0.8} />
        <Shape d={LANTERN_GLASS} color="#FFF4CC" />
        <Shape d={LANTERN_FRAME} color="#3A2418" />
        <Stroke d={LANTERN_HANDLE} width={0.9} color="#3A2418" />
      </Group>
      <Repeat
        motif={PINE}
        at={[
          [16, 116, 2.6],
          [46, 116, 1.8],
          [312, 116, 2],
          [342, 118, 3],
        ]}
        color="#09131F"
      />
    </Scene>
  );
}
