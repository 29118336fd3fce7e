import type { ReactNode } from 'react';
import { Group, Hills, Mountains, Pines, Repeat } from '../layers';
import { mirrorMotif, type Placement } from '../paths';
import { Disc, Glow } from '../primitives';
import { Scene } from '../Scene';

const WINGS = mirrorMotif(
  'M0,-12 L6,-10 C14,-13 24,-22 36,-22 C46,-23 58,-28 70,-36 Q68,-29 57,-23 Q68,-25 77,-29 Q73,-22 60,-18 Q70,-18 79,-20 Q73,-14 61,-13 Q69,-11 76,-11 Q70,-7 59,-8 Q65,-5 70,-3 Q63,-1 55,-3 Q54,3 47,2 Q44,8 38,6 Q34,11 28,9 Q23,13 18,10 Q13,12 8,9 L5,19 L0,22Z',
);
const COVERTS = mirrorMotif(
  'M6,-10 C14,-13 24,-22 36,-22 L52,-25 L48,-19 L53,-17 L46,-14 L49,-10 L41,-10 Q40,-4 34,-6 Q32,0 26,-3 Q23,3 18,0 Q13,5 8,2Z',
);
const TAIL =
  'M-5,14 L5,14 L14,31 Q11,35 8,34 Q5,37 2.5,35.5 Q0,38 -2.5,35.5 Q-5,37 -8,34 Q-11,35 -14,31Z';
const HEAD =
  'M-7,-8 Q-5,-14 -6.5,-17 L-8,-22 C-4,-27 4,-26 5.5,-19 L7.5,-8 L4.5,-9 L3,-5 L0,-8 L-3,-5 L-4.5,-9Z';
const BILL =
  'M-7.4,-22.8 C-12,-23 -14.6,-20 -13,-16 Q-12,-18.4 -10,-18 L-4.6,-18Z';
const EAGLES: Placement[] = [
  [182, 59, 1.02, -9],
  [304, 30, 0.24, 14],
  [74, 52, -0.2, -20],
  [326, 56, -0.15, -8],
];

export function RaptorScene(): ReactNode {
  return (
    <Scene sky={['#24507C', '#6CA0BC', '#F4DCB0', '#F8CC94']}>
      <Glow x={184} y={66} radius={96} color="#FFF0C8" />
      <Mountains
        at={[
          [122, 86, 0.7],
          [246, 82, 0.8],
          [44, 66, 1.1],
          [318, 70, 1],
        ]}
        color="#8C94B0"
        snowColor="#FFF4E8"
      />
      <Hills profile={[98, 108, 112, 106, 96]} color="#56688C" />
      <Pines
        count={9}
        area={[0, 116, 96, 6]}
        scale={[0.7, 1.3]}
        color="#24344C"
      />
      <Pines
        count={8}
        area={[276, 116, 84, 6]}
        scale={[0.7, 1.3]}
        color="#24344C"
      />
      <Hills profile={[112, 118, 118, 112]} color="#24344C" />
      <Repeat motif={TAIL} at={EAGLES} color="#4C3024" />
      <Repeat motif={WINGS} at={EAGLES} color="#32201C" />
      <Repeat motif={COVERTS} at={EAGLES} color="#6E442A" />
      <Repeat motif={HEAD} at={EAGLES} color="#94592A" />
      <Repeat motif={BILL} at={EAGLES} color="#E8A018" />
      <Group at={EAGLES[0]}>
        <Disc x={-4} y={-21.4} radius={0.9} color="#1C1210" />
      </Group>
    </Scene>
  );
}
