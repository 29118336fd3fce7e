import type { ReactNode } from 'react';
import { Hills, Mountains, Scatter, Trees } from '../layers';
import { DOT, FLOWER } from '../motifs';
import { Scene } from '../Scene';

export function BlossomScene(): ReactNode {
  return (
    <Scene sky={['#3F66A4', '#9DB8DC', '#FCE4E0']}>
      <Mountains at={[[130, 42, 1.3]]} color="#8C9CC8" snowColor="#FFF8F8" />
      <Hills profile={[86, 94, 90, 84]} color="#A9C48E" />
      <Trees
        at={[
          [24, 94, 0.55],
          [66, 98, 0.7],
          [180, 96, 0.5],
        ]}
        color="#EFA9C0"
        highlightColor="#FBD3DE"
      />
      <Hills profile={[108, 112, 104, 106]} color="#6A9A5C" />
      <Trees
        at={[
          [334, 110, 1.2],
          [250, 112, 2.1],
        ]}
        color="#EE8FB0"
        highlightColor="#F9BED0"
      />
      <Scatter
        motif={FLOWER}
        count={24}
        area={[210, 32, 82, 34]}
        scale={[0.4, 0.8]}
        degrees={[0, 70]}
        color="#FFF2F4"
      />
      <Scatter
        motif={DOT}
        count={46}
        area={[100, 56, 250, 62]}
        scale={[0.6, 1.3]}
        color="#FFDCE6"
      />
    </Scene>
  );
}
