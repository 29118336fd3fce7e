import type { ReactNode } from 'react';
import { Hills, Repeat, Scatter } from '../layers';
import { FISH, GRASS } from '../motifs';
import { Gradient } from '../primitives';
import { Scene } from '../Scene';

const SHARK =
  'M50,0 C42,-7 26,-10 12,-10 Q6,-20 -2,-23 Q0,-15 -3,-9 L-24,-5 L-29,-9 L-29,-4 L-38,-2.5 Q-44,-14 -54,-19 Q-49,-8 -47,0 L-51,11 Q-43,8 -38,2 L-26,4 L-27,8 L-19,5.5 Q-4,9 10,9 Q6,17 0,22 Q14,18 22,8.5 Q42,7 50,0Z';
const SUNBEAMS =
  'M120,-50 H146 L96,110 H40Z M176,-50 H192 L190,110 H146Z M224,-50 H246 L310,110 H250Z';

export function FishScene(): ReactNode {
  return (
    <Scene sky={['#14688C', '#1F8CA8', '#0F5478', '#0A3050']}>
      <Gradient
        d={SUNBEAMS}
        colors={['#C8F4F0', '#C8F4F0', '#C8F4F0']}
        opacities={[0, 0.18, 0]}
      />
      <Scatter
        motif={FISH}
        count={44}
        area={[10, 14, 340, 80]}
        scale={[0.25, 0.42]}
        degrees={[-16, 0]}
        color="#0C4468"
        opacity={0.6}
      />
      <Repeat motif={SHARK} at={[[126, 42, 0.95, -4]]} color="#0A3454" />
      <Repeat
        motif={FISH}
        at={[
          [200, 76, 0.8, -10],
          [226, 60, 0.9, -16],
          [232, 84, 0.75, -12],
          [256, 70, 1, -18],
          [254, 44, 0.8, -24],
          [286, 54, 0.9, -24],
          [284, 28, 0.7, -28],
          [288, 78, 0.7, -18],
          [314, 38, 0.85, -28],
          [172, 86, 0.65, -4],
          [318, 62, 0.6, -22],
        ]}
        color="#D4EEF0"
      />
      <Hills profile={[98, 110, 106, 112, 96]} color="#0A2C48" />
      <Scatter
        motif={GRASS}
        count={6}
        area={[0, 118, 80, 4]}
        scale={[1.4, 2.6]}
        color="#061E34"
      />
      <Hills profile={[112, 116, 118, 110]} color="#061E34" />
    </Scene>
  );
}
