import type { ReactNode } from 'react';
import { GlowingDisc, Hills } from '../layers';
import { Disc } from '../primitives';
import { Scene } from '../Scene';

export function PartialEclipseScene(): ReactNode {
  return (
    <Scene sky={['#203860', '#3C5C88', '#7C8CA0', '#D8B890']}>
      <GlowingDisc x={175} y={56} radius={28} color="#FFE6A0" />
      <Disc x={189} y={45} radius={27} color="#243454" />
      <Hills profile={[96, 104, 98, 106, 94]} color="#5C7070" />
      <Hills profile={[110, 104, 114, 106]} color="#2C4440" />
    </Scene>
  );
}
