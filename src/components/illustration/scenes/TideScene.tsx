import type { ReactNode } from 'react';
import { GlowingDisc, Pines, Reflection, Repeat, Water } from '../layers';
import { DISTANT_BIRD, RIPPLE } from '../motifs';
import { Shape } from '../primitives';
import { Scene } from '../Scene';

const SHALLOWS =
  'M226,70 C196,76 236,82 200,92 C170,100 110,104 70,120 H316 C290,110 272,104 278,92 C282,80 238,78 268,70Z';
const FOAM =
  'M236,70 C210,77 248,82 214,94 C186,103 132,106 100,120 H284 C262,110 256,104 264,92 C270,80 230,78 256,70Z';
const SANDBAR =
  'M239,70 C214,77 253,82 219,95 C192,105 142,107 112,120 H272 C254,110 250,104 259,92 C266,81 226,78 253,70Z';
const ISLAND =
  'M204,71 L214,62 L222,46 L246,38 L274,42 L286,58 L304,71Z M314,70 L319,54 L326,52 L333,70Z';
const ISLAND_SHADOW = 'M256,40 L274,42 L286,58 L304,71 H262 L266,56Z';
const ISLAND_GRASS = 'M219,50 Q226,36 246,35 Q268,35 278,47 Q250,42 219,50Z';
const ROCK = 'M-14,0 L-9,-7 L0,-10 L8,-6 L14,0Z';

export function TideScene(): ReactNode {
  return (
    <Scene sky={['#2C5578', '#8AA2B4', '#FBD0A0', '#FBD0A0']}>
      <GlowingDisc x={130} y={52} radius={12} color="#FFF4D6" />
      <Repeat
        motif={DISTANT_BIRD}
        at={[
          [176, 28, 0.9],
          [196, 38, 0.6],
        ]}
        color="#34485C"
      />
      <Water top={64} colors={['#6FA8B0', '#1F6C80']} />
      <Reflection at={[130, 65, 0.8]} color="#FFF0CC" />
      <Shape d={SHALLOWS} color="#A4D8D0" opacity={0.6} />
      <Shape d={FOAM} color="#F8F8EC" />
      <Shape d={SANDBAR} color="#DDBB8E" />
      <Repeat
        motif={RIPPLE}
        at={[
          [232, 98, 1.2],
          [214, 107, 2],
          [180, 114, 2.4],
          [236, 115, 1.4],
        ]}
        color="#8FB4B0"
      />
      <Shape d={ISLAND} color="#7A5A50" />
      <Shape d={ISLAND_SHADOW} color="#5C4446" />
      <Shape d={ISLAND_GRASS} color="#3C6A4C" />
      <Pines
        count={6}
        area={[230, 38, 38, 2]}
        scale={[0.45, 0.85]}
        color="#24483A"
      />
      <Repeat
        motif={ROCK}
        at={[
          [36, 108, 1.3],
          [60, 111, -0.6],
          [330, 112, -1],
        ]}
        color="#34404C"
      />
    </Scene>
  );
}
