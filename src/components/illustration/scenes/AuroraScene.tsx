import type { ReactNode } from 'react';
import { Hills, Mountains, Pines, Stars } from '../layers';
import {
  type Placement,
  repeatMotif,
  scatterPlacements,
  SCENE_TOP,
  SCENE_WIDTH,
} from '../paths';
import { Gradient } from '../primitives';
import { Scene } from '../Scene';

const RAY = 'M-1.6,0 L0,-50 L1.6,0Z';

/** The lower edge of the curtain is a sine wave. */
function getEdgeY(x: number): number {
  return 52 + 12 * Math.sin(x / 42 - 1.9);
}

const EDGE_POINTS = Array.from(
  { length: SCENE_WIDTH + 1 },
  (_, x) => `${x},${getEdgeY(x).toFixed(2)}`,
);
const CURTAIN = `M${EDGE_POINTS.join('L')}V${SCENE_TOP}H0Z`;
const RAYS = scatterPlacements({
  count: 80,
  area: [0, 0, SCENE_WIDTH, 0],
  scale: [0.6, 1.7],
}).map(([x, , scale]): Placement => [x, getEdgeY(x) - 0.5, scale]);

export function AuroraScene(): ReactNode {
  return (
    <Scene sky={['#0B1030', '#12284A', '#226A6C']}>
      <Stars />
      <Gradient
        d={CURTAIN}
        colors={['#8A4FD4', '#6A5FC4', '#2FB59A', '#8CF5B4']}
        opacities={[0, 0.2, 0.45, 1]}
      />
      <Gradient
        d={repeatMotif(RAY, RAYS)}
        colors={['#2FB59A', '#B4FFD0']}
        opacities={[0, 0.22]}
      />
      <Mountains
        at={[
          [142, 80, 0.8],
          [325, 76, 0.9],
          [52, 70, 1],
          [222, 62, 1.2],
        ]}
        color="#16304A"
        snowColor="#5F949C"
      />
      <Hills profile={[104, 110, 103, 109, 102]} color="#0D1A28" />
      <Pines
        count={6}
        area={[290, 106, 70, 6]}
        scale={[0.7, 1.3]}
        color="#0D1A28"
      />
      <Pines
        count={4}
        area={[0, 106, 50, 6]}
        scale={[0.6, 1.1]}
        color="#0D1A28"
      />
    </Scene>
  );
}
