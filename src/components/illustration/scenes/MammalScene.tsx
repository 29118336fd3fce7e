import type { ReactNode } from 'react';
import { GlowingDisc, Group, Hills, Pines, Repeat, Scatter } from '../layers';
import { GRASS } from '../motifs';
import { Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const DEER =
  'M-34,-49 L-33,-52 L-24,-56 L-20,-57 L-13,-61 L-14,-56 L-17,-54 C-14,-49 -11,-43 -5,-41 C3,-39 12,-40 20,-40 C27,-40 30,-36 31,-31 L29,-31 C29,-26 27,-23 28,-19 L31,-15 L30,0 L27,0 L28,-3 L27.5,-13 C24,-16 22,-19 21,-21 L21,-15 L18,0 L15,0 L16,-3 L18,-14 L15,-23 C9,-21 2,-21 -4,-21 L-4,-12 L-2,0 L-5,0 L-6.5,-12 L-8,-19 L-10,-12 L-11,0 L-14,0 L-13,-3 L-13,-13 L-14,-24 C-19,-28 -23,-36 -24,-46 L-28,-47.5Z';
const ANTLERS =
  'M-22,-56 C-16,-64 -6,-66 -3,-80 M-20,-59 Q-26,-61 -28,-65 M-14,-64 Q-18,-68 -18,-73 M-7,-71 Q-11,-75 -11,-80 M-6,-72 Q0,-73 3,-77 M-23,-57 Q-22,-68 -26,-77 M-23,-68 Q-29,-70 -31,-74';

export function MammalScene(): ReactNode {
  return (
    <Scene sky={['#5A3A58', '#CC7458', '#FAC474', '#FAC474']}>
      <GlowingDisc x={212} y={56} radius={30} color="#FFEAB0" />
      <Hills profile={[66, 78, 84, 76, 64]} color="#DC9460" />
      <Pines
        count={12}
        area={[270, 90, 90, 4]}
        scale={[0.7, 1.3]}
        color="#A86044"
      />
      <Hills profile={[88, 92, 96, 88]} color="#A86044" />
      <Repeat
        motif={DEER}
        at={[
          [120, 96, 0.48],
          [78, 94, -0.4],
          [40, 92, 0.32],
        ]}
        color="#63342E"
      />
      <Hills profile={[112, 110, 104, 110]} color="#2E1A1E" />
      <Group at={[222, 106, 1.05]}>
        <Shape d={DEER} color="#2E1A1E" />
        <Stroke d={ANTLERS} width={1.6} color="#2E1A1E" />
      </Group>
      <Scatter
        motif={GRASS}
        count={30}
        area={[0, 112, 360, 4]}
        scale={[0.4, 0.9]}
        color="#2E1A1E"
      />
    </Scene>
  );
}
