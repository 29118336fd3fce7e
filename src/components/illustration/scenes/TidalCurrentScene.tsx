import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { Group, Hills, Repeat, Water } from '../layers';
import { DISTANT_BIRD } from '../motifs';
import { repeatRadially } from '../paths';
import { Disc, Glow, Shape } from '../primitives';
import { Scene } from '../Scene';

const SPIRAL_ARM =
  'M10,0 C12.4,5 11.2,14.7 1.6,20.1 C-8,25.4 -27.3,24 -38.6,6.1 C-49.9,-11.8 -48.7,-48.1 -16.9,-70.6 C14.8,-93 80,-94 123.6,-40.2 C74.5,-92.2 12.6,-84.5 -15,-62.6 C-42.7,-40.7 -42.1,-9.9 -32.6,5.2 C-23.1,20.3 -7.2,22 1.4,17.8 C10,13.6 11.9,5 10,0Z';
const FOAM_SPIRAL = repeatRadially(SPIRAL_ARM, 4);
const FOAM_FLECKS = repeatRadially(
  'M96,-14 Q104,8 94,34 Q99,8 96,-14Z M122,20 Q122,36 114,52 Q118,36 122,20Z',
  9,
);
const LEFT_HEADLAND = 'M0,30 L24,28 L52,35 L66,34 L80,45 L92,47 L104,57 L0,62Z';
const RIGHT_HEADLAND =
  'M360,24 L330,29 L296,33 L278,33 L270,44 L260,47 L250,58 L360,64Z';
const CLIFF_SHADOWS =
  'M66,34 L80,45 L92,47 L104,57 L70,58.6 L72,47Z M24,36 L36,46 L38,60 L22,61 L27,48Z M296,37 L302,48 L298,60.6 L276,59.4 L288,49Z M336,34 L344,48 L340,63 L320,62 L330,48Z';
const TURF =
  'M0,28 L24,26 L52,33 L66,33 L71,38 Q40,41 0,35Z M360,22 L330,27 L296,31 L278,32 L275,37 Q320,39 360,31Z';
const LIGHTHOUSE =
  'M-4,0 L-2.6,-16 H2.6 L4,0Z M4,0 V-5 H14 V0Z M-1.8,-17 V-21 H1.8 V-17Z';
const LIGHTHOUSE_TRIM =
  'M-3,-20.6 L0,-24 L3,-20.6Z M-4,-17.4 H4 V-16 H-4Z M-3.1,-10.6 H3.1 L3.5,-6.6 H-3.5Z M3.6,-5 V-8 H12 L15,-5Z';

export function TidalCurrentScene(): ReactNode {
  return (
    <Scene sky={['#2A5074', '#88B0C0', '#F8E4C0', '#F8E4C0', '#F8E4C0']}>
      <Hills profile={[36, 42, 47, 44, 48, 40, 34]} color="#A4B8BC" />
      <Water top={50} colors={['#58A8B0', '#1C6C88', '#124C6C']} />
      <G transform="translate(182 87) scale(1.1 0.33)">
        <Glow x={0} y={0} radius={130} color="#06243E" opacity={1} />
        <Repeat
          motif={FOAM_SPIRAL}
          at={[[0, 0, 0.9, 28]]}
          color="#6CD0CC"
          opacity={0.6}
        />
        <Repeat motif={FOAM_SPIRAL} at={[[0, 0, 0.86]]} color="#F4FCF8" />
        <Repeat
          motif={FOAM_FLECKS}
          at={[[0, 10, 0.9]]}
          color="#F4FCF8"
          opacity={0.6}
        />
        <Glow x={0} y={2} radius={34} color="#041A30" opacity={1} />
        <Disc x={0} y={2} radius={11} color="#041A30" />
      </G>
      <Shape d={LEFT_HEADLAND + RIGHT_HEADLAND} color="#66666E" />
      <Shape d={CLIFF_SHADOWS} color="#484C5C" />
      <Shape d={TURF} color="#587C50" />
      <Group at={[288, 33, 1]}>
        <Shape d={LIGHTHOUSE} color="#FFFCF4" />
        <Shape d={LIGHTHOUSE_TRIM} color="#B83C30" />
      </Group>
      <Repeat
        motif={DISTANT_BIRD}
        at={[
          [164, 26, 0.9],
          [186, 34, 0.6],
          [204, 22, 0.7],
        ]}
        color="#34485C"
      />
    </Scene>
  );
}
