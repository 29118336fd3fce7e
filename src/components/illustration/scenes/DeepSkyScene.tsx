import type { ReactNode } from 'react';
import { Hills, MilkyWay, Repeat, Stars } from '../layers';
import { SPARKLE } from '../motifs';
import { Shape } from '../primitives';
import { Scene } from '../Scene';

const MESAS =
  'M0,120 V104 L22,96 L26,76 H50 L53,90 L56,80 H59 L62,97 L92,109 L240,111 L270,100 L273,84 H277 L279,96 L284,95 L287,76 L322,75 L327,95 L360,106 V120Z';

export function DeepSkyScene(): ReactNode {
  return (
    <Scene sky={['#090B26', '#1A1A4A', '#3A3168']}>
      <Stars />
      <MilkyWay at={[200, 46, 1, -24]} opacity={0.8} />
      <Repeat
        motif={SPARKLE}
        at={[
          [96, 24, 0.9],
          [300, 58, 0.7],
          [150, -6, 0.6],
        ]}
        color="#FFFFFF"
      />
      <Hills profile={[94, 102, 98, 104, 92]} color="#252250" />
      <Shape d={MESAS} color="#0C0C22" />
    </Scene>
  );
}
