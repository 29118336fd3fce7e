import type { ReactNode } from 'react';
import {
  Group,
  Hills,
  Pines,
  Reflection,
  Repeat,
  Stars,
  Water,
} from '../layers';
import { CLOUD, LUNAR_MARIA } from '../motifs';
import { Disc, Glow, Shape } from '../primitives';
import { Scene } from '../Scene';

const SHORE = 'M0,102 Q60,100 120,120 H0Z';

export function MoonScene(): ReactNode {
  return (
    <Scene sky={['#111A40', '#2A3C72', '#8E7CA0']}>
      <Stars />
      <Glow x={190} y={46} radius={76} color="#FFEFC8" opacity={0.5} />
      <Group at={[190, 46, 1]}>
        <Disc x={0} y={0} radius={29} color="#FFF1CF" />
        <Shape d={LUNAR_MARIA} color="#E6D2AC" />
      </Group>
      <Repeat
        motif={CLOUD}
        at={[
          [238, 72, 1.1],
          [108, 52, -0.8],
        ]}
        color="#7C82B4"
        opacity={0.8}
      />
      <Hills profile={[72, 82, 92, 90, 78]} color="#2E3866" />
      <Water top={92} colors={['#46528A', '#161F48']} />
      <Reflection at={[190, 93, 1]} color="#FFF1CF" />
      <Shape d={SHORE} color="#0D132E" />
      <Pines
        count={6}
        area={[0, 108, 76, 6]}
        scale={[0.9, 1.6]}
        color="#0D132E"
      />
    </Scene>
  );
}
