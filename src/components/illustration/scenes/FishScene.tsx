import type { ReactNode } from 'react';
import { Hills, Pines, Repeat, Scatter, Water } from '../layers';
import { CLOUD, DOT } from '../motifs';
import { type Placement, repeatMotif } from '../paths';
import { Glow, Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const SALMON_FINS =
  'M6,-14 L-4,-24 L-11,-21 L-10,-12Z M-25,-7 L-31,-10 L-31,-4Z M-36,0 L-55,-5 Q-50,5 -50,18 L-36,6Z M-18,7 L-27,16 L-29,6Z M2,9 L-6,17 L-7,8Z';
const SALMON =
  'M46,2 C40,-6 28,-11 18,-14 C-2,-19 -22,-10 -39,0 L-38,7 C-24,6 -10,10 6,11 C22,12 36,10 44,6 L35,3.4 L43,3.4 L45,5Z';
const SALMON_FLANK = 'M19,-3 C2,-9 -18,-4 -34,3 C-16,0 2,-2 19,-3Z';
const SALMON_HEAD =
  'M46,2 C41,-4.6 33,-8.6 25,-11.8 Q18,0 25,10.6 Q37,9.4 44,6 L35,3.4 L43,3.4 L45,5Z M21,6 L10,16 L9,9Z';
const CASCADE = 'M214,66 H360 V104 H196 C202,90 200,70 214,66Z';
const CASCADE_STREAKS = repeatMotif(
  'M0,0 C-10,3 -9,20 -14,34 C-6,22 -7,6 0,0Z',
  [
    [222, 68, 1],
    [240, 67, 0.8],
    [256, 69, 1],
    [276, 67, 0.9],
    [292, 69, 1],
    [312, 67, 0.8],
  ],
);
const BOULDERS =
  'M360,52 L332,54 L318,66 L314,86 L302,98 L298,120 H360Z M0,98 L20,95 L38,104 L46,120 H0Z';
const BOULDER_TOPS =
  'M360,52 L332,54 L318,66 L338,63 L360,68Z M314,86 L302,98 L324,95 L344,100 L334,87Z M0,98 L20,95 L38,104 L16,103 L0,107Z';
const SCHOOL: Placement[] = [
  [178, 46, 1.3, -20],
  [76, 72, 0.5, -40],
  [288, 44, 0.46, 18],
];

export function FishScene(): ReactNode {
  return (
    <Scene sky={['#24546C', '#84B4B4', '#F0ECC4', '#F0ECC4']}>
      <Glow x={178} y={48} radius={84} color="#FFF8D8" />
      <Pines
        count={34}
        area={[0, 84, 360, 8]}
        scale={[0.8, 1.5]}
        color="#8CB4A0"
      />
      <Hills profile={[78, 82, 80, 76]} color="#8CB4A0" />
      <Water top={88} colors={['#58A8AC', '#14506C']} />
      <Gradient d={CASCADE} colors={['#2C8494', '#7CC4C8', '#E4F6F4']} />
      <Shape d={CASCADE_STREAKS} color="#F4FCFC" />
      <Repeat
        motif={CLOUD}
        at={[
          [204, 108, 0.9],
          [250, 108, 1],
          [292, 108, 0.9],
          [62, 100, 0.45],
        ]}
        color="#F4FCFC"
      />
      <Shape d={BOULDERS} color="#2C444C" />
      <Shape d={BOULDER_TOPS} color="#54706C" />
      <Scatter
        motif={DOT}
        count={22}
        area={[112, 74, 90, 26]}
        scale={[0.4, 1.2]}
        color="#FFFFFF"
      />
      <Repeat motif={SALMON_FINS} at={SCHOOL} color="#44583C" />
      <Repeat motif={SALMON} at={SCHOOL} color="#CC3C30" />
      <Repeat motif={SALMON_FLANK} at={SCHOOL} color="#F07C58" />
      <Repeat motif={SALMON_HEAD} at={SCHOOL} color="#587444" />
      <Repeat
        motif={repeatMotif(DOT, [[34, -2.4, 1.8]])}
        at={SCHOOL}
        color="#F8DC78"
      />
      <Repeat
        motif={repeatMotif(DOT, [[34, -2.4, 1]])}
        at={SCHOOL}
        color="#141C14"
      />
    </Scene>
  );
}
