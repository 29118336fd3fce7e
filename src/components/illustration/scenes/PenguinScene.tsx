import type { ReactNode } from 'react';
import { Group, Hills, Repeat, Water } from '../layers';
import { RIPPLE } from '../motifs';
import { type Placement } from '../paths';
import { Disc, Glow, Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const BODY =
  'M-15,-83 C-12,-89 -2,-91 3,-85 C7,-80 7,-74 10,-68 C18,-56 21,-36 19,-18 C18,-10 21,-4 27,0 L10,-1 L9,1 L-16,1 Q-14,-2 -7,-3 C-17,-11 -21,-28 -19,-44 C-18,-56 -13,-64 -10,-71 Q-9,-76 -14,-77.5 L-29,-75.5 Q-23,-81 -15,-83Z';
const BELLY =
  'M-10,-71 C-13,-64 -19,-56 -20,-44 C-22,-28 -18,-10 -8,-2.5 L8,-2.5 C14,-16 10,-40 4,-58 Q1,-68 -3,-73Z';
const BELLY_SHADOW =
  'M-8,-2.5 L8,-2.5 C14,-16 10,-40 3,-60 C-8,-46 6,-18 -8,-2.5Z';
const FLIPPER = 'M3,-61 C-3,-50 -1,-32 6,-18 C11,-30 14,-50 9,-62Z';
const EAR_AND_BILL_PATCHES =
  'M-1,-84 C4,-84 4,-76 -1,-72 Q-6,-68 -12,-67 L-10,-71 Q-3,-74 -3,-79 Q-3,-83 -1,-84Z M-25,-76.4 L-14,-80 L-14,-78Z';
const CHICK_BODY = 'M-6,-29 C-12,-22 -16,-6 -9,0 L9,0 C16,-6 13,-22 6,-29Z';
const CHICK_HEAD =
  'M-7,-27 C-10,-40 4,-43 7,-36 L12,-35.5 L7.5,-33 L6.5,-28 Q0,-25 -7,-27Z';
const CHICK_FACE =
  'M-3,-29 C-6,-36 2,-39 4,-34 L7.4,-32.6 L6.6,-27.6 Q1,-25 -3,-29Z';
const CHICK_FLIPPER = 'M-4,-23 Q-11,-16 -8,-7 Q-1,-14 -4,-23Z';
const CLIFFS =
  'M0,58 L48,56 L52,61 L104,62 L110,70 L128,72 L134,90 H0Z M360,64 L306,66 L300,73 L284,75 L280,90 H360Z';
const CLIFF_SHADOWS =
  'M20,58 L28,90 H12Z M52,61 L66,90 H46Z M104,62 L110,70 L128,72 L134,90 H96Z M326,66 L336,90 H320Z';
const ADULTS: Placement[] = [
  [212, 110, 1.08],
  [58, 103, -0.42],
  [88, 104, 0.45],
  [116, 98, -0.3],
  [282, 100, -0.34],
  [318, 105, 0.5],
];

export function PenguinScene(): ReactNode {
  return (
    <Scene sky={['#27407A', '#6F8CC4', '#E8B4B8', '#F8D4B8']}>
      <Glow x={190} y={84} radius={90} color="#FFE0B8" opacity={0.4} />
      <Shape d={CLIFFS} color="#8888B0" />
      <Shape d={CLIFF_SHADOWS} color="#74749F" />
      <Water top={84} colors={['#4C7CB4', '#2C548C']} />
      <Hills profile={[92, 90, 94, 91]} color="#C8B0A8" />
      <Hills profile={[112, 108, 102, 112]} color="#E0C8B4" />
      <Repeat
        motif={RIPPLE}
        at={[
          [214, 111, 3.6],
          [166, 110, 2.2],
        ]}
        color="#A08888"
      />
      <Repeat motif={BODY} at={ADULTS} color="#1A2238" />
      <Repeat motif={BELLY} at={ADULTS} color="#FFFCF4" />
      <Group at={ADULTS[0]}>
        <Gradient
          d={BELLY}
          colors={['#FFD868', '#FFFCF4', '#FFFCF4', '#FFFCF4']}
        />
        <Disc x={-10} y={-83} radius={0.7} color="#A8B4CC" />
      </Group>
      <Repeat motif={BELLY_SHADOW} at={ADULTS} color="#DCE2F0" />
      <Repeat motif={FLIPPER} at={ADULTS} color="#2C3854" />
      <Repeat motif={EAR_AND_BILL_PATCHES} at={ADULTS} color="#FAA830" />
      <Group at={[165, 110, 1.15]}>
        <Shape d={CHICK_BODY} color="#8C92A8" />
        <Shape d={CHICK_FLIPPER} color="#6A718C" />
        <Shape d={CHICK_HEAD} color="#1A2238" />
        <Shape d={CHICK_FACE} color="#FFFCF4" />
        <Disc x={1} y={-33.4} radius={0.9} color="#1A2238" />
      </Group>
    </Scene>
  );
}
