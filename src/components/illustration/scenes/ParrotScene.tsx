import type { ReactNode } from 'react';
import { Repeat, Scatter } from '../layers';
import { DOT, PUFF } from '../motifs';
import { type Placement, repeatMotif } from '../paths';
import { Glow } from '../primitives';
import { Scene } from '../Scene';

const TAIL = 'M14,-1 Q48,2 80,16 Q56,12 44,11 L66,21 Q36,17 12,8Z';
const BODY =
  'M-37,-9 C-30,-15 -21,-11 -16,-7 Q6,-7 24,3 Q8,15 -10,11 Q-24,8 -34,4Z';
const FAR_WING = 'M-15,-5 Q-27,-24 -20,-46 Q-6,-32 0,-5Z';
const WING =
  'M-14,-2 C-16,-24 0,-42 30,-50 L24,-42 L31,-42 L23,-34 L29,-32 L21,-26 L25,-22 L18,-18 L20,-12 L10,1Z';
const MIDDLE_COVERTS = 'M-14,-2 C-15,-20 -5,-33 10,-42 Q13,-18 4,0Z';
const SHOULDER = 'M-14,-1 C-15,-16 -9,-27 1,-35 Q4,-16 -2,1Z';
const FACE = 'M-37,-8 Q-28,-11 -27,-5 Q-28,1 -35,2Z';
const UPPER_BILL = 'M-36,-9.6 C-45,-9 -47,0 -42,6 Q-41,0 -35,-1Z';
const LOWER_BILL = 'M-40,0 L-34,-2 L-33,4 Q-38,6 -40,0Z';
const EYE = repeatMotif(DOT, [[-31, -5.6, 1.2]]);
const MACAWS: Placement[] = [
  [176, 68, 1.1, 4],
  [290, 38, 0.42, 8],
  [72, 50, 0.32, -4],
];

export function ParrotScene(): ReactNode {
  return (
    <Scene sky={['#1F5868', '#84BCB0', '#F8ECC0', '#F8ECC0']}>
      <Glow x={180} y={58} radius={100} color="#FFF8D8" opacity={0.8} />
      <Scatter
        motif={PUFF}
        count={22}
        area={[-10, 108, 380, 10]}
        scale={[13, 20]}
        color="#78AC80"
      />
      <Scatter
        motif={PUFF}
        count={19}
        area={[-10, 120, 380, 8]}
        scale={[14, 22]}
        color="#2C6848"
      />
      <Repeat motif={FAR_WING} at={MACAWS} color="#1C3C80" />
      <Repeat motif={TAIL} at={MACAWS} color="#A81C20" />
      <Repeat motif={BODY} at={MACAWS} color="#D42C24" />
      <Repeat motif={WING} at={MACAWS} color="#2458B0" />
      <Repeat motif={MIDDLE_COVERTS} at={MACAWS} color="#F8C430" />
      <Repeat motif={SHOULDER} at={MACAWS} color="#D42C24" />
      <Repeat motif={FACE} at={MACAWS} color="#FFF4E8" />
      <Repeat motif={UPPER_BILL} at={MACAWS} color="#8C7860" />
      <Repeat motif={LOWER_BILL + EYE} at={MACAWS} color="#241C20" />
    </Scene>
  );
}
