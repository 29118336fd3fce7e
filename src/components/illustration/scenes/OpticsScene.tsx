import type { ReactNode } from 'react';
import { Bow, Hills, Pines, Repeat } from '../layers';
import { CLOUD } from '../motifs';
import { Disc } from '../primitives';
import { Scene } from '../Scene';

const BOW_COLORS = [
  '#F0665A',
  '#F8A24E',
  '#F9E27A',
  '#7CCB86',
  '#5AA6E0',
  '#8C78D0',
];

export function OpticsScene(): ReactNode {
  return (
    <Scene sky={['#2E4A70', '#5F86A6', '#D8E2CC']}>
      <Disc x={200} y={124} radius={92} color="#FFFFFF" opacity={0.14} />
      <Bow
        x={200}
        y={124}
        outerRadius={110}
        bandSpacing={3.4}
        bandWidth={3.6}
        colors={BOW_COLORS}
        opacity={0.85}
      />
      <Repeat
        motif={CLOUD}
        at={[
          [296, 66, 1.4],
          [62, 58, -0.9],
        ]}
        color="#EEF2F0"
      />
      <Hills profile={[80, 92, 98, 86, 92]} color="#6F9C8A" />
      <Hills profile={[104, 96, 108, 98]} color="#7FA850" />
      <Hills profile={[108, 116, 110, 104]} color="#35623C" />
      <Pines
        count={6}
        area={[288, 108, 72, 5]}
        scale={[0.7, 1.3]}
        color="#22482F"
      />
    </Scene>
  );
}
