import type { ReactNode } from 'react';
import { Hills, Pines, Repeat, Scatter } from '../layers';
import { CLOUD, DOT, PUFF } from '../motifs';
import { Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const POOL =
  'M-22,0 C-22,-3 -8,-4 2,-3.6 C14,-4 22,-2 22,0 C22,3 8,4 -2,3.6 C-12,4 -22,2.4 -22,0Z';
const JET =
  'M222,92 Q218,66 209,48 Q218,56 221,66 Q218,36 226,8 Q235,36 232,62 Q236,48 243,40 Q234,66 231,92Z';
const FLOW_LINES = 'M225,86 L224,50 M228,76 L229,36';
const CONE = 'M186,102 Q210,98 219,89 H234 Q246,99 274,102 Q230,108 186,102Z';
const STEAM =
  'M92,98 C86,90 98,86 92,76 M110,96 C104,86 116,82 110,70 M128,98 C122,90 134,86 128,78';

export function GeothermalScene(): ReactNode {
  return (
    <Scene sky={['#28548C', '#6CA0C8', '#F0E4CC']}>
      <Hills profile={[64, 74, 78, 68, 62]} color="#7C98A0" />
      <Pines
        count={46}
        area={[0, 84, 360, 4]}
        scale={[0.45, 0.85]}
        color="#35584C"
      />
      <Hills profile={[85, 84, 86, 84]} color="#E4D0AC" />
      <Repeat
        motif={PUFF}
        at={[
          [240, 62, 13],
          [250, 42, 18],
          [272, 28, 19],
          [300, 22, 14],
        ]}
        color="#FFFFFF"
        opacity={0.45}
      />
      <Repeat
        motif={PUFF}
        at={[
          [227, 18, 9],
          [224, 32, 13],
          [230, 48, 14],
          [224, 64, 12],
          [228, 79, 11],
        ]}
        color="#E8F4FA"
        opacity={0.85}
      />
      <Shape d={JET} color="#FFFFFF" />
      <Stroke d={FLOW_LINES} width={1} color="#A4D0E8" />
      <Repeat motif={CLOUD} at={[[227, 94, 0.8]]} color="#FFFFFF" />
      <Scatter
        motif={DOT}
        count={26}
        area={[200, 30, 54, 48]}
        scale={[0.4, 1]}
        color="#FFFFFF"
      />
      <Shape d={CONE} color="#B4946C" />
      <Repeat motif={POOL} at={[[108, 104, 3.6]]} color="#D8702C" />
      <Repeat motif={POOL} at={[[108, 104, 2.9]]} color="#F4C444" />
      <Repeat motif={POOL} at={[[108, 104, 2.3]]} color="#5CC8B8" />
      <Repeat motif={POOL} at={[[108, 104, 1.5]]} color="#1F7CBC" />
      <Stroke d={STEAM} width={2.4} color="#FFFFFF" opacity={0.6} />
    </Scene>
  );
}
