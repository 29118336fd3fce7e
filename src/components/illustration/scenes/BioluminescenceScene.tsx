import type { ReactNode } from 'react';
import { Repeat, Scatter, Stars } from '../layers';
import { DOT, RIPPLE } from '../motifs';
import { createBandPath, SCENE_BOTTOM } from '../paths';
import { Glow, Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const HEADLANDS =
  'M0,60 V32 L18,30 L40,37 L52,36 L66,49 L80,52 L90,60Z M286,60 L302,53 L330,50 L342,44 L360,43 V60Z';
const WAVE_FACE =
  'M0,82 C70,82 108,72 138,54 C160,40 192,38 206,58 C240,72 300,72 360,72 V100 H0Z';
const CREST = 'M0,82 C70,82 108,72 138,54 C160,40 192,38 206,58';
const BARREL = 'M196,58 C184,48 164,56 164,70 C164,82 182,88 204,86Z';
const LIP =
  'M132,58 C158,36 196,34 210,58 Q216,70 214,82 L198,82 C200,62 190,50 174,53 Q168,48 158,52 Q146,51 132,58Z';
const FLOW_LINES =
  'M70,88 Q116,84 140,62 M112,89 Q140,80 150,60 M158,62 C154,76 160,86 176,90';
const WHITEWATER =
  'M-14,4 Q-12,-3 -5,-3 C-6,-14 4,-20 10,-16 C14,-25 26,-22 27,-16 Q36,-21 41,-14 Q50,-18 55,-12 Q64,-16 70,-11 Q80,-15 86,-10 Q98,-14 104,-10 Q120,-13 132,-10 L170,-10 L170,-7 C110,-5 60,4 -14,4Z';
const SHORELINE =
  'M0,110 C50,118 80,104 130,108 C190,114 210,102 260,104 C310,106 330,96 360,98';

export function BioluminescenceScene(): ReactNode {
  return (
    <Scene sky={['#060A22', '#10224A', '#1A4468']}>
      <Stars />
      <Shape d={HEADLANDS} color="#060E22" />
      <Gradient
        d={createBandPath(59, SCENE_BOTTOM)}
        colors={['#08193A', '#0A2C58', '#0A2C58', '#1CA4DC']}
      />
      <Repeat
        motif={RIPPLE}
        at={[
          [40, 70, 2.4],
          [92, 65, 1.6],
          [310, 64, 2],
        ]}
        color="#3CC4F0"
        opacity={0.7}
      />
      <Gradient d={WAVE_FACE} colors={['#34D4FC', '#1074B8', '#0A2C58']} />
      <Stroke d={FLOW_LINES} width={0.9} color="#8FF2FF" opacity={0.5} />
      <Gradient
        d={BARREL}
        colors={['#061838', '#0A2C58']}
        opacities={[1, 0.2]}
      />
      <Glow x={214} y={68} radius={64} color="#22C4EE" opacity={0.5} />
      <Shape d={`${SHORELINE} V120 H0Z`} color="#091226" />
      <Stroke d={CREST + SHORELINE} width={9} color="#22C4EE" opacity={0.18} />
      <Stroke d={CREST + SHORELINE} width={4} color="#3CDCFF" opacity={0.5} />
      <Stroke d={CREST + SHORELINE} width={1.4} color="#D4FCFF" />
      <Repeat
        motif={WHITEWATER}
        at={[[202, 84, 1.35]]}
        color="#28B8F0"
        opacity={0.7}
      />
      <Gradient d={LIP} colors={['#E4FEFF', '#8FF2FF']} />
      <Repeat motif={WHITEWATER} at={[[200, 83, 0.95]]} color="#A4F4FF" />
      <Scatter
        motif={DOT}
        count={50}
        area={[186, 44, 110, 26]}
        scale={[0.3, 0.9]}
        color="#8FF2FF"
      />
      <Scatter
        motif={DOT}
        count={150}
        area={[0, 82, 360, 36]}
        scale={[0.25, 0.8]}
        color="#8FF2FF"
      />
    </Scene>
  );
}
