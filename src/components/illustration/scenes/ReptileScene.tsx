import type { ReactNode } from 'react';
import {
  GlowingDisc,
  Group,
  Hills,
  Reflection,
  Repeat,
  Scatter,
  Water,
} from '../layers';
import { GRASS, PUFF, RIPPLE, TREE_CROWN } from '../motifs';
import { repeatMotif } from '../paths';
import { Disc, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const CROCODILE =
  'M-84,-22 C-85,-27 -80,-28 -78,-25 Q-66,-21 -58,-22 C-56,-28 -49,-28 -47,-24 Q-40,-24 -35,-22 C-16,-28 10,-28 30,-21 C48,-17 68,-16 78,-8 C86,0 72,7 44,6 C60,3 70,0 66,-3 C56,-7 40,-3 26,-3 C6,0 -18,0 -36,-4 Q-46,-3 -56,-6 L-82,-8 Q-85,-10 -83,-12 L-62,-12 L-49,-14 L-62,-16Z';
const BELLY =
  'M-83,-9 L-56,-8 Q-44,-7 -36,-9 C-14,-5 8,-6 26,-8 Q52,-11 66,-3 C56,-7 40,-3 26,-3 C6,0 -18,0 -36,-4 Q-46,-3 -56,-6 L-82,-8Z';
const LEGS = repeatMotif(
  'M-4,-14 C2,-18 10,-12 9,-6 L4,2 L-10,3 L-7,1 L-11,0 L-2,-2 L1,-6 Q-5,-8 -4,-14Z',
  [
    [-26, 0, 1],
    [22, 0, 1.15],
  ],
);
const SCUTES = repeatMotif('M-3,1 L0.6,-3 L3,1Z', [
  [-31, -23, 0.8, -14],
  [-25, -24.4, 0.9, -10],
  [-18, -25.4, 1, -6],
  [-11, -26, 1],
  [-4, -26.2, 1],
  [3, -26, 1],
  [10, -25.2, 1, 8],
  [17, -24.2, 1, 10],
  [24, -22.6, 1, 14],
  [31, -20.6, 1.1, 14],
  [38, -19.2, 1.2, 10],
  [46, -17.8, 1.3, 10],
  [54, -16.4, 1.3, 12],
  [62, -14.6, 1.2, 16],
  [69, -12.4, 1.1, 22],
  [75, -9.6, 1, 36],
]);
const TEETH = repeatMotif('M-1,0 L0,2.6 L1,0Z', [
  [-81, -21.4, 1],
  [-76.6, -20.2, 1.1],
  [-72, -19, 0.9],
  [-67.6, -17.8, 1],
  [-63, -16.5, 0.8],
  [-79, -11.8, 1, 180],
  [-74, -11.8, 0.9, 180],
  [-69.6, -11.8, 0.8, 180],
]);
const SCALE_ROWS = repeatMotif(
  'M-2,-21 L2,-21 L2,-19 L-2,-19Z M-1,-17 L3,-17 L3,-15.4 L-1,-15.4Z',
  [
    [-32, 2, 1],
    [-24, 0, 1],
    [-17, -1, 1],
    [-10, -1, 1],
    [-3, -1, 1],
    [4, -1, 1],
    [11, 0, 1],
    [18, 1, 1],
    [36, 5, 1],
    [43, 6, 1],
    [50, 5, 0.9],
    [57, 4, 0.8],
  ],
);

export function ReptileScene(): ReactNode {
  return (
    <Scene sky={['#3C5050', '#A8A868', '#FAE098', '#FAE098']}>
      <GlowingDisc x={224} y={36} radius={15} color="#FFF8D0" />
      <Scatter
        motif={PUFF}
        count={44}
        area={[0, 59, 360, 4]}
        scale={[7, 13]}
        color="#94A464"
      />
      <Repeat
        motif={TREE_CROWN}
        at={[
          [24, 80, 1.1],
          [70, 78, 0.75],
          [330, 82, 1.25],
        ]}
        color="#5C7C4C"
      />
      <Water top={63} colors={['#C8D098', '#4C8C7C', '#4C8C7C']} />
      <Reflection at={[224, 64, 0.7]} color="#FFF8D0" />
      <Hills profile={[98, 84, 82, 86, 94]} color="#ECCC8C" />
      <Hills profile={[112, 118, 117, 110]} color="#C8A068" />
      <Repeat motif={RIPPLE} at={[[192, 104, 9]]} color="#C8A068" />
      <Group at={[204, 103, 1.2]}>
        <Shape d={SCUTES} color="#243420" />
        <Shape d={TEETH} color="#FFFFFF" />
        <Shape d={CROCODILE} color="#40582C" />
        <Shape d={BELLY} color="#98A050" />
        <Shape d={SCALE_ROWS} color="#647C38" />
        <Shape d={LEGS} color="#2C4024" />
        <Disc x={-52.6} y={-23.4} radius={1.8} color="#F8D048" />
        <Stroke d="M-52.6,-24.6 V-22.2" width={0.8} color="#141C10" />
      </Group>
      <Scatter
        motif={GRASS}
        count={6}
        area={[0, 120, 70, 3]}
        scale={[1.2, 2.4]}
        color="#2C4024"
      />
      <Scatter
        motif={GRASS}
        count={5}
        area={[306, 120, 54, 3]}
        scale={[1.2, 2.4]}
        color="#2C4024"
      />
    </Scene>
  );
}
