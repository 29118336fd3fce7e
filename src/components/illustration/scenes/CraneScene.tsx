import type { ReactNode } from 'react';
import { GlowingDisc, Group, Hills, Pines, Repeat, Scatter } from '../layers';
import { GRASS } from '../motifs';
import { type Placement } from '../paths';
import { Shape } from '../primitives';
import { Scene } from '../Scene';

const BODY =
  'M12.5,-58 C15,-48 8,-38 -3,-36 C-12,-35 -20,-37 -26,-40 C-20,-52 -8,-56 2,-55 Q6,-56 7,-61Z';
const BODY_SHADOW =
  'M7,-48 C2,-40 -8,-39 -20,-42 L-22,-38 C-10,-33 5,-35 7,-48Z';
const NECK =
  'M7,-60 C9,-68 7,-76 8,-83 C8,-88 12,-91 16,-91 L17,-88 C13,-85 12,-82 12.3,-77 C13,-70 14,-64 12.5,-57 Q10,-61 7,-60Z';
const NAPE = 'M7.7,-74 L7.8,-83 Q8,-87 11,-89.4 L12.6,-87.4 Q9.6,-82 7.7,-74Z';
const CROWN = 'M10.4,-89 Q12.4,-92.6 16,-91.4 L13,-88.6Z';
const BILL = 'M15,-91 L27,-99 L17,-88Z';
const TERTIALS =
  'M-15,-51 C-25,-50 -33,-44 -35,-32 L-31,-36 L-30,-28 L-26,-34 L-24,-29 L-21,-36 Q-20,-44 -15,-51Z';
const LEGS =
  'M-7,-37 L-4,-37 L-7,-20 L-6.6,-1 L-1,0 L-9,0 L-8,-2 L-9,-20Z M-2,-37 L1,-37 L1,-20 L5,-1 L11,0 L2.6,0 L3.4,-2 L-1,-20Z';
const RAISED_WING =
  'M3,-52 C2,-64 -4,-77 -15,-83 L-40,-97 Q-39,-91 -32,-86 L-45,-90 Q-42,-83 -34,-80 L-46,-81 Q-42,-75 -34,-74 L-43,-72 Q-30,-58 -16,-48Z';
const SECONDARIES =
  'M-43,-72 L-31,-72 Q-22,-62 -13,-52 L-20,-47 Q-27,-48 -27,-52 Q-34,-52 -33,-57 Q-40,-58 -38,-63 Q-44,-65 -43,-72Z';
const CRANES: Placement[] = [
  [152, 112, 1],
  [226, 112, -0.96],
  [300, 102, -0.4],
  [62, 101, 0.36],
];

export function CraneScene(): ReactNode {
  return (
    <Scene sky={['#2C3468', '#7C74A8', '#E8A8A0', '#F4C4A8']}>
      <GlowingDisc x={190} y={46} radius={40} color="#F8B898" />
      <Hills profile={[58, 68, 74, 66, 54]} color="#9484B0" />
      <Pines
        count={46}
        area={[0, 86, 360, 6]}
        scale={[0.7, 1.2]}
        color="#7470A4"
      />
      <Hills profile={[80, 82, 82, 80]} color="#7470A4" />
      <Hills profile={[94, 97, 94, 96]} color="#B498B0" />
      <Hills profile={[110, 106, 108, 112]} color="#DCBCB0" />
      <Scatter
        motif={GRASS}
        count={22}
        area={[0, 116, 360, 6]}
        scale={[0.4, 0.8]}
        color="#8C6C84"
      />
      <Group at={CRANES[0]}>
        <Shape d={RAISED_WING} color="#F4F0F8" />
        <Shape d={SECONDARIES} color="#201C34" />
      </Group>
      <Repeat motif={LEGS} at={CRANES} color="#302A44" />
      <Repeat motif={BODY} at={CRANES} color="#FFFFFF" />
      <Repeat motif={BODY_SHADOW} at={CRANES} color="#D8D4EA" />
      <Repeat motif={BILL} at={CRANES} color="#54442C" />
      <Repeat motif={NECK + TERTIALS} at={CRANES} color="#201C34" />
      <Repeat motif={NAPE} at={CRANES} color="#FFFFFF" />
      <Repeat motif={CROWN} at={CRANES} color="#E42C2C" />
    </Scene>
  );
}
