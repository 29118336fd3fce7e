import type { ReactNode } from 'react';
import { GlowingDisc, Group, Hills, Pines, Repeat, Stars } from '../layers';
import { DOT } from '../motifs';
import { mirrorMotif, type Placement } from '../paths';
import { Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const BODY =
  'M-15,-73 L-7,-65 Q0,-67 7,-65 L15,-73 L16,-60 Q20,-52 17,-43 C25,-30 19,-8 8,-1 L5,13 L-5,13 L-8,-1 C-19,-8 -25,-30 -17,-43 Q-20,-52 -16,-60Z';
const BREAST =
  'M-10,-38 Q0,-34 10,-38 C16,-22 9,-2 0,-2 C-9,-2 -16,-22 -10,-38Z';
const STREAKS =
  'M-6,-31 L-6,-26 M0,-30 L0,-25 M6,-31 L6,-26 M-4,-21 L-3.6,-16 M4,-21 L3.6,-16 M0,-13 L0,-8';
const BILL = 'M0,-51 L2.4,-47 L0,-41 L-2.4,-47Z';
const TOES = mirrorMotif('M4,-2 L4,3 M7.5,-2 L7.5,3');
const BRANCH =
  'M0,84 C60,86 110,99 180,96 Q220,95 252,86 Q222,100 180,102 C110,106 60,96 0,96Z M70,92 Q62,72 42,60 Q66,70 78,94Z';

function placeEyes(radius: number): Placement[] {
  return [
    [-7.6, -52, radius],
    [7.6, -52, radius],
  ];
}

export function OwlScene(): ReactNode {
  return (
    <Scene sky={['#141A44', '#38407C', '#A8789C']}>
      <Stars />
      <GlowingDisc x={180} y={56} radius={45} color="#FBF0D0" />
      <Hills profile={[104, 112, 114, 106, 98]} color="#2C2C58" />
      <Pines
        count={8}
        area={[268, 108, 92, 8]}
        scale={[0.9, 1.9]}
        color="#1A1A3C"
      />
      <Group at={[180, 96, 1.05]}>
        <Shape d={BODY} color="#4A3028" />
        <Shape d={BREAST} color="#B08458" />
        <Stroke d={STREAKS} width={1.3} color="#4A3028" />
        <Repeat motif={DOT} at={placeEyes(8.4)} color="#D8B484" />
        <Repeat motif={DOT} at={placeEyes(4.4)} color="#F08A1C" />
        <Repeat motif={DOT} at={placeEyes(2.5)} color="#1C1210" />
        <Shape d={BILL} color="#1C1210" />
      </Group>
      <Shape d={BRANCH} color="#1C1424" />
      <Group at={[180, 96, 1.05]}>
        <Stroke d={TOES} width={2.2} color="#D8B484" />
      </Group>
    </Scene>
  );
}
