import type { ReactNode } from 'react';
import { Group, Hills, Pines, Repeat, Scatter } from '../layers';
import { CRESCENT, DOT, LUNAR_MARIA, SPARKLE } from '../motifs';
import { Disc, Glow, Shape } from '../primitives';
import { Scene } from '../Scene';

export function EarthshineScene(): ReactNode {
  return (
    <Scene
      sky={['#12163A', '#232A58', '#6A4A72', '#F5A260', '#F5A260']}
      top={-35}
    >
      <Scatter
        motif={DOT}
        count={170}
        area={[0, -35, 360, 95]}
        scale={[0.15, 0.5]}
        color="#FFF8E8"
        opacity={0.8}
      />
      <Glow x={186} y={36} radius={58} color="#F5904A" opacity={0.35} />
      <Group at={[180, 30, 1, 38]}>
        <Disc x={0} y={0} radius={25} color="#55507A" />
        <Repeat motif={LUNAR_MARIA} at={[[0, 0, 0.86, -38]]} color="#4B4770" />
        <Shape d={CRESCENT} color="#FF9A4E" />
      </Group>
      <Repeat motif={SPARKLE} at={[[226, 8, 0.55]]} color="#FFF8E8" />
      <Hills profile={[88, 82, 91, 84, 92, 85, 90, 83]} color="#A9BCB0" />
      <Hills profile={[94, 100, 92, 101, 94, 102, 95]} color="#7C9888" />
      <Pines
        count={7}
        area={[206, 98, 46, 3]}
        scale={[0.35, 0.6]}
        color="#4C6B5C"
      />
      <Hills profile={[108, 104, 104, 111, 104, 108]} color="#4C6B5C" />
      <Hills profile={[112, 116, 111, 117, 112, 115, 113]} color="#2C443A" />
      <Pines
        count={6}
        area={[100, 114, 48, 3]}
        scale={[0.6, 1.1]}
        color="#2C443A"
      />
    </Scene>
  );
}
