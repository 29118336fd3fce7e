import type { ReactNode } from 'react';
import { Group, Hills, Repeat, Scatter, Trees } from '../layers';
import { DOT, LEAF } from '../motifs';
import { type Placement, repeatMotif, repeatRadially } from '../paths';
import { Glow, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const BRANCH =
  'M360,2 C320,6 290,22 252,26 Q236,20 220,8 L219,10 Q230,20 240,28 C214,34 200,46 172,50 Q146,52 116,68 L117,70 Q148,56 174,55 Q194,53 208,46 Q216,60 228,70 L230,68 Q218,56 214,43 C244,30 270,34 292,27 Q302,38 304,50 L306,50 Q306,36 299,25 C322,18 340,14 360,14Z';
const PETAL = 'M0,0 C-6,-4 -6,-10 -1.6,-12 L0,-10.4 L1.6,-12 C6,-10 6,-4 0,0Z';
const COROLLA = repeatRadially(PETAL, 5);
const FILAMENTS = repeatRadially('M0,0 L0.6,-5', 10);
const ANTHERS = repeatRadially(repeatMotif(DOT, [[0.6, -5, 0.55]]), 10);
const BLOSSOMS: Placement[] = [
  [322, 18, 0.9, 10],
  [300, 42, 0.85, 40],
  [262, 28, 1.15, 20],
  [228, 66, 1.1, 50],
  [208, 30, 1.35, 30],
  [138, 60, 1.25, 16],
  [174, 50, 1.85, -8],
];
const BUD = 'M0,0 C-5,-3 -3,-8 0,-9 C3,-8 5,-3 0,0Z';

function Blossom({ at }: { at: Placement }): ReactNode {
  return (
    <Group at={at}>
      <Stroke d={COROLLA} width={0.9} color="#E484A8" />
      <Shape d={COROLLA} color="#FFF0F4" />
      <Glow x={0} y={0} radius={10} color="#EC5C90" opacity={0.9} />
      <Stroke d={FILAMENTS} width={0.3} color="#B82C60" />
      <Shape d={ANTHERS} color="#E8A030" />
    </Group>
  );
}

export function BlossomScene(): ReactNode {
  return (
    <Scene sky={['#2C4C90', '#4470B4', '#7C9CD4', '#FCE4E0']}>
      <Hills profile={[80, 88, 96, 92, 86]} color="#98A8CC" />
      <Hills profile={[98, 104, 106, 100]} color="#A9C48E" />
      <Trees
        at={[
          [112, 107, 0.42],
          [150, 108, 0.34],
          [190, 109, 0.32],
          [232, 109, 0.38],
          [274, 108, 0.46],
        ]}
        color="#F4BCD0"
        highlightColor="#FFE4EC"
      />
      <Hills profile={[108, 113, 115, 110]} color="#6A9A5C" />
      <Trees
        at={[
          [22, 113, 1.05],
          [74, 114, 0.74],
          [330, 114, 0.84],
        ]}
        color="#EE9CB8"
        highlightColor="#FBD3DE"
      />
      <Shape d={BRANCH} color="#42282A" />
      <Repeat
        motif={LEAF}
        at={[
          [240, 33, 0.6, 160],
          [284, 24, 0.6, -20],
          [154, 53, 0.8, -36],
          [198, 51, 0.8, 176],
        ]}
        color="#7CA450"
      />
      <Repeat
        motif={BUD}
        at={[
          [118, 68, 1, -116],
          [221, 10, 0.9, -40],
          [232, 20, 0.8, 26],
          [344, 14, 0.9, 170],
        ]}
        color="#F48CB0"
      />
      {BLOSSOMS.map((at, index) => (
        <Blossom key={index} at={at} />
      ))}
      <Scatter
        motif={PETAL}
        count={15}
        area={[40, 44, 260, 54]}
        scale={[0.25, 0.5]}
        degrees={[0, 360]}
        color="#FFE4EC"
      />
    </Scene>
  );
}
