import type { ReactNode } from 'react';
import { Hills, Pines, Repeat, Scatter } from '../layers';
import { CLOUD } from '../motifs';
import { Glow, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const RAIN_STREAK = 'M0,0 L0.6,0 L-7,24Z';
const LIGHTNING_BRANCHES =
  'M208,66 L226,74 L230,84 L242,92 M197,78 L182,84 L178,94 M116,52 L110,68 L116,72 L108,98';
const LIGHTNING_BOLT =
  'M206,44 L193,78 L202,76 L193,108 L215,68 L205,70 L217,44Z';

export function StormScene(): ReactNode {
  return (
    <Scene sky={['#171A30', '#343A5C', '#6A6488', '#D9A078']}>
      <Glow x={204} y={66} radius={80} color="#D9CCFF" />
      <Scatter
        motif={RAIN_STREAK}
        count={60}
        area={[40, 44, 290, 38]}
        scale={[0.6, 1.2]}
        color="#C9CFEA"
        opacity={0.5}
      />
      <Stroke d={LIGHTNING_BRANCHES} width={1} color="#F1EAFF" />
      <Shape d={LIGHTNING_BOLT} color="#FFF6C8" />
      <Repeat
        motif={CLOUD}
        at={[
          [100, 54, 2.6],
          [280, 52, 2.8],
          [190, 50, 4],
        ]}
        color="#565A84"
      />
      <Repeat
        motif={CLOUD}
        at={[
          [40, 40, 2.4],
          [150, 56, 2.2],
          [250, 57, 1.9],
          [350, 36, 2],
        ]}
        color="#2A2D4E"
      />
      <Hills profile={[100, 104, 106, 100]} color="#34364E" />
      <Hills profile={[112, 108, 114, 109]} color="#14162A" />
      <Pines
        count={4}
        area={[290, 113, 44, 2]}
        scale={[0.6, 1.1]}
        color="#14162A"
      />
    </Scene>
  );
}
