import { toRadians } from '@earthshine/domain/geo/angles';
import type { ReactNode } from 'react';
import { Group, Repeat, Scatter } from '../layers';
import { SUNBEAMS } from '../motifs';
import { type Placement } from '../paths';
import { Glow, Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const SARDINE = 'M7,0 Q2,-3 -5,-0.5 L-8,-2.4 L-7,0 L-8,2.4 L-5,0.5 Q2,3 7,0Z';
const SAILFISH =
  'M-52,1 L-32,-1.6 C-20,-8 4,-6 28,-1.4 Q32,-10 40,-15 Q35,-6 34,0 Q35,6 40,14 Q32,9 28,1.6 L18,3.4 L18,8 L12,4.6 Q-4,7 -16,6 L-8,15 L-20,5.6 Q-30,5 -36,2.6 L-32,1.4Z';
const SAIL =
  'M-24,-4 Q-24,-16 -16,-22 L-12,-20 L-7,-24 L-3,-20 L3,-21 L5,-16 L11,-14 L18,-2Z';
const SAILFISH_BELLY = 'M-32,1.6 Q-4,1 26,0.8 Q0,7 -20,5 Q-28,4.4 -32,1.6Z';
const GOLDEN_ANGLE_DEGREES = 137.5;

/** Returns fish that circle the origin, spread evenly over an ellipse. */
function listBaitBallPlacements(count: number): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const degrees = index * GOLDEN_ANGLE_DEGREES;
    const radius = Math.sqrt((index + 4) / count);
    return [
      62 * radius * Math.cos(toRadians(degrees)),
      47 * radius * Math.sin(toRadians(degrees)),
      0.45 + 0.4 * radius,
      degrees + 98,
    ];
  });
}

function Sailfish({ at }: { at: Placement }): ReactNode {
  return (
    <Group at={at}>
      <Shape d={SAIL} color="#143470" />
      <Shape d={SAILFISH} color="#081C3C" />
      <Shape d={SAILFISH_BELLY} color="#A4CCDC" />
    </Group>
  );
}

export function ShoalScene(): ReactNode {
  return (
    <Scene sky={['#186C94', '#2488AC', '#14608C', '#0C3860']}>
      <Gradient
        d={SUNBEAMS}
        colors={['#D4F8F8', '#D4F8F8', '#D4F8F8']}
        opacities={[0, 0.24, 0]}
      />
      <Glow x={180} y={60} radius={92} color="#041C3C" opacity={0.95} />
      <Group at={[180, 60, 1.06]}>
        <Repeat
          motif={SARDINE}
          at={listBaitBallPlacements(80)}
          color="#4C94B8"
          opacity={0.7}
        />
      </Group>
      <Scatter
        motif={SARDINE}
        count={30}
        area={[0, 88, 140, 22]}
        scale={[0.5, 0.8]}
        degrees={[-14, 2]}
        color="#84BCD4"
      />
      <Group at={[180, 60, 1]}>
        <Repeat
          motif={SARDINE}
          at={listBaitBallPlacements(120)}
          color="#E4F6FC"
        />
      </Group>
      <Sailfish at={[304, 52, 1, -14]} />
      <Sailfish at={[70, 58, -0.66, 8]} />
    </Scene>
  );
}
