import type { ReactNode } from 'react';
import { Repeat, Scatter, Water } from '../layers';
import { CLOUD, DISTANT_BIRD } from '../motifs';
import { mirrorMotif, type Placement } from '../paths';
import { Shape } from '../primitives';
import { Scene } from '../Scene';

const GANNET = mirrorMotif(
  'M0,-15 Q2.8,-13 2.8,-5 L16,-9 Q30,-6 44,4 Q28,0 16,-0.5 L3.8,4 Q3,9 2.5,11 L4,17 L0,19Z',
);
const WING_TIPS = mirrorMotif('M31,-3.9 Q38,-0.6 45,4.5 Q36,2.4 28,1Z');
const BILL = 'M-1.3,-14 L0,-21 L1.3,-14Z';
const GANNETS: Placement[] = [
  [170, 42, 1.15, 24],
  [92, 62, 0.5, -14],
  [250, 20, 0.42, 30],
];
const SEA_STACK = 'M214,98 L219,72 L226,64 L234,70 L240,98Z';
const CLIFF =
  'M360,30 L296,38 L286,44 L288,60 L276,68 L278,84 L266,92 L260,112 H360Z';
const CLIFF_SHADOW = 'M360,34 L320,40 L326,64 L312,84 L316,112 H360Z';
const CLIFF_GRASS = 'M360,24 Q316,26 294,36 L285,45 Q320,38 360,42Z';
const NESTING_BIRD = 'M-2,0 Q-2,-3 -1,-4 L-2.6,-4.6 Q0,-6.4 0.6,-4 Q2,-2 3,0Z';

export function SeabirdScene(): ReactNode {
  return (
    <Scene sky={['#245688', '#5C9CC4', '#D4E8E4']}>
      <Water top={88} colors={['#3A8CA8', '#144C6C']} />
      <Shape d={SEA_STACK} color="#6A7480" />
      <Shape d={CLIFF} color="#565C68" />
      <Shape d={CLIFF_SHADOW} color="#3E4452" />
      <Shape d={CLIFF_GRASS} color="#6A9A54" />
      <Scatter
        motif={NESTING_BIRD}
        count={15}
        area={[288, 54, 70, 42]}
        scale={[0.7, 1]}
        color="#FAFCFF"
      />
      <Repeat
        motif={CLOUD}
        at={[
          [274, 114, 0.7],
          [332, 115, 0.9],
          [227, 99, 0.5],
        ]}
        color="#EEF8F8"
      />
      <Scatter
        motif={DISTANT_BIRD}
        count={8}
        area={[220, 34, 60, 28]}
        scale={[0.35, 0.6]}
        degrees={[-25, 25]}
        color="#FAFCFF"
      />
      <Repeat motif={BILL} at={GANNETS} color="#F6BC4A" />
      <Repeat motif={GANNET} at={GANNETS} color="#FFFFFF" />
      <Repeat motif={WING_TIPS} at={GANNETS} color="#1C2430" />
    </Scene>
  );
}
