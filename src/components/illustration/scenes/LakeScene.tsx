import type { ReactNode } from 'react';
import {
  GlowingDisc,
  Hills,
  Mountains,
  Reflection,
  Repeat,
  Water,
} from '../layers';
import { CLOUD, GRASS } from '../motifs';
import { Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const MOUNTAIN_REFLECTIONS =
  'M12,72 L26,78 L37,89 L50,98 L60,87 L65,87 L87,72Z M166,72 L188,90 L196,88 L210,103 L215,104 L226,114 L239,100 L245,100 L262,84 L270,83 L276,81 L287,93 L300,102 L310,91 L315,91 L329,78 L342,72Z';
const FAR_SHORELINE = 'M0,72 H360';

export function LakeScene(): ReactNode {
  return (
    <Scene sky={['#34548C', '#A49CC4', '#FCD2B4', '#FCD2B4']}>
      <GlowingDisc x={136} y={50} radius={9} color="#FFF6E0" />
      <Repeat
        motif={CLOUD}
        at={[
          [110, 28, 0.9],
          [310, 22, -0.7],
        ]}
        color="#FDE6DC"
        opacity={0.85}
      />
      <Mountains
        at={[
          [50, 46, 0.8],
          [300, 42, 0.8],
          [226, 30, 1],
        ]}
        color="#8A6E94"
      />
      <Water top={72} colors={['#BFE8DC', '#4CB8BC', '#1F7C98']} />
      <Shape d={MOUNTAIN_REFLECTIONS} color="#3F5C8C" opacity={0.35} />
      <Reflection at={[136, 74, 0.7]} color="#FFF6E0" />
      <Stroke d={FAR_SHORELINE} width={1} color="#FFF3E4" />
      <Hills profile={[102, 114, 124, 118, 106]} color="#F0DCBC" />
      <Hills profile={[108, 119, 126, 122, 112]} color="#7A6048" />
      <Repeat
        motif={GRASS}
        at={[
          [14, 112, 1.3],
          [32, 114, 1],
          [330, 118, 1.1],
          [348, 116, 1.5],
        ]}
        color="#3E4A30"
      />
    </Scene>
  );
}
