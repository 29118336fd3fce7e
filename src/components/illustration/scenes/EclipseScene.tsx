import type { ReactNode } from 'react';
import { Hills, Repeat, Stars } from '../layers';
import { SPARKLE } from '../motifs';
import { repeatRadially } from '../paths';
import { Disc, Glow } from '../primitives';
import { Scene } from '../Scene';

const CORONA = repeatRadially(
  'M-2,-22 L0,-46 L2,-22Z M2,-22 L7,-36 L6,-21Z',
  15,
);

export function EclipseScene(): ReactNode {
  return (
    <Scene sky={['#0B0D26', '#1A1D48', '#453768', '#F79A52']}>
      <Stars />
      <Glow x={200} y={46} radius={70} color="#DCE4FF" opacity={0.8} />
      <Repeat
        motif={CORONA}
        at={[[200, 46, 1.05, 8]]}
        color="#FFF4DC"
        opacity={0.2}
      />
      <Repeat
        motif={CORONA}
        at={[[200, 46, 0.85, 34]]}
        color="#FFF4DC"
        opacity={0.3}
      />
      <Disc x={200} y={46} radius={23.5} color="#FFF8E8" />
      <Disc x={199.6} y={46.4} radius={22} color="#0B0D26" />
      <Glow x={216} y={30} radius={14} color="#FFFFFF" opacity={1} />
      <Repeat motif={SPARKLE} at={[[216, 30, 2.4]]} color="#FFFFFF" />
      <Hills profile={[94, 104, 108, 100, 96]} color="#4A2F50" />
      <Hills profile={[110, 106, 115, 108]} color="#15112A" />
    </Scene>
  );
}
