import type { ReactNode } from 'react';
import { Hills, Pines, Repeat, Water } from '../layers';
import { CLOUD, PINE } from '../motifs';
import { Glow, Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const BACK_WALL = 'M100,32 H290 V110 H100Z';
const WATERFALL = 'M164,31 Q196,28 228,31 Q236,60 236,104 H158 Q158,60 164,31Z';
const FLOW_LINES =
  'M172,36 Q169,54 169,76 M184,46 L182,90 M196,34 V66 M208,50 L210,88 M220,36 Q224,54 224,74';
const CLIFFS =
  'M0,34 L90,24 L162,28 L158,48 L148,56 L150,78 L136,106 H0Z M360,30 L290,22 L230,28 L236,46 L246,56 L245,80 L260,106 H360Z';
const CLIFF_SHADOWS =
  'M112,34 L118,62 L106,104 H84 L98,66Z M50,38 L58,70 L44,104 H28 L42,68Z M280,32 L274,60 L288,104 H308 L290,62Z M330,36 L326,66 L342,104 H354 L338,64Z';
const CLIFF_GRASS =
  'M0,32 L90,22 L163,27 Q150,38 130,34 Q110,44 84,36 Q50,48 0,44Z M360,28 L290,20 L229,27 Q244,38 264,33 Q300,44 360,40Z';

export function WaterfallScene(): ReactNode {
  return (
    <Scene sky={['#2A6088', '#9CC8D0', '#E8F0D8']}>
      <Hills profile={[22, 14, 28, 16, 24]} color="#6C9C8C" />
      <Shape d={BACK_WALL} color="#3F5558" />
      <Gradient d={WATERFALL} colors={['#8FD0DC', '#E4F6F6', '#FFFFFF']} />
      <Stroke d={FLOW_LINES} width={1.6} color="#6FB8CC" opacity={0.7} />
      <Shape d={CLIFFS} color="#5E6A62" />
      <Shape d={CLIFF_SHADOWS} color="#4A5854" />
      <Shape d={CLIFF_GRASS} color="#4A8248" />
      <Pines
        count={10}
        area={[60, 28, 92, 3]}
        scale={[0.5, 1]}
        color="#285838"
      />
      <Pines
        count={12}
        area={[242, 27, 118, 4]}
        scale={[0.5, 1]}
        color="#285838"
      />
      <Water top={100} colors={['#6CC0C0', '#1F7480']} />
      <Glow x={197} y={98} radius={56} color="#FFFFFF" />
      <Repeat
        motif={CLOUD}
        at={[
          [172, 105, 1.1],
          [222, 105, 1.1],
        ]}
        color="#FFFFFF"
      />
      <Hills profile={[98, 114, 130, 116, 100]} color="#1C402C" />
      <Repeat
        motif={PINE}
        at={[
          [20, 106, 1.8],
          [46, 112, 1.3],
          [316, 112, 1.4],
          [342, 106, 2],
        ]}
        color="#1C402C"
      />
    </Scene>
  );
}
