import type { ReactNode } from 'react';
import { Group, Hills, Repeat, Scatter } from '../layers';
import { DOT, RIPPLE } from '../motifs';
import { mirrorMotif, type Placement } from '../paths';
import { Stroke } from '../primitives';
import { Scene } from '../Scene';

const TURTLE_BODY = mirrorMotif(
  'M0,-34 C6,-34 7,-25 4.5,-19 L10,-15 C22,-26 36,-14 40,2 C32,-6 24,-11 15,-7 L11,14 Q21,19 18,28 Q10,27 6,20 L0,25Z',
);
const TURTLE_SHELL = 'M0,-19 C22,-19 21,12 0,23 C-21,12 -22,-19 0,-19Z';
const SHELL_PLATES = mirrorMotif(
  'M0,-13 L4,-13 L7,-7 L4,-2 L7,4 L3.5,10 L0,10 M0,-2 L4,-2 M4,-13 L7,-17 M7,-7 L15,-8 M7,4 L13.5,6 M3.5,10 L6,17',
);
const TURTLES: Placement[] = [
  [220, 78, 1.15, 28],
  [128, 84, 0.34, 10],
  [88, 102, 0.3, 24],
  [150, 106, 0.3, -8],
  [304, 88, 0.32, -14],
  [332, 106, 0.28, 8],
];

export function TurtleScene(): ReactNode {
  return (
    <Scene sky={['#0F4C6C', '#2FA0A8', '#9FE0CC', '#9FE0CC']}>
      <Scatter
        motif={RIPPLE}
        count={16}
        area={[0, -10, 360, 40]}
        scale={[1, 2]}
        color="#FFFFFF"
        opacity={0.3}
      />
      <Hills profile={[52, 42, 50, 34, 42, 30, 38]} color="#FAFCF4" />
      <Hills profile={[56, 49, 54, 41, 46, 37, 42]} color="#D4B484" />
      <Hills profile={[68, 62, 56, 52]} color="#F0D6A4" />
      <Scatter
        motif={DOT}
        count={70}
        area={[0, 68, 360, 52]}
        scale={[0.3, 0.9]}
        color="#C4A070"
      />
      <Repeat motif={TURTLE_BODY} at={TURTLES} color="#62784A" />
      <Repeat motif={TURTLE_SHELL} at={TURTLES} color="#3C4A2C" />
      <Group at={TURTLES[0]}>
        <Stroke d={SHELL_PLATES} width={0.9} color="#B4BC7C" />
        <Repeat
          motif={DOT}
          at={[
            [-3.2, -29, 0.9],
            [3.2, -29, 0.9],
          ]}
          color="#1C2414"
        />
      </Group>
    </Scene>
  );
}
