import type { ReactNode } from 'react';
import { Group, Hills, Repeat, Scatter } from '../layers';
import { FISH, GRASS, SUNBEAMS } from '../motifs';
import { mirrorMotif } from '../paths';
import { Disc, Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const SHARK =
  'M70,1 C64,-8 42,-14 18,-15 Q10,-29 -2,-34 Q1,-23 -4,-14 L-32,-8 L-39,-13 L-39,-6.6 L-51,-4 Q-60,-21 -76,-29 Q-68,-13 -64,-1 L-71,17 Q-59,12 -51,3 L-38,5 L-39,11 L-29,7 L-18,9 L-20,16 L-8,11 L14,12 Q9,24 0,32 Q20,27 31,12 C48,11 64,8 70,1Z';
const SHARK_BELLY =
  'M69,2 C50,2 40,5 30,4 L31,12 C48,11 63,8 69,2Z M16,4 Q-20,4 -50,1.4 L-51,3 L-18,9 L-8,11 L14,12Z';
const GILLS_AND_MOUTH =
  'M39,-5 Q37,-1 38.6,3 M35.4,-5.6 Q33.4,-1 35,3 M31.8,-6 Q29.8,-1.6 31.4,2.4 M59,6.4 Q54,5 50,6.6';
const MANTA = mirrorMotif(
  'M0,-15 L4,-15 Q3,-21 6,-23 Q9,-19 9,-14 C20,-14 36,-6 48,8 C32,2 18,6 7,16 L4,21 L1,20 L0,48Z',
);

export function ElasmobranchScene(): ReactNode {
  return (
    <Scene sky={['#14688C', '#38A8BC', '#1C78A0', '#0C4068']}>
      <Gradient
        d={SUNBEAMS}
        colors={['#C8F4F0', '#C8F4F0', '#C8F4F0']}
        opacities={[0, 0.24, 0]}
      />
      <Scatter
        motif={FISH}
        count={36}
        area={[10, 70, 340, 30]}
        scale={[0.2, 0.36]}
        degrees={[-16, 0]}
        color="#A4DCE4"
        opacity={0.5}
      />
      <Repeat
        motif={MANTA}
        at={[
          [312, 40, 0.8, 32],
          [56, 62, 0.56, 48],
        ]}
        color="#0F5078"
      />
      <Group at={[184, 56, 1.1, -3]}>
        <Shape d={SHARK} color="#183850" />
        <Shape d={SHARK_BELLY} color="#D4E8EC" />
        <Stroke d={GILLS_AND_MOUTH} width={0.8} color="#64889C" />
        <Disc x={56} y={-2} radius={1.2} color="#A4C4D0" />
      </Group>
      <Hills profile={[98, 110, 106, 112, 96]} color="#0A3454" />
      <Scatter
        motif={GRASS}
        count={6}
        area={[0, 118, 80, 4]}
        scale={[1.2, 2]}
        color="#061E34"
      />
      <Hills profile={[112, 116, 118, 110]} color="#061E34" />
    </Scene>
  );
}
