import type { ReactNode } from 'react';
import { GlowingDisc, Group, Hills, Stars } from '../layers';
import { Disc, Glow, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const FAR_RING = 'M-38,0 C-38,-13 38,-13 38,0';
const CLOUD_BELTS =
  'M-16,-12 Q0,-8 16,-12 L18.3,-8 Q0,-3 -18.3,-8Z M-19.8,-3 Q0,2 19.8,-3 L20,-1 Q0,4 -20,-1Z';
const NEAR_RING = 'M-38,0 C-38,13 38,13 38,0';
const TRIPOD = 'M96,82 L88,102 M96,82 L104,102 M96,80 V102';
const TELESCOPE =
  'M83,84 L87,81.5 L86.5,80.5 L109,67 L113,74 L89,85 L88.4,84 L84,86Z';

export function PlanetScene(): ReactNode {
  return (
    <Scene sky={['#10163C', '#2B3470', '#8A5C8C', '#F5A56B']}>
      <Stars />
      <Glow x={232} y={42} radius={58} color="#F7D9A8" opacity={0.35} />
      <Group at={[232, 42, 1, -18]}>
        <Stroke d={FAR_RING} width={4} color="#B99A78" />
        <Disc x={0} y={0} radius={20} color="#F4D5A0" />
        <Shape d={CLOUD_BELTS} color="#DBA66E" />
        <Stroke d={NEAR_RING} width={4} color="#FFF0D0" />
      </Group>
      <GlowingDisc x={160} y={58} radius={3} color="#FFF8E8" />
      <GlowingDisc x={310} y={22} radius={2.2} color="#FF9B70" />
      <Hills profile={[96, 102, 92, 100, 90]} color="#54406E" />
      <Hills profile={[108, 100, 113, 110, 106]} color="#191634" />
      <Stroke d={TRIPOD} width={1.6} color="#191634" />
      <Shape d={TELESCOPE} color="#191634" />
    </Scene>
  );
}
