import type { ReactNode } from 'react';
import { Group, Hills, Repeat, Scatter } from '../layers';
import { DOT, FISH } from '../motifs';
import { type Placement, repeatMotif } from '../paths';
import { Glow, Stroke } from '../primitives';
import { Scene } from '../Scene';

const CORAL_STEMS =
  'M0,0 Q-2,-14 1,-28 M0,-4 Q-12,-9 -13,-23 M0,-6 Q11,-11 13,-25 M-2,-3 Q-17,-4 -24,-14 M1,-2 Q17,-4 24,-15';
const CORAL_TIPS =
  'M0,-18 Q-5,-22 -6,-30 M0,-21 Q6,-25 6.6,-32 M1,-27 L0.6,-35 M-12,-18 Q-18,-20 -19,-26 M-13,-22 L-12.4,-30 M-8,-11 Q-6,-15 -7,-20 M12,-20 Q18,-22 19,-28 M13,-24 L12.6,-32 M7,-12 Q5,-16 6,-20 M-18,-8 Q-17,-12 -18,-16 M-21,-11 Q-27,-11 -30,-15 M-24,-14 L-25,-21 M17,-8 Q16,-12 18,-17 M21,-11 Q28,-12 30,-17 M24,-15 L25,-22';
const SEA_FAN = repeatMotif(
  'M0,0 Q-1,-16 0,-34 M0,-14 Q-4,-22 -4,-32 M0,-18 Q4,-24 4,-32',
  [
    [0, 0, 0.8, -52],
    [0, 0, 0.95, -26],
    [0, 0, 1],
    [0, 0, 0.95, 26],
    [0, 0, 0.8, 52],
  ],
);
const BRAIN_CORAL = 'M-20,4 C-22,-22 22,-22 20,4Z';
const BRAIN_GROOVES =
  'M-15,-3 Q-15,-9 -10,-8 Q-8,-14 -3,-11 Q2,-15 5,-11 Q11,-12 11,-7 Q16,-7 15,-2 M-10,0 Q-10,-5 -5,-4 Q-3,-9 1,-6 Q6,-8 6,-3 Q10,-3 10,1';
const BRAIN_CORALS: Placement[] = [
  [122, 115, 1.1],
  [254, 116, 0.9],
  [20, 116, 0.8],
];
const TUBE_SPONGES = repeatMotif('M-2,0 L-3.6,-22 Q0,-25 3.6,-22 L2,0Z', [
  [-4, 0, 0.7, -18],
  [0, 0, 1],
  [5, 0, 0.85, 15],
]);

export function SpawningScene(): ReactNode {
  return (
    <Scene sky={['#081638', '#0F3462', '#16587C']}>
      <Glow x={188} y={70} radius={120} color="#5CB8D0" opacity={0.4} />
      <Repeat
        motif={FISH}
        at={[
          [84, 40, 0.8, -6],
          [110, 26, 0.6],
          [112, 54, 0.55, -10],
          [290, 30, -0.8, 8],
          [316, 46, -0.55],
        ]}
        color="#5CA4C4"
      />
      <Stroke
        d={repeatMotif(CORAL_STEMS + CORAL_TIPS, [
          [20, 96, 0.7],
          [104, 104, 0.6],
          [254, 102, 0.7],
          [346, 92, 0.6],
        ])}
        width={1.8}
        color="#123C60"
      />
      <Hills profile={[92, 102, 94, 100, 88]} color="#123C60" />
      <Stroke
        d={repeatMotif(SEA_FAN, [
          [58, 116, 1.3, -8],
          [298, 117, 1.5, 6],
        ])}
        width={1.3}
        color="#A47CCC"
      />
      <Repeat
        motif={TUBE_SPONGES}
        at={[
          [90, 120, 1],
          [340, 118, 1.15],
        ]}
        color="#3FA8A0"
      />
      <Group at={[188, 114, 1.75]}>
        <Stroke d={CORAL_TIPS} width={2.2} color="#FCA088" />
        <Stroke d={CORAL_STEMS} width={3.2} color="#F47C6C" />
      </Group>
      <Repeat motif={BRAIN_CORAL} at={BRAIN_CORALS} color="#E8A458" />
      <Stroke
        d={repeatMotif(BRAIN_GROOVES, BRAIN_CORALS)}
        width={1}
        color="#A8643C"
      />
      <Hills profile={[114, 118, 111, 117, 115]} color="#081A34" />
      <Scatter
        motif={DOT}
        count={110}
        area={[20, -30, 330, 124]}
        scale={[0.4, 1]}
        color="#FFC4C4"
        opacity={0.6}
      />
      <Scatter
        motif={DOT}
        count={64}
        area={[134, 0, 110, 60]}
        scale={[0.7, 1.7]}
        color="#FFC8BC"
      />
    </Scene>
  );
}
