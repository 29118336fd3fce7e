import type { ReactNode } from 'react';
import { Group, Repeat, Scatter, Stars } from '../layers';
import { DOT } from '../motifs';
import { type Placement } from '../paths';
import { Glow, Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const FLAME =
  'M-9,0 C-15,-8 -14,-16 -11,-25 Q-10,-18 -7,-17 C-10,-30 3,-35 -1,-50 C8,-42 10,-32 7,-23 Q11,-25 11,-32 C17,-20 15,-8 9,0Z';
const FLAMES: Placement[] = [
  [66, 92, 0.34],
  [108, 66, -0.26],
  [120, 104, 0.46],
  [136, 103, -0.74],
  [156, 101, 0.56],
  [203, 99, -0.84, 5],
  [180, 101, 1.4, 3],
  [222, 98, 0.5, 6],
  [240, 98, 0.66, 6],
  [254, 61, 0.3],
  [300, 88, -0.4],
];
const FLAME_LAYERS = [
  { size: 1, color: '#F8702C' },
  { size: 0.72, color: '#FFB440' },
  { size: 0.44, color: '#FFF0B4' },
];
const CLIFF =
  'M0,70 L30,64 L44,50 L84,44 L98,30 L150,26 L164,20 L226,23 L240,33 L284,38 L298,52 L334,56 L360,68 V120 H0Z';
const CLIFF_FACETS =
  'M98,30 L112,44 L106,58 L88,66 L94,48Z M164,20 L158,40 L166,56 L146,72 L142,46 L150,26Z M226,23 L240,33 L236,54 L242,72 L222,66 L228,46Z M284,38 L298,52 L292,72 L274,78 L284,58Z M44,50 L52,66 L44,82 L26,86 L38,68Z';
const FISSURES =
  'M44,94 L64,89 L92,90 L68,94Z M88,68 L106,63 L134,63 L110,68Z M236,59 L256,58 L276,64 L252,63Z M278,86 L300,85 L328,92 L298,90Z';
const LEDGE =
  'M0,108 L52,104 L92,107 L114,102 L146,101 L170,98 L200,98 L226,96 L262,97 L286,104 L330,102 L360,106 V120 H0Z';
const LEDGE_TOP =
  'M92,107 L114,102 L146,101 L170,98 L200,98 L226,96 L262,97 L286,104 L250,102 L232,107 L204,104 L182,110 L158,106 L132,109 L116,106Z';

function Flame({ at }: { at: Placement }): ReactNode {
  return (
    <Group at={at}>
      {FLAME_LAYERS.map(({ size, color }) => (
        <Repeat key={color} motif={FLAME} at={[[0, 0, size]]} color={color} />
      ))}
    </Group>
  );
}

export function EternalFlameScene(): ReactNode {
  return (
    <Scene sky={['#0E1230', '#2C2C5C', '#74486C', '#74486C']}>
      <Stars />
      <Shape d={CLIFF} color="#34202C" />
      <Glow x={182} y={96} radius={96} color="#E8602C" opacity={0.75} />
      <Shape d={CLIFF_FACETS} color="#1C101C" opacity={0.4} />
      {FLAMES.map((at, index) => (
        <Flame key={index} at={at} />
      ))}
      <Shape d={FISSURES} color="#140A12" />
      <Scatter
        motif={DOT}
        count={16}
        area={[140, 24, 96, 38]}
        scale={[0.4, 0.9]}
        color="#FFC060"
      />
      <Shape d={LEDGE} color="#160C16" />
      <Gradient d={LEDGE_TOP} colors={['#B4582C', '#542824']} />
    </Scene>
  );
}
