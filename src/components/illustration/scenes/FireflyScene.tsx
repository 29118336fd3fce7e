import type { ReactNode } from 'react';
import { Hills, Repeat, Scatter } from '../layers';
import { DOT, GRASS, PUFF } from '../motifs';
import { createBandPath, scatterPlacements, SCENE_TOP } from '../paths';
import { Glow, Shape } from '../primitives';
import { Scene } from '../Scene';

const TRUNK =
  'M-5,0 Q-2,-10 -2.5,-60 L-16,-84 L-14,-85 L-2.4,-68 L-2,-190 L2,-190 L2.4,-56 L14,-72 L15.5,-71 L2.6,-48 Q2,-10 5,0Z';
const FIREFLIES = scatterPlacements({
  count: 11,
  area: [60, 30, 280, 72],
  scale: [1.2, 2],
});

export function FireflyScene(): ReactNode {
  return (
    <Scene sky={['#081A24', '#103838', '#2A6048']}>
      <Scatter
        motif={TRUNK}
        count={13}
        area={[0, 104, 360, 4]}
        scale={[0.8, 1]}
        color="#0F3232"
      />
      <Hills profile={[96, 102, 94, 100]} color="#0F3028" />
      <Repeat
        motif={TRUNK}
        at={[
          [26, 120, 2],
          [112, 118, -1.3],
          [268, 118, 1.4],
          [338, 120, -2.2],
        ]}
        color="#06161A"
      />
      <Scatter
        motif={PUFF}
        count={16}
        area={[0, -14, 360, 14]}
        scale={[16, 24]}
        color="#06161A"
      />
      <Shape d={createBandPath(SCENE_TOP, -8)} color="#06161A" />
      <Hills profile={[112, 116, 112, 114]} color="#06161A" />
      <Scatter
        motif={GRASS}
        count={34}
        area={[0, 116, 360, 4]}
        scale={[0.7, 1.4]}
        color="#06161A"
      />
      <Scatter
        motif={DOT}
        count={90}
        area={[0, 44, 360, 66]}
        scale={[0.4, 1]}
        color="#D4F06C"
        opacity={0.8}
      />
      {FIREFLIES.map(([x, y, scale]) => (
        <Glow key={x} x={x} y={y} radius={scale * 7} color="#D4F04C" />
      ))}
      <Repeat motif={DOT} at={FIREFLIES} color="#FAFFC0" />
    </Scene>
  );
}
