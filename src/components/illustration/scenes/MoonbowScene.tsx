import type { ReactNode } from 'react';
import { Bow, Pines, Stars, Water } from '../layers';
import { Glow, Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const CLIFF = 'M0,44 L90,34 L160,38 H200 L280,32 L360,42 V110 H0Z';
const WATERFALL = 'M162,38 H198 Q206,64 206,106 H154 Q154,64 162,38Z';
// A moonbow looks almost white to the eye, and the moon is behind the viewer.
const BOW_COLORS = ['#F0D0D4', '#F8F4E4', '#D8F0E8', '#C4CCF4'];

export function MoonbowScene(): ReactNode {
  return (
    <Scene sky={['#0C1238', '#303C78', '#303C78']}>
      <Stars />
      <Shape d={CLIFF} color="#141A38" />
      <Pines
        count={13}
        area={[10, 40, 140, 4]}
        scale={[0.5, 1]}
        color="#141A38"
      />
      <Pines
        count={12}
        area={[214, 39, 140, 4]}
        scale={[0.5, 1]}
        color="#141A38"
      />
      <Gradient d={WATERFALL} colors={['#44548C', '#7888B8']} />
      <Glow x={180} y={104} radius={70} color="#B8C4E8" />
      <Bow
        x={180}
        y={130}
        outerRadius={78}
        bandSpacing={2.6}
        bandWidth={2.7}
        colors={BOW_COLORS}
        opacity={0.75}
      />
      <Water top={104} colors={['#34447C', '#141A38']} />
    </Scene>
  );
}
