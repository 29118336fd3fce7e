import type { ReactNode } from 'react';
import { Group, Hills, Repeat, Scatter } from '../layers';
import { DOT, LEAF, PUFF } from '../motifs';
import { type Placement, repeatMotif } from '../paths';
import { Glow, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const BODY =
  'M-9,-42 C-17,-38 -19,-28 -18,-21 C-25,-22 -26,-14 -21,-3 L-26,0 L-25,2 L10,2 C22,0 22,-14 18,-26 C16,-36 12,-42 6,-45Z';
const CHEST = 'M-9,-38 C-15,-28 -13,-12 -7,-4 L4,-6 C6,-18 4,-32 0,-39Z';
const NEAR_LIMBS = 'M8,-35 Q10,-20 0,-18 L-11,-20 M12,-6 L-5,-15 L-6,0 L-11,2';
const HEAD =
  'M-4,-65 L-2,-62.6 L1,-63.6 L1.6,-61.6 Q9,-58 8.6,-49 L11,-44 L7,-43.4 L7,-40 L3,-39.6 Q-4,-34 -12,-39.6 L-16,-40 L-15.6,-43.4 L-19,-44 L-17,-49 Q-17,-61 -6,-62.6Z';
const EARS = repeatMotif(DOT, [
  [-17, -51, 3.2],
  [9.4, -51, 3.4],
]);
const FACE =
  'M-5,-55 C-1,-60 6,-55 3,-49 L1,-47 C3,-38 -13,-38 -11,-47 L-12.6,-49 C-15,-55 -9,-60 -5,-55Z';
const FEATURES =
  repeatMotif(DOT, [
    [-8.6, -52, 1.3],
    [-1.2, -52, 1.3],
    [-6, -47.4, 0.55],
    [-4, -47.4, 0.55],
  ]) + 'M-8,-44.4 Q-5,-43.8 -2,-44.4 Q-5,-42.8 -8,-44.4Z';
const TAIL = 'M15,-3 C28,2 30,16 24,23 C19,28 12,23 16,18';
const WALKING_MONKEY =
  'M29,-20 Q29,-23 26,-24 C27,-32 17,-33 15,-26 C8,-27 0,-23 -8,-25 C-16,-26 -18,-19 -16,-13 L-22,-8 L-22,0 L-16,0 L-19,-2 L-18,-6 L-10,-11 L-7,-8 L-9,0 L-1,0 L-5,-2 L-2,-9 L-4,-14 L6,-13 L4,-7 L5,0 L10,0 L8,-2 L8,-7 L11,-12 L15,-7 L18,0 L24,0 L20,-2 L17,-12 L17,-18 Q27,-15 29,-20Z';
const RAISED_TAIL =
  'M-13,-22 C-24,-26 -20,-42 -28,-43 C-34,-43 -35,-36 -30,-35';
const WALKING_MONKEYS: Placement[] = [
  [78, 72, 0.8, 2],
  [28, 70, 0.52, 4],
];
const BRANCHES =
  'M360,96 C300,98 250,84 200,85 C170,86 146,90 118,84 C146,94 172,92 200,92 C250,93 300,108 360,108Z M0,66 C40,72 90,75 132,66 C90,79 40,77 0,74Z';

export function PrimateScene(): ReactNode {
  return (
    <Scene sky={['#143C44', '#3C8078', '#B8D8A8', '#E8ECB8']}>
      <Glow x={192} y={48} radius={84} color="#FCF8CC" opacity={0.85} />
      <Hills profile={[80, 82, 84, 72, 56]} color="#84B498" />
      <Scatter
        motif={PUFF}
        count={20}
        area={[0, 98, 360, 12]}
        scale={[14, 22]}
        color="#589478"
      />
      <Scatter
        motif={PUFF}
        count={17}
        area={[0, 122, 360, 8]}
        scale={[14, 22]}
        color="#2C6450"
      />
      <Shape d={BRANCHES} color="#20342C" />
      <Repeat
        motif={LEAF}
        at={[
          [120, 85, 0.7, -95],
          [140, 90, 0.7, -130],
          [280, 94, 0.9, 20],
          [284, 95, 0.8, 65],
          [330, 99, 1.1, -15],
          [334, 99, 1, 35],
          [130, 66, 0.6, 70],
          [118, 69, 0.6, 25],
          [30, 74, 0.7, 170],
          [34, 74, 0.6, 130],
        ]}
        color="#1C4C38"
      />
      <Repeat motif={WALKING_MONKEY} at={WALKING_MONKEYS} color="#20342C" />
      <Stroke
        d={repeatMotif(RAISED_TAIL, WALKING_MONKEYS)}
        width={1.6}
        color="#20342C"
      />
      <Group at={[196, 85, 1.1]}>
        <Stroke d={TAIL} width={3.4} color="#8C4C24" />
        <Shape d={BODY} color="#8C4C24" />
        <Shape d={CHEST} color="#E0B078" />
        <Stroke d={NEAR_LIMBS} width={6.4} color="#B06830" />
        <Shape d={EARS} color="#D8987C" />
        <Shape d={HEAD} color="#A45C28" />
        <Shape d={FACE} color="#F4C8AC" />
        <Shape d={FEATURES} color="#2C1814" />
      </Group>
    </Scene>
  );
}
