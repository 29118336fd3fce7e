import type { ReactNode } from 'react';
import { Mountains, Repeat, Scatter, Water } from '../layers';
import { Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const GLACIER_SURFACE =
  'M168,40 Q190,36 204,42 C214,52 270,54 310,68 H56 C110,54 180,54 168,40Z';
const MORAINES = 'M182,42 C190,52 150,56 134,63 M194,43 C202,52 216,56 226,63';
const GLACIER_FRONT =
  'M56,100 L62,68 L78,63 L88,68 L102,61 L120,67 L136,62 L150,68 L170,61 L184,67 L204,62 L220,68 L238,61 L254,67 L272,62 L286,68 L302,65 L310,100Z';
const CREVASSE = 'M0,0 L5,10 L3,18 L6,32 L-3,32 L-1,16Z';
const ICE_HIGHLIGHT = 'M-4,0 L4,-1 L1,12 L0,24Z';
const ICEBERG = 'M-12,0 L-7,-5 L-2,-4 L2,-8 L8,-4 L12,0Z';

export function GlacierScene(): ReactNode {
  return (
    <Scene sky={['#2A5484', '#8CB4D0', '#E8F0F0']}>
      <Mountains
        at={[
          [130, 14, 1.1],
          [236, 8, 1.3],
        ]}
        color="#6F88A8"
        snowColor="#FAFCFF"
      />
      <Shape d={GLACIER_SURFACE} color="#EEF8FC" />
      <Stroke d={MORAINES} width={1} color="#A4C8DC" />
      <Mountains
        at={[
          [10, 28, 1.5],
          [356, 24, 1.6],
        ]}
        color="#3F5468"
        snowColor="#E4EEF6"
      />
      <Gradient d={GLACIER_FRONT} colors={['#D8F4FA', '#5CB8DC']} />
      <Scatter
        motif={CREVASSE}
        count={14}
        area={[66, 67, 234, 3]}
        scale={[0.9, 1.1]}
        color="#2F8CC0"
        opacity={0.5}
      />
      <Scatter
        motif={ICE_HIGHLIGHT}
        count={13}
        area={[68, 66, 230, 2]}
        scale={[0.7, 1.2]}
        color="#FFFFFF"
        opacity={0.8}
      />
      <Water top={97} colors={['#5CAAB8', '#1C5C78']} />
      <Repeat
        motif={ICEBERG}
        at={[
          [90, 110, 1],
          [206, 104, -0.8],
          [270, 114, 1.3],
          [150, 116, 0.6],
        ]}
        color="#EEF8FC"
      />
    </Scene>
  );
}
