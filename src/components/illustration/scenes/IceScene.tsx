import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Pines, Repeat, Scatter } from '../layers';
import { DOT, PINE } from '../motifs';
import { createBandPath, type Placement, SCENE_BOTTOM } from '../paths';
import { Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const ICICLE = 'M-3,0 L3,0 L1.5,12 L0,30 L-1.4,14Z';
const CLIFF =
  'M0,54 L40,48 L62,36 L98,34 L118,26 H248 L274,38 L296,42 L316,58 L360,68 V96 H0Z';
const CLIFF_SHADOWS =
  'M118,26 H142 V96 H108 L118,68 L114,48Z M224,26 H248 L252,52 L248,70 L258,96 H224Z M62,38 L76,38 L72,62 L80,96 H58 L64,64Z M282,40 L296,42 L298,68 L306,96 H284 L288,66Z';
const ICEFALL =
  'M140,24 H226 C232,44 228,70 238,96 H128 C138,70 134,44 140,24Z';
const SNOW_CAP =
  'M0,50 Q24,48 38,44 Q52,31 64,31 L96,29 C112,18 132,16 156,18 C180,14 206,17 226,17 C250,17 262,28 276,33 Q292,34 300,39 Q308,50 320,54 L360,63 V72 Q336,70 314,63 Q302,58 294,48 Q276,48 262,39 Q250,38 242,31 Q226,34 214,28 Q196,32 182,28 Q164,33 150,29 Q134,34 124,31 Q110,42 94,40 Q80,44 66,41 Q54,52 40,54 Q20,60 0,58Z';
const ICE_MOUND =
  'M112,98 Q122,88 136,90 Q146,81 160,87 Q180,78 198,87 Q214,81 226,90 Q244,88 254,98 Q184,103 112,98Z';
const ICEFALL_REFLECTION = 'M130,98 H236 L226,120 H140Z';
const ICE_CRACKS =
  'M70,120 L112,109 L170,107 L196,113 L188,120 M112,109 L92,102 L56,100 M196,113 L262,107 L300,112 L340,106 M262,107 L280,100';
const SNOWDRIFTS = 'M0,104 Q50,104 84,120 H0Z M360,108 Q324,108 300,120 H360Z';
const SNOWY_PINES: Placement[] = [
  [18, 110, 2.2],
  [46, 114, 1.4],
  [342, 114, 1.8],
];

export function IceScene(): ReactNode {
  return (
    <Scene sky={['#28487C', '#7098C8', '#E4D8E4', '#F4E0E4']}>
      <GlowingDisc x={322} y={26} radius={9} color="#FFFBF0" />
      <Hills profile={[44, 60, 60, 48]} color="#B4C8E4" />
      <Shape d={CLIFF} color="#3A5884" />
      <Shape d={CLIFF_SHADOWS} color="#28406C" />
      <Gradient d={ICEFALL} colors={['#3C88C0', '#84CCEC']} />
      <Scatter
        motif={ICICLE}
        count={11}
        area={[138, 25, 90, 1]}
        scale={[1.7, 2.4]}
        color="#B4E4F8"
      />
      <Scatter
        motif={ICICLE}
        count={14}
        area={[136, 25, 94, 2]}
        scale={[0.7, 1.5]}
        color="#F0FAFF"
      />
      <Scatter
        motif={ICICLE}
        count={26}
        area={[112, 26, 142, 1]}
        scale={[0.4, 0.8]}
        color="#F0FAFF"
      />
      <Shape d={SNOW_CAP} color="#FAFCFF" />
      <Pines
        count={10}
        area={[0, 90, 112, 3]}
        scale={[0.8, 1.4]}
        color="#A4C0E0"
      />
      <Pines
        count={9}
        area={[256, 90, 104, 3]}
        scale={[0.8, 1.4]}
        color="#A4C0E0"
      />
      <Hills profile={[88, 91, 92, 88]} color="#F4F8FC" />
      <Gradient
        d={createBandPath(95, SCENE_BOTTOM)}
        colors={['#84C4E4', '#2F7CB4']}
      />
      <Gradient
        d={ICEFALL_REFLECTION}
        colors={['#FFFFFF', '#FFFFFF']}
        opacities={[0.45, 0]}
      />
      <Stroke d={ICE_CRACKS} width={0.8} color="#FFFFFF" opacity={0.8} />
      <Gradient d={ICE_MOUND} colors={['#FFFFFF', '#D4ECF8']} />
      <Shape d={SNOWDRIFTS} color="#FAFCFF" />
      <Repeat motif={PINE} at={SNOWY_PINES} color="#FAFCFF" />
      <Scatter
        motif={DOT}
        count={60}
        area={[0, -40, 360, 120]}
        scale={[0.4, 1]}
        color="#FFFFFF"
        opacity={0.8}
      />
    </Scene>
  );
}
