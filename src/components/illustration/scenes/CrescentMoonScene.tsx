import type { ReactNode } from 'react';
import { Group, Hills, Pines, Repeat, Scatter } from '../layers';
import { CRESCENT, DOT, LUNAR_MARIA, SPARKLE } from '../motifs';
import { Disc, Glow, Shape } from '../primitives';
import { Scene } from '../Scene';

export function CrescentMoonScene(): ReactNode {
  return (
    <Scene sky={['#0C1838', '#183460', '#3C6488', '#C8A090', '#F8B068']}>
      <Scatter
        motif={DOT}
        count={48}
        area={[0, -50, 360, 96]}
        scale={[0.3, 0.8]}
        color="#FFF8E8"
        opacity={0.8}
      />
      <Glow x={186} y={54} radius={58} color="#FFEFC8" opacity={0.35} />
      <Group at={[174, 44, 1.16, 38]}>
        <Disc x={0} y={0} radius={25} color="#48608C" />
        <Repeat motif={LUNAR_MARIA} at={[[0, 0, 0.86, -38]]} color="#3C5480" />
        <Shape d={CRESCENT} color="#FFF1CF" />
      </Group>
      <Glow x={234} y={66} radius={12} color="#FFFFFF" />
      <Repeat motif={SPARKLE} at={[[234, 66, 1.3]]} color="#FFFFFF" />
      <Hills profile={[88, 96, 102, 97, 90]} color="#74607C" />
      <Hills profile={[104, 100, 110, 106, 100]} color="#3C385C" />
      <Hills profile={[108, 114, 116, 109]} color="#14162E" />
      <Pines
        count={6}
        area={[6, 110, 70, 4]}
        scale={[0.8, 1.6]}
        color="#14162E"
      />
      <Pines
        count={5}
        area={[296, 111, 62, 3]}
        scale={[0.8, 1.5]}
        color="#14162E"
      />
    </Scene>
  );
}
