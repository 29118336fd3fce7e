import type { PropsWithChildren, ReactNode } from 'react';
import { Group, Hills, Stars } from '../layers';
import { type Placement } from '../paths';
import { Disc, Glow, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

// Each planet is drawn with a radius of 20.
const NIGHT_SIDE = 'M0,-20 A20,20 0 0 0 0,20 C-18,14 -18,-14 0,-20Z';
const JUPITER_BELTS =
  'M-17.8,-9 Q0,-7 17.8,-9 L19.5,-4.4 Q10,-2 2,-3 Q-8,-1.6 -19.5,-4.4Z M-19.8,2.6 Q-6,5 4,3.6 Q12,4.6 19.8,2.6 L18.7,7 Q0,10 -18.7,7Z';
const JUPITER_BANDS =
  'M-12,-16 Q0,-14.6 12,-16 L14.8,-13.4 Q0,-11.6 -14.8,-13.4Z M-15.6,12.5 Q0,14.6 15.6,12.5 L13.2,15 Q0,17 -13.2,15Z';
const GREAT_RED_SPOT = 'M2,9 C2,5 11,5 11,9 C11,13 2,13 2,9Z';
const SATURN_BELTS =
  'M-16,-12 Q0,-8 16,-12 L18.3,-8 Q0,-3 -18.3,-8Z M-19.8,-3 Q0,2 19.8,-3 L20,-1 Q0,4 -20,-1Z';
const FAR_RING = 'M-38,0 C-38,-13 38,-13 38,0';
const NEAR_RING = 'M-38,0 C-38,13 38,13 38,0';
const MARS_PLAINS =
  'M-14,2 Q-6,-2 0,1 Q2,-10 7,-7 Q8,0 16,2 Q12,10 2,8 Q-8,12 -14,2Z';
const MARS_ICE_CAP = 'M-9,-17.9 A20,20 0 0 1 9,-17.9 Q0,-12 -9,-17.9Z';
const TRIPOD = 'M76,84 L68,104 M76,84 L84,104 M76,82 V104';
const TELESCOPE =
  'M63,86 L67,83.5 L66.5,82.5 L89,69 L93,76 L69,87 L68.4,86 L64,88Z';

function Planet({
  at,
  color,
  children,
}: PropsWithChildren<{ at: Placement; color: string }>): ReactNode {
  return (
    <Group at={at}>
      <Glow x={0} y={0} radius={46} color={color} opacity={0.35} />
      <Disc x={0} y={0} radius={20} color={color} />
      {children}
      <Shape d={NIGHT_SIDE} color="#241C4C" opacity={0.3} />
    </Group>
  );
}

export function PlanetScene(): ReactNode {
  return (
    <Scene sky={['#10163C', '#202860', '#544480', '#F5A56B']}>
      <Stars />
      <Planet at={[108, 24, 0.4, 14]} color="#EC8454">
        <Shape d={MARS_PLAINS} color="#B8543C" />
        <Shape d={MARS_ICE_CAP} color="#FFF4E8" />
      </Planet>
      <Planet at={[152, 42, 1.15, -8]} color="#F8E4C4">
        <Shape d={JUPITER_BELTS} color="#C88C60" />
        <Shape d={JUPITER_BANDS} color="#DCB890" />
        <Shape d={GREAT_RED_SPOT} color="#C4583C" />
      </Planet>
      <Group at={[212, 58, 0.68, -18]}>
        <Stroke d={FAR_RING} width={5} color="#B99A78" />
        <Planet at={[0, 0, 1]} color="#F4D5A0">
          <Shape d={SATURN_BELTS} color="#DBA66E" />
        </Planet>
        <Stroke d={NEAR_RING} width={5} color="#FFF0D0" />
      </Group>
      <Planet at={[252, 76, 0.42]} color="#FFFCEC" />
      <Hills profile={[96, 102, 96, 102, 92]} color="#54406E" />
      <Hills profile={[108, 102, 113, 110, 106]} color="#191634" />
      <Stroke d={TRIPOD} width={1.6} color="#191634" />
      <Shape d={TELESCOPE} color="#191634" />
    </Scene>
  );
}
