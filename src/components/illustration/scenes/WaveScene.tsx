import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Repeat, Scatter, Water } from '../layers';
import { DOT, PUFF } from '../motifs';
import { Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const BARREL = 'M150,40 H205 C170,60 190,100 260,108 H120Z';
const WAVE_FACE =
  'M0,92 C70,90 104,22 172,20 C208,19 232,40 228,62 C216,44 190,42 178,58 C160,86 210,110 360,108 V120 H0Z';
const FLOW_LINES =
  'M50,98 C100,84 116,42 164,35 M96,104 C126,88 130,58 160,47 M160,66 C152,90 180,106 220,111 M142,80 C140,96 152,108 170,114';
const CREST =
  'M96,54 C120,30 144,17 172,17 C212,16 238,42 229,68 C224,54 216,50 208,47 Q208,38 196,39 Q192,29 180,33 Q172,24 160,30 C136,28 118,38 96,54Z';

export function WaveScene(): ReactNode {
  return (
    <Scene sky={['#24507A', '#6F9FB8', '#F6E0B8']}>
      <GlowingDisc x={296} y={50} radius={12} color="#FFF4D6" />
      <Water top={84} colors={['#3A8CA0', '#14506C']} />
      <Shape d={BARREL} color="#0F4662" />
      <Gradient d={WAVE_FACE} colors={['#3FB5B0', '#17708A', '#0C3A58']} />
      <Stroke d={FLOW_LINES} width={1.3} color="#9FE2D8" opacity={0.5} />
      <Shape d={CREST} color="#F8FCF6" />
      <Repeat
        motif={PUFF}
        at={[
          [196, 26, 8],
          [210, 33, 9],
          [221, 44, 9],
          [228, 56, 7],
          [230, 67, 4],
        ]}
        color="#F8FCF6"
      />
      <Scatter
        motif={DOT}
        count={26}
        area={[220, 34, 30, 52]}
        scale={[0.5, 1.5]}
        color="#F8FCF6"
      />
      <Hills profile={[112, 106, 116, 112, 100, 108]} color="#E4F4EE" />
      <Hills profile={[114, 110, 117, 115, 104, 110]} color="#0A3350" />
    </Scene>
  );
}
