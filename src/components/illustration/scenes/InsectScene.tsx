import type { ReactNode } from 'react';
import { Hills, Repeat, Scatter } from '../layers';
import { DOT, FLOWER, GRASS } from '../motifs';
import { mirrorMotif, type Placement, repeatMotif } from '../paths';
import { Glow } from '../primitives';
import { Scene } from '../Scene';

const WINGS = mirrorMotif(
  'M0,-4 C8,-20 24,-27 33,-24 C36,-18 29,-6 24,0 C30,10 20,24 11,22 C5,20 2,12 0,6Z',
);
const WING_CELLS = mirrorMotif(
  'M3,-4 C8,-14 16,-20 23,-21 L24,-16Z M5,-3.4 L25,-14 Q25,-7 21,-2.4Z M4,0 L21,0.6 Q24,5 22,10Z M3.6,1.6 L21,11.6 Q18,17 14,18Z M3,4 L12,18 Q6,16 3,4Z',
);
const WING_SPOTS = mirrorMotif(
  repeatMotif(DOT, [
    [28, -21, 1.3],
    [30, -17, 1],
    [27.5, -12, 0.9],
    [24.4, 8, 0.7],
    [21.5, 15, 0.8],
    [16, 20, 0.8],
  ]),
);
const BODY = mirrorMotif(
  'M0,-10 Q2.4,-10 2,-6 Q3,4 0,15Z M0.4,-9 Q2,-17 6,-21 L7,-20 Q3,-17 1,-9Z',
);
const BUTTERFLIES: Placement[] = [
  [214, 52, 1.3, 16],
  [124, 46, 0.6, -22],
  [300, 34, 0.5, 30],
  [292, 80, 0.36, -12],
  [78, 74, 0.34, 14],
];

export function InsectScene(): ReactNode {
  return (
    <Scene sky={['#28648C', '#7CB8C8', '#F4EEC0']}>
      <Glow x={214} y={52} radius={80} color="#FFF8D8" />
      <Hills profile={[84, 94, 90, 80]} color="#94B88C" />
      <Scatter
        motif={WINGS}
        count={22}
        area={[20, 8, 330, 78]}
        scale={[0.07, 0.15]}
        degrees={[-40, 40]}
        color="#E07C28"
      />
      <Hills profile={[104, 100, 108, 100]} color="#5A9050" />
      <Scatter
        motif={GRASS}
        count={34}
        area={[0, 120, 360, 3]}
        scale={[0.8, 1.6]}
        color="#2E6038"
      />
      <Scatter
        motif={FLOWER}
        count={20}
        area={[0, 100, 360, 14]}
        scale={[0.6, 1.1]}
        degrees={[0, 70]}
        color="#FAD4E4"
      />
      <Repeat motif={WINGS} at={BUTTERFLIES} color="#2A1A18" />
      <Repeat motif={WING_CELLS} at={BUTTERFLIES} color="#F78C28" />
      <Repeat motif={WING_SPOTS} at={BUTTERFLIES} color="#FFF8E8" />
      <Repeat motif={BODY} at={BUTTERFLIES} color="#1A100E" />
    </Scene>
  );
}
