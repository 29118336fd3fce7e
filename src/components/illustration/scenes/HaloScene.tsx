import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Pines, Repeat, Scatter } from '../layers';
import { SPARKLE } from '../motifs';
import { Glow, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const RING = 'M130,62 A50,50 0 0 1 230,62 A50,50 0 0 1 130,62';
const PILLAR = 'M180,10 Q186,62 180,110 Q174,62 180,10Z';
const PARHELIC_CIRCLE = 'M50,62 Q180,59 310,62 Q180,65 50,62Z';

export function HaloScene(): ReactNode {
  return (
    <Scene sky={['#1C3468', '#3C64A0', '#7C98C0', '#E8C8B0']}>
      <Stroke d={RING} width={8} color="#FFFFFF" opacity={0.16} />
      <Stroke d={RING} width={2} color="#FFF0DC" opacity={0.75} />
      <Shape d={PILLAR} color="#FFF8E8" opacity={0.5} />
      <Shape d={PARHELIC_CIRCLE} color="#FFF8E8" opacity={0.5} />
      <GlowingDisc x={180} y={62} radius={9} color="#FFFCF0" />
      <Glow x={130} y={62} radius={16} color="#FFF0C8" opacity={1} />
      <Glow x={230} y={62} radius={16} color="#FFF0C8" opacity={1} />
      <Repeat
        motif={SPARKLE}
        at={[
          [130, 62, 1.8],
          [230, 62, 1.8],
        ]}
        color="#FFFFFF"
      />
      <Scatter
        motif={SPARKLE}
        count={44}
        area={[0, 0, 360, 96]}
        scale={[0.15, 0.4]}
        color="#FFFFFF"
        opacity={0.8}
      />
      <Hills profile={[90, 98, 100, 98, 88]} color="#B8C8E4" />
      <Pines
        count={8}
        area={[0, 102, 92, 5]}
        scale={[0.7, 1.4]}
        color="#2C4068"
      />
      <Pines
        count={7}
        area={[276, 102, 84, 5]}
        scale={[0.7, 1.4]}
        color="#2C4068"
      />
      <Hills profile={[104, 112, 108, 104]} color="#EEF2FA" />
    </Scene>
  );
}
