import type { ReactNode } from 'react';
import { Group, Hills, Repeat, Scatter } from '../layers';
import { DOT } from '../motifs';
import { type Placement } from '../paths';
import { Shape } from '../primitives';
import { Scene } from '../Scene';

const BRANCHES =
  'M-6,0 Q-2,-10 -4,-20 C-12,-30 -30,-30 -46,-44 L-44,-45 Q-36,-38 -26,-35 L-29,-54 L-27,-54 L-22,-33.6 Q-10,-30 -3,-25 C-3,-38 -12,-46 -12,-62 L-10,-62 Q-9,-50 -3,-42 L8,-62 L10,-61 L-1,-37 L2,-25 Q10,-30 18,-35 L26,-56 L28,-55 L23,-36 Q36,-38 46,-45 L47,-43 C34,-31 14,-32 4,-18 Q2,-8 7,0Z';
const FLOWER_CLUSTER =
  'M-16,3 Q-18,0 -15,-2 Q-14,-5 -11,-4 Q-11.5,-7.5 -8,-8 Q-5,-11 -2,-8 Q0.5,-11.5 4,-9 Q8,-10 9,-6 Q12,-6 12,-3 Q15.5,-3.5 16,0 Q18,3 15,5 Q12,8 9,5 Q6,8 3,5 Q-0.5,7.5 -3,4 Q-5.5,7.5 -9,5 Q-13.5,7.5 -16,3Z';
const BACK_CLUSTERS: Placement[] = [
  [-50, -40, 1],
  [-28, -47, 1.4],
  [0, -52, 1.7],
  [28, -47, 1.4],
  [52, -40, 1],
];
const FRONT_CLUSTERS: Placement[] = [
  [-48, -48, 1],
  [-29, -59, 1.15],
  [0, -69, 1.3],
  [28, -59, 1.15],
  [49, -49, 1],
  [-1, -59, 1],
];
const LIT_CLUSTERS: Placement[] = FRONT_CLUSTERS.map(([x, y, scale]) => [
  x - 3,
  y - 4,
  scale * 0.64,
]);
const FALLEN_FLOWERS = 'M-62,1 C-50,-5 50,-5 62,1 C50,7 -50,7 -62,1Z';
const PALM =
  'M-1,0 Q1,-14 0,-28 Q-6,-28 -9,-21 Q-9,-29 -2,-30 Q-8,-32 -13,-28 Q-8,-36 0,-31 Q-1,-36 -6,-38 Q1,-38 1.4,-32 Q5,-38 11,-35 Q5,-34 3,-31 Q11,-32 14,-25 Q8,-29 3,-29 Q8,-26 8,-20 Q5,-26 1.4,-28 Q3,-14 1.4,0Z';

interface TreeProps {
  at: Placement;
  colors: [shadow: string, midtone: string, highlight: string];
}

function SpreadingTree({
  at,
  colors: [shadow, midtone, highlight],
}: TreeProps): ReactNode {
  return (
    <Group at={at}>
      <Shape d={FALLEN_FLOWERS} color={midtone} opacity={0.85} />
      <Scatter
        motif={DOT}
        count={40}
        area={[-66, -2, 132, 9]}
        scale={[0.5, 1]}
        color={highlight}
      />
      <Repeat motif={FLOWER_CLUSTER} at={BACK_CLUSTERS} color={shadow} />
      <Shape d={BRANCHES} color="#38242C" />
      <Repeat motif={FLOWER_CLUSTER} at={FRONT_CLUSTERS} color={midtone} />
      <Repeat motif={FLOWER_CLUSTER} at={LIT_CLUSTERS} color={highlight} />
      <Scatter
        motif={DOT}
        count={44}
        area={[-52, -60, 104, 22]}
        scale={[0.5, 1.1]}
        color={highlight}
      />
      <Scatter
        motif={DOT}
        count={16}
        area={[-56, -34, 112, 28]}
        scale={[0.5, 1]}
        color={midtone}
      />
    </Group>
  );
}

export function FloweringTreeScene(): ReactNode {
  return (
    <Scene sky={['#24648C', '#8CC4D4', '#FCF0CC', '#FCF0CC']}>
      <Hills profile={[84, 90, 86, 92, 82]} color="#B4D0B0" />
      <Repeat
        motif={PALM}
        at={[
          [112, 100, 0.8],
          [128, 100, -0.6],
          [246, 100, -0.75],
        ]}
        color="#6CA088"
      />
      <Hills profile={[98, 97, 99, 96]} color="#94B860" />
      <SpreadingTree
        at={[50, 103, -0.64]}
        colors={['#D89418', '#F8C428', '#FFE478']}
      />
      <SpreadingTree
        at={[314, 103, 0.62]}
        colors={['#A82824', '#E4482C', '#FC8450']}
      />
      <Hills profile={[114, 108, 105, 108, 113]} color="#548C48" />
      <SpreadingTree
        at={[182, 111, 1.22]}
        colors={['#4C3494', '#7858C8', '#A88CEC']}
      />
    </Scene>
  );
}
