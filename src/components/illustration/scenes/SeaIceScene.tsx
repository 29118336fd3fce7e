import type { ReactNode } from 'react';
import { GlowingDisc, Group, Repeat, Water } from '../layers';
import { type Placement } from '../paths';
import { Shape } from '../primitives';
import { Scene } from '../Scene';

const FLOE = 'M-20,0 L-11,-3 L8,-3.5 L21,-1 L13,2.5 L-8,3Z';
const FLOES: Placement[] = [
  [40, 98, 1.2],
  [110, 110, -1.6],
  [104, 91, 0.7],
  [300, 108, 1.7],
  [330, 92, -0.8],
  [20, 114, -0.9],
  [204, 115, 0.9],
];
const ICEBERG_REFLECTION = 'M150,92 H292 L268,104 L244,100 L212,116 L186,102Z';
const ICEBERGS =
  'M148,92 L162,64 L178,58 L198,22 L214,30 L230,62 L246,58 L262,42 L278,62 L294,92Z M26,82 L32,72 H58 L66,82Z';
const LIGHT_FACETS =
  'M198,22 L214,30 L230,62 L240,92 H196 L206,64 L197,48Z M262,42 L278,62 L294,92 H262 L267,70Z M162,64 L172,78 L166,92 H148Z';
const DARK_FACETS = 'M206,64 L222,92 H196Z M267,70 L280,92 H262Z';

export function SeaIceScene(): ReactNode {
  return (
    <Scene sky={['#2A4478', '#8A94C0', '#FAD0C0', '#FAD0C0']}>
      <GlowingDisc x={104} y={66} radius={10} color="#FFF6E0" />
      <Water top={80} colors={['#5A86AC', '#16385E']} />
      <Shape d={ICEBERG_REFLECTION} color="#A8DCEA" opacity={0.3} />
      <Shape d={ICEBERGS} color="#F6FAFC" />
      <Shape d={LIGHT_FACETS} color="#A4CFE6" />
      <Shape d={DARK_FACETS} color="#72AED4" />
      <Group at={[0, 2, 1]}>
        <Repeat motif={FLOE} at={FLOES} color="#7FB6D6" />
      </Group>
      <Repeat motif={FLOE} at={FLOES} color="#EEF6FA" />
    </Scene>
  );
}
