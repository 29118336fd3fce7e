import type { ReactNode } from 'react';
import { Hills, Repeat, Scatter } from '../layers';
import { DOT, PUFF } from '../motifs';
import { Glow, Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const FOUNTAIN = 'M186,52 C188,40 190,14 199,12 C209,14 210,40 214,52Z';
const SPARK_TRAILS =
  'M196,50 Q186,14 172,30 M198,50 Q194,8 186,14 M200,50 V18 M202,50 Q208,4 217,16 M204,50 Q218,18 230,36';
const VOLCANO =
  'M50,116 C120,100 162,74 184,47 L194,50 L206,49 L215,46 C240,76 286,102 350,116Z';
const LAVA_FLOW =
  'M190,49 L208,49 C204,62 216,68 222,78 C228,90 252,94 262,108 L244,108 C238,96 220,94 215,81 Q210,72 202,66 C196,78 204,86 192,96 Q184,102 186,112 L166,112 C170,98 188,94 190,85 C190,72 196,64 190,49Z';

export function LavaScene(): ReactNode {
  return (
    <Scene sky={['#160F26', '#3E1830', '#9C3428']}>
      <Repeat
        motif={PUFF}
        at={[
          [208, 32, 13],
          [226, 18, 19],
          [256, 8, 24],
          [296, 0, 29],
        ]}
        color="#54283A"
      />
      <Glow x={200} y={44} radius={80} color="#FF6A28" opacity={0.8} />
      <Gradient
        d={FOUNTAIN}
        colors={['#FF6A28', '#FFA83C', '#FFE488']}
        opacities={[0.1, 0.9, 1]}
      />
      <Stroke d={SPARK_TRAILS} width={1} color="#FFD06A" />
      <Scatter
        motif={DOT}
        count={34}
        area={[166, 8, 68, 38]}
        scale={[0.4, 1.2]}
        color="#FFC05A"
      />
      <Hills profile={[88, 96, 100, 92, 84]} color="#4A1C2A" />
      <Shape d={VOLCANO} color="#26131F" />
      <Gradient d={LAVA_FLOW} colors={['#FFD460', '#FF7A24', '#D8341C']} />
      <Hills profile={[106, 112, 107, 105, 110]} color="#120A14" />
    </Scene>
  );
}
