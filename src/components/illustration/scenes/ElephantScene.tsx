import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Repeat, Scatter } from '../layers';
import { ACACIA, DOT, GRASS } from '../motifs';
import { type Placement, repeatMotif } from '../paths';
import { Scene } from '../Scene';

const ELEPHANT =
  'M-30,-70 C-38,-76 -50,-72 -53,-61 C-57,-52 -59,-42 -59,-30 C-59,-22 -59,-16 -64,-14 L-67,-15 L-68,-11 C-58,-7 -53,-16 -52,-27 Q-51,-36 -47,-42 L-42,-41 Q-36,-42 -31,-40 Q-28,-34 -27,-29 L-31,-14 L-33,0 L-21,0 L-20,-13 L-15,-26 Q2,-21 18,-28 Q22,-20 28,-14 L30,0 L42,0 L39,-16 Q37,-26 40,-36 L42,-47 Q44,-38 43,-28 L45,-21 L46,-29 C46,-42 45,-54 39,-61 C30,-72 16,-69 4,-67 C-8,-67 -18,-74 -30,-70Z';
const FAR_LEGS =
  'M-19,-30 L-6,-28 L-6,-14 L-3,0 L-15,0 L-16,-13Z M13,-30 L28,-28 L23,-14 L22,0 L10,0 L12,-14Z';
const EAR =
  'M-36,-67 C-28,-77 -12,-74 -10,-62 C-9,-52 -17,-48 -22,-38 C-28,-36 -31,-45 -35,-49 Q-38,-58 -36,-67Z';
const TUSK = 'M-48,-46 Q-55,-35 -69,-37 Q-55,-30 -45,-43Z';
const EYE = repeatMotif(DOT, [[-46, -57, 1]]);
const ELEPHANTS: Placement[] = [
  [204, 110, 1.2],
  [92, 111, 0.52],
];

export function ElephantScene(): ReactNode {
  return (
    <Scene sky={['#5C3450', '#D07C58', '#FCD088', '#FCD088']}>
      <GlowingDisc x={98} y={42} radius={17} color="#FFF0C0" />
      <Hills profile={[86, 88, 84, 66, 80]} color="#E0A070" />
      <Repeat
        motif={ACACIA}
        at={[
          [316, 98, 1.1],
          [28, 96, -0.55],
        ]}
        color="#94543C"
      />
      <Hills profile={[94, 96, 95, 96]} color="#C88448" />
      <Hills profile={[110, 108, 107, 110]} color="#8C5434" />
      <Repeat motif={FAR_LEGS} at={ELEPHANTS} color="#30222A" />
      <Repeat motif={ELEPHANT} at={ELEPHANTS} color="#48363E" />
      <Repeat motif={EAR} at={ELEPHANTS} color="#665054" />
      <Repeat motif={EYE} at={ELEPHANTS} color="#140C10" />
      <Repeat motif={TUSK} at={[ELEPHANTS[0]]} color="#FFF8E4" />
      <Scatter
        motif={GRASS}
        count={36}
        area={[0, 118, 360, 5]}
        scale={[0.4, 0.9]}
        color="#48281F"
      />
    </Scene>
  );
}
