import type { ReactNode } from 'react';
import {
  GlowingDisc,
  Group,
  Hills,
  Mountains,
  Scatter,
  Stars,
} from '../layers';
import { GRASS, PUFF } from '../motifs';
import { Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const CAT =
  'M-66,-38 L-65,-41 L-60,-44.6 Q-57,-49 -52,-49.6 C-52,-55 -46,-55 -46,-49 Q-38,-47 -32,-46 C-26,-50 -20,-48 -14,-45.6 C0,-42 12,-47 24,-46 C34,-46 39,-40 39,-32 Q39,-23 44,-19 L51,-15 L53,0 L44,0 Q43,-3 47,-4 L45,-11 C36,-14 28,-19 24,-26 L22,-25 Q22,-19 27,-13 L21,0 L11,0 Q10,-4 16,-4 L19,-12 Q12,-17 10,-23 C2,-21 -6,-19 -14,-20 L-10,-9 L-8,0 L-17,0 Q-18,-3 -15,-4 L-23,-19 L-27,-19 L-38,-4 L-40,0 L-50,0 Q-51,-4 -45,-5 L-36,-22 Q-40,-29 -47,-32 Q-54,-31 -60,-31.6 Q-63,-32 -63,-34 Q-66,-35 -66,-38Z';
const TAIL = 'M33,-41 C48,-38 48,-20 60,-18 C68,-17 71,-23 69,-29';
const EYE = 'M-59,-42.6 L-55,-44 Q-56,-41.4 -59,-42.6Z';
const LEDGE =
  'M360,104 L300,100 L268,94 H122 L108,97 L124,106 L140,110 L146,120 H360Z';

export function BigCatScene(): ReactNode {
  return (
    <Scene sky={['#181E4C', '#444C8C', '#B884A0', '#F0B088']}>
      <Stars />
      <GlowingDisc x={164} y={52} radius={42} color="#FCECC4" />
      <Mountains
        at={[
          [40, 66, 1.1],
          [320, 62, 1.2],
        ]}
        color="#74649C"
      />
      <Hills profile={[96, 104, 98, 92]} color="#4C4078" />
      <Scatter
        motif={PUFF}
        count={12}
        area={[0, 116, 150, 8]}
        scale={[9, 15]}
        color="#2C2650"
      />
      <Shape d={LEDGE} color="#18142C" />
      <Group at={[182, 95, 1.14]}>
        <Shape d={CAT} color="#18142C" />
        <Stroke d={TAIL} width={4.2} color="#18142C" />
        <Shape d={EYE} color="#FCD060" />
      </Group>
      <Scatter
        motif={GRASS}
        count={7}
        area={[280, 104, 80, 3]}
        scale={[0.6, 1.2]}
        color="#18142C"
      />
    </Scene>
  );
}
