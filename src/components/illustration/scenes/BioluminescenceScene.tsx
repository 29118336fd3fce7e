import type { ReactNode } from 'react';
import { Repeat, Scatter, Stars } from '../layers';
import { DOT, RIPPLE } from '../motifs';
import { createBandPath, type Placement } from '../paths';
import { Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const SHORELINE =
  'M0,108 C50,116 80,100 130,104 C190,110 210,92 260,94 C310,96 330,84 360,86';
const WAVE_CRESTS: Placement[] = [
  [70, 92, 4],
  [180, 84, 3.4],
  [280, 77, 2.6],
  [110, 75, 2],
];
const HEADLANDS =
  'M0,68 V44 Q30,38 54,52 Q84,56 110,68Z M270,68 Q310,54 360,56 V68Z';

export function BioluminescenceScene(): ReactNode {
  return (
    <Scene sky={['#060A22', '#10224A', '#1A4468']}>
      <Stars />
      <Shape d={HEADLANDS} color="#08122A" />
      <Gradient
        d={createBandPath(67, 120)}
        colors={['#08193A', '#0C5A90', '#22C4EE']}
      />
      <Repeat motif={RIPPLE} at={WAVE_CRESTS} color="#5CE6FF" opacity={0.8} />
      <Shape d={`${SHORELINE} V120 H0Z`} color="#091226" />
      <Stroke d={SHORELINE} width={13} color="#22C4EE" opacity={0.18} />
      <Stroke d={SHORELINE} width={6} color="#3CDCFF" opacity={0.5} />
      <Stroke d={SHORELINE} width={2} color="#D4FCFF" />
      <Scatter
        motif={DOT}
        count={130}
        area={[0, 76, 360, 40]}
        scale={[0.3, 0.9]}
        color="#8FF2FF"
      />
    </Scene>
  );
}
