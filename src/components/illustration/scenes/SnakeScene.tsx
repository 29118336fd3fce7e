import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Scatter } from '../layers';
import { GRASS } from '../motifs';
import { Disc, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const ROCK = 'M70,120 L92,102 Q180,92 268,102 L294,120Z';
const BODY =
  'M212,100 H154 C134,100 134,84 154,84 H192 C212,84 210,67 192,67 C166,67 164,42 188,41';
const TAIL = 'M212,94.5 Q238,95 256,84 Q244,105 212,105.5Z';
const HEAD = 'M184,35.6 C194,30 208,36 210,42 C206,48 192,50 184,46.6Z';
const TONGUE = 'M210,42.6 L218,43 L222,40 M218,43 L222,46';

export function SnakeScene(): ReactNode {
  return (
    <Scene sky={['#3C6058', '#A8C098', '#F8ECB8', '#F8ECB8']}>
      <GlowingDisc x={286} y={34} radius={13} color="#FFFAE0" />
      <Hills profile={[76, 88, 96, 90, 78]} color="#C0CC90" />
      <Hills profile={[98, 104, 108, 104, 96]} color="#88A464" />
      <Shape d={ROCK} color="#D0BC98" />
      <Stroke d={TONGUE} width={1.2} color="#C8302C" />
      <Stroke d={BODY} width={11} color="#2C3C24" />
      <Shape d={HEAD + TAIL} color="#2C3C24" />
      <Stroke d={BODY} width={1.8} color="#E8D068" />
      <Disc x={199} y={39} radius={2.2} color="#E8D068" />
      <Disc x={199.3} y={39} radius={1.2} color="#141C10" />
      <Scatter
        motif={GRASS}
        count={8}
        area={[0, 118, 96, 4]}
        scale={[1.1, 2]}
        color="#3C5C30"
      />
      <Scatter
        motif={GRASS}
        count={7}
        area={[272, 118, 88, 4]}
        scale={[1.1, 2]}
        color="#3C5C30"
      />
    </Scene>
  );
}
