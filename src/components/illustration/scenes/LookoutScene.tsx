import type { ReactNode } from 'react';
import {
  Group,
  Hills,
  MilkyWay,
  Mountains,
  Pines,
  Repeat,
  Stars,
} from '../layers';
import { SPARKLE } from '../motifs';
import { Disc, Glow, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

// Tall crops add sky, so that the figure stays small.
const SKY_TOP = -300;
const HILL = 'M20,120 C90,114 120,88 168,88 C214,88 240,114 320,120Z';
const TORSO =
  'M-3,-27 H3 L4,-13 H-4 V-15 Q-9,-14 -9,-18 L-8,-24 Q-7,-27 -3,-26Z';
const LIMBS = 'M-2,-14 L-4,0 M2,-14 L4,-7 V0 M2,-25 L8,-28 L13,-33';

export function LookoutScene(): ReactNode {
  return (
    <Scene
      sky={['#0E1434', '#1B2452', '#3A3C78', '#8E5E8A', '#FBB070']}
      top={SKY_TOP}
      gradientTop={-130}
    >
      <Stars top={SKY_TOP} />
      <MilkyWay at={[170, -105, 1.2, -38]} opacity={0.5} />
      <Glow x={252} y={28} radius={18} color="#FFF4D6" />
      <Repeat
        motif={SPARKLE}
        at={[
          [252, 28, 1.5],
          [70, -150, 1],
          [300, -60, 0.9],
        ]}
        color="#FFF8E8"
      />
      <Mountains
        at={[
          [30, 80, 0.9],
          [250, 86, 0.7],
          [325, 74, 1],
        ]}
        color="#76557E"
      />
      <Hills profile={[100, 106, 110, 102]} color="#463A64" />
      <Shape d={HILL} color="#171832" />
      <Group at={[170, 89, 1]}>
        <Disc x={0} y={-31} radius={3.4} color="#171832" />
        <Shape d={TORSO} color="#171832" />
        <Stroke d={LIMBS} width={2.8} color="#171832" />
      </Group>
      <Pines
        count={6}
        area={[0, 119, 80, 3]}
        scale={[0.9, 1.7]}
        color="#171832"
      />
      <Pines
        count={4}
        area={[304, 119, 56, 3]}
        scale={[0.8, 1.4]}
        color="#171832"
      />
    </Scene>
  );
}
