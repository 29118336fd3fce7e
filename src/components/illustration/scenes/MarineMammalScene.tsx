import type { ReactNode } from 'react';
import { Group, Mountains, Repeat, Scatter, Water } from '../layers';
import { CLOUD, DOT, RIPPLE } from '../motifs';
import { mirrorMotif } from '../paths';
import { Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const FLUKE = mirrorMotif(
  'M0,-38 C3,-42 7,-44 14,-45 C26,-48 36,-44 48,-52 C40,-30 20,-28 9,-23 C5,-18 8,-8 12,3 L0,3Z',
);
const FLUKE_PATCHES = mirrorMotif(
  'M7,-36 C16,-44 30,-40 40,-45 C32,-34 18,-32 8,-29Z',
);
const SPOUT = 'M110,87 Q109,70 101,68 M110,87 V63 M110,87 Q111,70 119,68';
const WHALE_BACK = 'M62,96 Q72,90 80,89 L79,83 Q85,85 89,88 Q112,85 126,96Z';
const DRIPS =
  'M-38,-34 V-26 M-31,-29 V-14 M-23,-25 V-19 M-23,-14 V-8 M20,-24 V-12 M28,-27 V-21 M36,-32 V-18 M28,-15 V-8';

export function MarineMammalScene(): ReactNode {
  return (
    <Scene sky={['#2A4A78', '#8C9CBC', '#FAD4B0', '#FAD4B0']}>
      <Mountains
        at={[
          [20, 44, 0.9],
          [325, 46, 0.9],
        ]}
        color="#7484A8"
        snowColor="#FCECE4"
      />
      <Water top={82} colors={['#5A8CA8', '#123C5C']} />
      <Stroke d={SPOUT} width={1.8} color="#FFFFFF" opacity={0.85} />
      <Scatter
        motif={DOT}
        count={22}
        area={[97, 59, 26, 13]}
        scale={[0.5, 1.4]}
        color="#FFFFFF"
        opacity={0.85}
      />
      <Shape d={WHALE_BACK} color="#1A2C44" />
      <Group at={[218, 102, 1.25, -7]}>
        <Shape d={FLUKE} color="#14243A" />
        <Shape d={FLUKE_PATCHES} color="#C4D4E0" opacity={0.85} />
        <Stroke d={DRIPS} width={0.8} color="#F4FAFC" opacity={0.8} />
      </Group>
      <Repeat
        motif={CLOUD}
        at={[
          [206, 108, 0.6],
          [232, 108, 0.65],
        ]}
        color="#EEF8FA"
      />
      <Repeat
        motif={RIPPLE}
        at={[
          [218, 112, 3],
          [94, 96, 3.6],
        ]}
        color="#EEF8FA"
        opacity={0.6}
      />
    </Scene>
  );
}
