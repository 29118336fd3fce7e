import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Repeat } from '../layers';
import { TREE_CROWN, TREE_TRUNK } from '../motifs';
import {
  mirrorMotif,
  type Placement,
  repeatMotif,
  scatterPlacements,
} from '../paths';
import { Shape } from '../primitives';
import { Scene } from '../Scene';

const STARLING = mirrorMotif(
  'M0,-14 L1,-10 Q3,-8 2.6,-5 L9,-7 Q17,-3 22,5 Q12,2 3.4,3 L2,8 L4,14 L0,13Z',
);
const FLOCK_SEGMENT = repeatMotif(
  'M-1.5,-0.7 L1.5,-0.7 L0,0.8Z',
  scatterPlacements({
    count: 64,
    area: [-22, -11, 44, 22],
    scale: [0.45, 0.9],
    degrees: [-60, 60],
  }),
);
const MURMURATION: Placement[] = [
  [84, 68, 0.55, 10],
  [106, 70, 0.8],
  [130, 63, 1.05, -25],
  [148, 50, 1.2, -45],
  [154, 46, 0.75, -50],
  [170, 34, 1.25, -25],
  [196, 28, 1.1, 5],
  [184, 30, 0.75, -10],
  [220, 37, 0.9, 40],
  [236, 52, 0.7, 40],
  [256, 58, 0.65],
  [278, 51, 0.5, -30],
];
const MURMURATION_SHADOW =
  'M70,66 C130,70 128,20 184,17 C232,14 230,66 290,44 C252,82 228,54 206,42 C166,28 160,98 70,66Z';
const TREES: Placement[] = [
  [40, 114, 0.7],
  [320, 112, -0.85],
];

export function BirdScene(): ReactNode {
  return (
    <Scene sky={['#3C4478', '#C8A0B0', '#FCCC98', '#F8A868']}>
      <GlowingDisc x={196} y={82} radius={24} color="#FFF0C0" />
      <Shape d={MURMURATION_SHADOW} color="#281E38" opacity={0.12} />
      <Repeat motif={FLOCK_SEGMENT} at={MURMURATION} color="#281E38" />
      <Hills profile={[88, 96, 98, 90]} color="#B87878" />
      <Hills profile={[106, 102, 108, 102]} color="#70485C" />
      <Repeat
        motif={STARLING}
        at={[
          [196, 74, 0.85, 48],
          [236, 82, 0.5, 62],
          [160, 85, 0.45, 40],
          [300, 24, 0.55, 58],
          [328, 44, 0.38, 44],
          [82, 34, 0.42, 66],
        ]}
        color="#281E38"
      />
      <Repeat motif={TREE_CROWN} at={TREES} color="#281E38" />
      <Repeat motif={TREE_TRUNK} at={TREES} color="#281E38" />
      <Hills profile={[112, 116, 114, 110]} color="#281E38" />
    </Scene>
  );
}
