import type { ReactNode } from 'react';
import {
  GlowingDisc,
  Group,
  Hills,
  Reflection,
  Repeat,
  Scatter,
  Trees,
  Water,
} from '../layers';
import { CLOUD, DOT, GRASS, PUFF, REED } from '../motifs';
import { type Placement, repeatMotif } from '../paths';
import { Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

// A cross section that moves right: following waves, raised water and the breaking front.
const SURFACE =
  'M-480,-16 Q-450,-22 -420,-16 Q-390,-22 -360,-16 Q-330,-22 -300,-16 C-280,-14 -276,-21 -260,-21 C-244,-21 -240,-15 -222,-15 C-204,-15 -198,-23 -180,-23 C-162,-23 -158,-15 -138,-15 C-118,-15 -112,-26 -94,-26 C-76,-26 -72,-16 -56,-16 C-36,-16 -28,-35 -6,-35';
const CROSS_SECTION = `${SURFACE} L10,-24 C0,-16 6,-2 34,0 L20,10 L-480,10Z`;
const BARREL = 'M0,-30 L18,-24 L22,-10 L22,0 L0,0Z';
const FOAM_LIP =
  'M-34,-24 C-24,-34 -14,-38 -2,-37 C14,-36 24,-26 22,-12 Q20,-18 16,-18 Q16,-24 10,-23 Q8,-29 1,-27 Q-3,-33 -10,-30 Q-20,-33 -34,-24Z';
const WHITEWATER = repeatMotif(PUFF, [
  [8, -1, 4],
  [15, -3, 6],
  [24, -6, 8],
  [33, -2, 5],
  [39, 0, 3],
]);
const FLOW_LINES = 'M-6,-24 C-12,-14 -8,-4 0,0 M-16,-24 Q-24,-12 -18,-3';
/** From the far bank to the near one. */
const CROSS_SECTIONS: Placement[] = [
  [142, 53, 0.3],
  [150, 58, 0.42],
  [160, 66, 0.58],
  [173, 77, 0.78],
  [190, 92, 1.02],
  [212, 113, 1.32],
];
const NEAR_BANK = 'M270,120 Q304,102 360,100 V120Z';

export function TidalBoreScene(): ReactNode {
  return (
    <Scene sky={['#34587C', '#A4B4BC', '#FCDCA8', '#FCDCA8', '#FCDCA8']}>
      <GlowingDisc x={246} y={19} radius={9} color="#FFF6DC" />
      <Hills profile={[26, 20, 28, 34, 36, 27]} color="#98ACA4" />
      <Hills profile={[38, 36, 39, 37]} color="#88A458" />
      <Scatter
        motif={CLOUD}
        count={30}
        area={[0, 39, 360, 1]}
        scale={[0.3, 0.6]}
        color="#64885C"
      />
      <Trees
        at={[
          [84, 45, 0.5],
          [108, 44, -0.36],
          [200, 44, 0.4],
          [306, 45, -0.42],
          [334, 45, 0.58],
        ]}
        color="#34603C"
        highlightColor="#54844A"
      />
      <Hills profile={[47, 46, 47, 46, 47]} color="#8C7450" />
      <Water top={50} colors={['#A4BCAC', '#5C94A0']} />
      <Reflection at={[246, 52, 0.8]} color="#FFF0CC" />
      {CROSS_SECTIONS.map((at, index) => (
        <Group key={index} at={at}>
          <Shape d={BARREL} color="#184448" />
          <Gradient
            d={CROSS_SECTION}
            colors={['#64A48C', '#3C7C70', '#1C4C50']}
          />
          <Stroke
            d={SURFACE + FLOW_LINES}
            width={0.8}
            color="#D4ECD8"
            opacity={0.6}
          />
          <Repeat motif={WHITEWATER} at={[[1, 4, 1.05]]} color="#C8E0D8" />
          <Shape d={FOAM_LIP + WHITEWATER} color="#FFFCF0" />
          <Scatter
            motif={DOT}
            count={10}
            area={[20, -28, 20, 18]}
            scale={[0.4, 0.9]}
            color="#FFFCF0"
          />
        </Group>
      ))}
      <Shape d={NEAR_BANK} color="#2C4C34" />
      <Scatter
        motif={REED}
        count={7}
        area={[308, 110, 52, 6]}
        scale={[0.6, 1]}
        degrees={[-6, 8]}
        color="#2C4C34"
      />
      <Scatter
        motif={GRASS}
        count={9}
        area={[280, 114, 80, 6]}
        scale={[0.5, 0.9]}
        color="#1C3828"
      />
    </Scene>
  );
}
