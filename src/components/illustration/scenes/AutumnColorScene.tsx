import type { ReactNode } from 'react';
import { Hills, Mountains, Pines, Scatter, Trees, Water } from '../layers';
import { PUFF } from '../motifs';
import { Scene } from '../Scene';

const LEAF = 'M-3,0 Q0,-3 3,0 Q0,3 -3,0Z';

export function AutumnColorScene(): ReactNode {
  return (
    <Scene sky={['#2F5C84', '#93B4C0', '#FCE0AC', '#FCE0AC']}>
      <Mountains
        at={[
          [240, 38, 0.9],
          [160, 28, 1.2],
        ]}
        color="#8A86A0"
        snowColor="#FFF3DE"
      />
      <Hills profile={[58, 72, 78, 70, 56]} color="#C88A52" />
      <Scatter
        motif={PUFF}
        count={30}
        area={[0, 76, 360, 8]}
        scale={[7, 11]}
        color="#E9A838"
      />
      <Pines
        count={17}
        area={[0, 88, 360, 3]}
        scale={[0.7, 1.1]}
        color="#3E5A3E"
      />
      <Scatter
        motif={PUFF}
        count={27}
        area={[0, 86, 360, 5]}
        scale={[6, 10]}
        color="#CC5A2A"
      />
      <Water top={92} colors={['#D8924E', '#3F6C84']} />
      <Hills profile={[104, 112, 126, 110, 104]} color="#5A3422" />
      <Trees
        at={[
          [40, 112, 1.3],
          [330, 110, -1.4],
        ]}
        color="#EBA226"
        highlightColor="#FACB52"
      />
      <Trees at={[[278, 114, 1.8]]} color="#BC3522" highlightColor="#E4602E" />
      <Scatter
        motif={LEAF}
        count={12}
        area={[190, 44, 70, 60]}
        scale={[0.6, 1]}
        degrees={[0, 180]}
        color="#A82C1C"
      />
    </Scene>
  );
}
