import type { ReactNode } from 'react';
import { Mountains, Repeat, Scatter, Water } from '../layers';
import { DOT, RIPPLE } from '../motifs';
import { type Placement, repeatMotif } from '../paths';
import { Scene } from '../Scene';

const BODY =
  'M-16,-50 C-14,-60 2,-64 12,-58 C19,-54 24,-48 28,-41 Q22,-43 19,-42 C8,-36 -12,-38 -16,-50Z';
const WING =
  'M-7,-53 C2,-60 16,-56 29,-46 L21,-47 L25,-42 L16,-45 L18,-41 C8,-42 -3,-44 -7,-53Z';
const RAISED_NECK =
  'M-11,-43 C-28,-47 -27,-62 -19,-72 C-12,-80 -11,-88 -15,-88.4 Q-17,-85 -21,-85 L-24,-90 C-20,-96 -10,-95 -9,-87 C-8,-79 -13,-73 -16,-69 C-21,-61 -20,-54 -12,-56Z';
const RAISED_BILL =
  'M-23.4,-90.6 L-20.4,-85.2 Q-24,-85 -25.6,-79.6 Q-31,-86 -23.4,-90.6Z';
const RAISED_BILL_TIP =
  'M-27.8,-85.4 L-23.8,-83.6 L-25.4,-78.6 Q-28.4,-81.6 -27.8,-85.4Z';
const LOWERED_NECK =
  'M-11,-56 C-28,-60 -33,-44 -32,-30 Q-31,-20 -34,-13 C-36,-7 -32,-3 -28,-5 L-26,-9 Q-29,-11 -28.4,-16 C-26,-28 -32,-53 -13,-45Z';
const LOWERED_BILL = 'M-30,-4.4 L-26.4,-8.6 Q-25,-4 -20,-3 Q-26,0.6 -30,-4.4Z';
const LEGS =
  'M0,-40 L2.4,-40 L3,-21 L2,0 L0.6,0 L1,-21Z M4,-40 L6.4,-40 L19,-25 L-5,-22 L-7,-17 L-6.4,-23.4 L15.6,-26.2Z';
const UPRIGHT_BIRDS: Placement[] = [
  [218, 110, 1.02],
  [142, 108, -0.9],
  [324, 100, 0.4],
];
const FEEDING_BIRDS: Placement[] = [
  [68, 104, 0.56],
  [286, 101, 0.44],
];
const BIRDS = [...UPRIGHT_BIRDS, ...FEEDING_BIRDS];

export function FlamingoScene(): ReactNode {
  return (
    <Scene sky={['#0F3450', '#185C74', '#3C949C', '#8CC8BC']}>
      <Mountains
        at={[
          [96, 56, 0.7],
          [30, 46, 0.9],
          [304, 44, 0.95],
        ]}
        color="#2C647C"
      />
      <Water top={86} colors={['#28808C', '#0F4460']} />
      <Scatter
        motif={BODY + LEGS + RAISED_NECK}
        count={30}
        area={[0, 88, 360, 3]}
        scale={[0.09, 0.13]}
        color="#FCC8C8"
      />
      <Repeat
        motif={repeatMotif(RIPPLE, [
          [0, 0, 1.6],
          [2, 4, 1.1],
          [-1, 8, 1.8],
        ])}
        at={BIRDS}
        color="#FCB4B4"
        opacity={0.7}
      />
      <Repeat motif={LEGS} at={BIRDS} color="#FC909C" />
      <Repeat motif={RAISED_NECK} at={UPRIGHT_BIRDS} color="#FFBCBC" />
      <Repeat motif={LOWERED_NECK} at={FEEDING_BIRDS} color="#FFBCBC" />
      <Repeat motif={BODY} at={BIRDS} color="#FFBCBC" />
      <Repeat motif={WING} at={BIRDS} color="#F87C8C" />
      <Repeat motif={RAISED_BILL} at={UPRIGHT_BIRDS} color="#FFF0E4" />
      <Repeat
        motif={RAISED_BILL_TIP + repeatMotif(DOT, [[-19.4, -90, 0.7]])}
        at={UPRIGHT_BIRDS}
        color="#201824"
      />
      <Repeat motif={LOWERED_BILL} at={FEEDING_BIRDS} color="#201824" />
    </Scene>
  );
}
