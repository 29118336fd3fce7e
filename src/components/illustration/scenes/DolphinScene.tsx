import type { ReactNode } from 'react';
import { Repeat, Scatter, Water } from '../layers';
import { CLOUD, DOT } from '../motifs';
import { type Placement, repeatMotif } from '../paths';
import { Glow } from '../primitives';
import { Scene } from '../Scene';

const DOLPHIN =
  'M57,7 Q57,5 49,1 C48,-8 36,-15 20,-17 L9,-18 C5,-25 -3,-30 -11,-29 Q-5,-24 -8,-16 C-24,-12 -38,0 -47,15 Q-56,15 -63,23 Q-55,22 -50,22 Q-48,28 -42,32 Q-41,24 -43,18 C-32,8 -18,5 -2,5 L17,5 Q14,13 8,17 Q21,16 26,6 Q38,6 46,7.4 Q55,10 57,7Z';
const BELLY =
  'M56,7.6 L43,3 C26,-4 -12,-6 -34,11.4 C-24,6.6 -14,5 -2,5 L17,5 L19,1.6 L26,3 L26,6 Q38,6 46,7.4 Q54,9.6 56,7.6Z';
const HIGHLIGHT = 'M44,-5 C34,-15 10,-17 -6,-13.4 C12,-14.4 32,-12 44,-5Z';
const EYE = repeatMotif(DOT, [[39.6, -0.8, 1]]);
const SPLASH =
  'M-20,0 Q-17,-5 -23,-10 Q-14,-8 -11,-3 Q-10,-10 -13,-15 Q-5,-11 -3,-4 Q2,-11 9,-12 Q5,-7 7,-3 Q13,-8 21,-6 Q16,-4 18,0 Q0,4 -20,0Z';
const DOLPHINS: Placement[] = [
  [190, 46, 1.2, -6],
  [300, 76, 0.5, 10],
  [66, 72, 0.44, -18],
];

export function DolphinScene(): ReactNode {
  return (
    <Scene sky={['#1C5890', '#58ACD0', '#D8F0E8', '#FCF0CC']}>
      <Glow x={200} y={70} radius={90} color="#FFFCE0" />
      <Repeat
        motif={CLOUD}
        at={[
          [296, 36, 0.9],
          [92, 40, -0.6],
          [230, 86, 1.1],
          [20, 86, 0.9],
        ]}
        color="#FFFFFF"
        opacity={0.7}
      />
      <Water top={86} colors={['#30B0BC', '#0C5480']} />
      <Repeat motif={DOLPHIN} at={DOLPHINS} color="#34546F" />
      <Repeat motif={BELLY} at={DOLPHINS} color="#A4BCCC" />
      <Repeat motif={HIGHLIGHT} at={DOLPHINS} color="#84A8C0" />
      <Repeat motif={EYE} at={DOLPHINS} color="#0C1828" />
      <Repeat
        motif={SPLASH}
        at={[
          [118, 108, 1],
          [264, 96, 0.5],
          [46, 102, 0.45],
        ]}
        color="#F4FCFC"
      />
      <Scatter
        motif={DOT}
        count={20}
        area={[92, 86, 58, 14]}
        scale={[0.4, 1.2]}
        color="#FFFFFF"
      />
    </Scene>
  );
}
