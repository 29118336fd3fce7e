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
import { DISTANT_BIRD, DOT, RIPPLE } from '../motifs';
import { repeatMotif } from '../paths';
import { Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const BODY =
  'M-25,-61 C-24,-68 -14,-69 -12,-62 C-11,-57 -12,-53 -7,-51 C8,-52 20,-43 35,-37 L24,-34 C16,-28 6,-25 -3,-27 C-16,-29 -23,-38 -22,-48 Q-20,-55 -22,-57 L-25,-58Z';
const WING = 'M-11,-47 C0,-56 20,-45 38,-36 C20,-33 -8,-28 -11,-47Z';
const FEATHER_EDGES = repeatMotif('M-3,-1.6 Q2,-2 4,1 Q0,0 -3,-1.6Z', [
  [-3, -46, 1],
  [5, -46, 1],
  [0, -41, 1],
  [9, -42, 1.1],
  [17, -41, 1.1],
  [7, -37, 1.1],
  [17, -37, 1.3],
]);
const BILL = 'M-24,-61.6 Q-38,-56 -51,-54.6 L-51,-53.8 Q-37,-54.4 -24,-58Z';
const EYE = repeatMotif(DOT, [[-19.6, -62, 1]]);
const EYEBROW = 'M-24,-62.6 Q-20,-66.4 -14.6,-63 Q-20,-64.4 -24,-62.6Z';
const LEGS =
  'M-3,-28 L1,-28 L-0.2,-15 L-6.2,-1 L-3,0 L-14,0 L-7.6,-1.4 L-1.8,-15.4Z M3,-28 L7,-28 L11.8,-16 L12.8,-1 L15,0 L5,0 L11.4,-1.4 L10.2,-15.6Z';
const PROBING_SANDPIPER =
  'M-37,0 L-26,-17 C-29,-24 -22,-29 -16,-27 C-6,-38 10,-36 30,-39 C20,-30 16,-19 5,-16 L8,-9 L7,0 L5.4,0 L6,-9 L2,-15.4 L-1,-15 L-1,-9 L-5,0 L-6.6,0 L-3,-9 L-4,-15 Q-13,-15 -18,-17 L-23.6,-15.6Z';

export function ShorebirdScene(): ReactNode {
  return (
    <Scene sky={['#3C5480', '#94A8C0', '#FAE0BC', '#FAE0BC']}>
      <GlowingDisc x={112} y={66} radius={11} color="#FFF8DC" />
      <Scatter
        motif={DISTANT_BIRD}
        count={46}
        area={[226, 16, 128, 28]}
        scale={[0.2, 0.45]}
        degrees={[-25, 15]}
        color="#4C5878"
      />
      <Water top={78} colors={['#8CB0C0', '#E8DCC8', '#C8C4C0']} />
      <Reflection at={[112, 79, 0.7]} color="#FFF8DC" />
      <Hills profile={[97, 100, 95, 98, 92, 95]} color="#FCF8EC" />
      <Hills profile={[100, 102, 98, 100, 95, 97]} color="#BCA48C" />
      <Repeat
        motif={RIPPLE}
        at={[
          [70, 112, 5],
          [206, 113, 6],
          [320, 110, 4],
        ]}
        color="#E8DCC8"
      />
      <Repeat
        motif={PROBING_SANDPIPER}
        at={[
          [48, 107, -0.5],
          [122, 111, 0.66],
          [280, 108, -0.58],
          [332, 103, 0.42],
        ]}
        color="#54444C"
      />
      <Group at={[202, 112, 1.36]}>
        <Shape d={LEGS + BILL} color="#30242C" />
        <Gradient d={BODY} colors={['#B4582C', '#CC7038', '#C08C64']} />
        <Shape d={WING} color="#54403C" />
        <Shape d={FEATHER_EDGES + EYEBROW} color="#F0D0A4" />
        <Shape d={EYE} color="#1C1418" />
      </Group>
    </Scene>
  );
}
