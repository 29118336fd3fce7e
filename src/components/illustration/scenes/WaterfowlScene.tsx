import type { ReactNode } from 'react';
import {
  GlowingDisc,
  Hills,
  Reeds,
  Reflection,
  Repeat,
  Water,
} from '../layers';
import { type Placement } from '../paths';
import { Scene } from '../Scene';

const GOOSE =
  'M31,-2 L26,-4.4 Q23,-6.6 20,-4 Q13,-2 7,-3.4 C9,-11 6,-17 0,-22 L-17,-32 L-14,-27 L-17,-27 L-12,-22 L-14,-21 C-9,-15 -8,-9 -8,-3 L-23,1 L-17,4 Q-12,7 -6,7.6 Q-8,14 -14,20 C-4,18 3,13 6,6 Q12,1 22,-0.6Z';
const SWAN =
  'M-12,0 C-22,-2 -22,-12 -18,-20 C-15,-26 -12,-32 -15,-33 Q-18,-31 -22,-31 L-23,-35 C-20,-41 -10,-41 -9.6,-32 C-10,-24 -15,-18 -13,-13 C-6,-20 8,-19 16,-12 L25,-14 Q23,-3 14,0Z';
const SWAN_WING = 'M-9,-9 C0,-3 12,-5 19,-12 C16,0 -4,1 -9,-9Z';
const SWAN_BILL = 'M-18.6,-35.8 L-21.4,-31 L-29,-29.6 L-23,-35.2Z';
const SWANS: Placement[] = [
  [170, 115, 0.95],
  [112, 112, -0.76],
];

export function WaterfowlScene(): ReactNode {
  return (
    <Scene sky={['#46386E', '#C46C78', '#FBB878', '#FBB878']}>
      <GlowingDisc x={222} y={54} radius={28} color="#FFE8B0" />
      <Repeat
        motif={GOOSE}
        at={[
          [222, 50, 1.1, -8],
          [156, 34, 0.7, -6],
          [118, 54, 0.52, -4],
          [296, 28, 0.5, -10],
        ]}
        color="#2E1E38"
      />
      <Repeat
        motif={GOOSE}
        at={[
          [84, 62, 0.16],
          [72, 57, 0.16],
          [60, 52, 0.16],
          [48, 48, 0.16],
          [70, 68, 0.16],
          [56, 71, 0.16],
          [42, 74, 0.16],
          [28, 76, 0.16],
        ]}
        color="#6E3C58"
      />
      <Hills profile={[82, 80, 86, 91, 82]} color="#A05C6C" />
      <Water top={92} colors={['#D88C74', '#5A3A68']} />
      <Reflection at={[222, 93, 1]} color="#FFE8B0" />
      <Repeat motif={SWAN} at={SWANS} color="#FFF6EE" />
      <Repeat motif={SWAN_WING} at={SWANS} color="#E4C4CC" />
      <Repeat motif={SWAN_BILL} at={SWANS} color="#2E1E38" />
      <Reeds color="#2E1E38" />
    </Scene>
  );
}
