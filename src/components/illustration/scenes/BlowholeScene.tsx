import type { ReactNode } from 'react';
import { Group, Repeat, Scatter, Water } from '../layers';
import { CLOUD, DOT, PUFF, RIPPLE } from '../motifs';
import { type Placement } from '../paths';
import { Glow, Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const JET =
  'M-7,0 C-8,-24 -16,-44 -20,-62 C-20,-90 20,-90 22,-62 C17,-44 9,-24 8,0Z';
const JET_STREAK = 'M0,0 Q-2.4,-50 0,-84 Q2.4,-50 0,0Z';
const MIST: Placement[] = [
  [0, -70, 16],
  [-15, -56, 14],
  [18, -58, 17],
  [38, -50, 13],
  [54, -42, 8],
  [4, -36, 19],
];
const BILLOWS: Placement[] = [
  [1, -71, 10],
  [-11, -59, 9],
  [12, -58, 10],
  [-7, -44, 9],
  [8, -41, 9],
  [0, -26, 11],
];
const SHELF =
  'M96,120 L104,100 L118,92 L150,87 L214,86 L252,82 L278,72 L310,69 L326,60 L360,57 V120Z';
const SHELF_TOP =
  'M104,100 L118,92 L150,87 L214,86 L252,82 L278,72 L310,69 L326,60 L360,57 V66 L332,68 L316,78 L286,81 L264,93 L232,97 L212,104 L170,103 L150,106 L128,100Z';
const SHELF_CRACKS =
  'M128,100 L134,120 H122Z M232,97 L242,120 H222 L230,110Z M286,81 L296,102 L290,120 H274 L286,102Z M332,68 L344,94 L338,120 H326 L334,94Z M164,120 L172,110 L186,107 L198,112 L204,120Z';
const VENT_RIM =
  'M158,99 L164,92 L172,91 L178,95 L190,95 L197,90 L206,93 L210,99 Q184,103 158,99Z';
const WHITECAP =
  'M-40,2 Q-16,0 -4,-5 Q6,-8 12,-2 Q22,1 40,2 Q20,4 8,1 Q2,-3 -4,-1 Q-18,4 -40,2Z';

export function BlowholeScene(): ReactNode {
  return (
    <Scene sky={['#1C4878', '#3474A4', '#94C0D4', '#F4E8CC']}>
      <Repeat
        motif={CLOUD}
        at={[
          [76, 52, 0.8],
          [312, 30, -0.8],
        ]}
        color="#E4F0F4"
        opacity={0.7}
      />
      <Water top={68} colors={['#2C8CA8', '#10506C']} />
      <Repeat
        motif={WHITECAP}
        at={[
          [116, 76, 0.45],
          [40, 82, 0.6],
          [34, 101, 0.9],
        ]}
        color="#E4F6F4"
      />
      <Shape d={SHELF} color="#3C343C" />
      <Shape d={SHELF_TOP} color="#786460" />
      <Shape d={SHELF_CRACKS} color="#241E28" />
      <Repeat
        motif={RIPPLE}
        at={[
          [140, 94, 1.4],
          [148, 99, 0.9],
          [228, 91, 1.5],
        ]}
        color="#B8DCE0"
      />
      <Group at={[184, 96, 1]}>
        <Glow x={6} y={-52} radius={56} color="#FFFFFF" opacity={0.35} />
        <Repeat motif={PUFF} at={MIST} color="#FFFFFF" opacity={0.3} />
        <Repeat motif={PUFF} at={BILLOWS} color="#E4F4FC" opacity={0.6} />
        <Gradient
          d={JET}
          colors={['#FFFFFF', '#E4F4FC', '#FFFFFF']}
          opacities={[0, 0.6, 1]}
        />
        <Scatter
          motif={JET_STREAK}
          count={15}
          area={[-4, 0, 9, 2]}
          scale={[0.7, 1.04]}
          degrees={[-11, 11]}
          color="#FFFFFF"
        />
        <Scatter
          motif={JET_STREAK}
          count={18}
          area={[-4, 0, 9, 2]}
          scale={[0.3, 0.6]}
          degrees={[-30, 30]}
          color="#FFFFFF"
          opacity={0.7}
        />
        <Scatter
          motif={DOT}
          count={110}
          area={[-36, -86, 86, 72]}
          scale={[0.3, 0.9]}
          color="#FFFFFF"
        />
      </Group>
      <Shape d={VENT_RIM} color="#4C4044" />
      <Repeat
        motif={CLOUD}
        at={[
          [94, 120, 1.7],
          [178, 121, 0.9],
        ]}
        color="#B8DCE0"
      />
      <Repeat
        motif={CLOUD}
        at={[
          [88, 122, 1.4],
          [150, 122, 0.9],
        ]}
        color="#FFFFFF"
      />
    </Scene>
  );
}
