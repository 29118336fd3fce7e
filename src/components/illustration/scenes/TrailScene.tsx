import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Mountains, Pines, Repeat } from '../layers';
import { CLOUD, PINE } from '../motifs';
import { Shape } from '../primitives';
import { Scene } from '../Scene';

const TRAIL =
  'M120,120 C140,104 206,102 200,94 C196,89 166,88 176,81 C182,77 200,77 198,72.5 H200 C206,79 186,79 186,83 C188,87 224,87 222,97 C220,107 186,110 180,120Z';

export function TrailScene(): ReactNode {
  return (
    <Scene sky={['#2F6282', '#7FAAB0', '#FBDCA4', '#FBDCA4']}>
      <GlowingDisc x={140} y={48} radius={12} color="#FFF6D8" />
      <Repeat
        motif={CLOUD}
        at={[
          [84, 34, 0.8],
          [312, 24, -0.7],
        ]}
        color="#FFF3DE"
        opacity={0.8}
      />
      <Mountains
        at={[
          [60, 52, 0.8],
          [290, 42, 0.9],
          [222, 28, 1.2],
        ]}
        color="#7189A0"
        snowColor="#FFF3DE"
      />
      <Hills profile={[70, 78, 72, 76, 68]} color="#9DB283" />
      <Hills profile={[92, 82, 90, 84]} color="#72965C" />
      <Hills profile={[98, 106, 102, 96]} color="#4A7444" />
      <Shape d={TRAIL} color="#F3D9A6" />
      <Pines
        count={9}
        area={[250, 88, 100, 5]}
        scale={[0.45, 0.8]}
        color="#3F6A4A"
      />
      <Repeat
        motif={PINE}
        at={[
          [20, 116, 2.2],
          [48, 114, 1.5],
          [70, 116, 1.1],
          [336, 120, 1.9],
        ]}
        color="#23452F"
      />
    </Scene>
  );
}
