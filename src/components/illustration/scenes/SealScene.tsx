import type { ReactNode } from 'react';
import { GlowingDisc, Group, Hills, Repeat, Water } from '../layers';
import { CLOUD, DOT } from '../motifs';
import { repeatMotif } from '../paths';
import { Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const SEA_LION =
  'M-36,-68 C-33,-71 -27,-69 -22,-68 C-12,-67 -9,-58 -7,-49 C-4,-38 8,-35 20,-29 C32,-23 39,-15 41,-8 Q52,-9 60,-3 L52,-2 L57,1 L30,1 Q14,2 -2,-2 Q2,0 9,2 L-8,2 Q-14,-1 -16,-8 Q-20,0 -26,1 L-41,1 Q-29,-4 -26,-14 C-34,-26 -31,-42 -28,-52 Q-27,-58 -32,-62 Q-37,-65 -36,-68Z';
const CHEST =
  'M-32,-62 Q-23,-61 -22,-53 C-22,-42 -26,-30 -20,-15 L-26,-14 C-34,-26 -31,-42 -28,-52 Q-27,-58 -32,-62Z';
const BACK_HIGHLIGHT =
  'M-11,-50 C-8,-34 14,-32 30,-18 C12,-28 -10,-30 -11,-50Z';
const FLIPPER =
  'M-15,-24 C-14,-14 -16,-4 -8,2 L11,2 C0,-3 -3,-10 -3,-22 Q-8,-14 -15,-24Z';
const FACE =
  repeatMotif(DOT, [
    [-24.4, -64.6, 1.3],
    [-35, -68, 1.5],
  ]) + 'M-17,-62 L-13.6,-59 L-16.6,-60Z';
const WHISKERS =
  'M-32,-65.6 Q-32,-60 -35,-56 M-31,-65.4 Q-29,-61 -30,-56 M-33,-65.6 Q-36,-62 -40,-60';
const RESTING_SEAL =
  'M-37,-19 Q-36,-22 -32,-22 C-29,-29 -19,-28 -15,-21 C0,-23 16,-18 28,-12 L38,-22 L37,-14 L43,-14 Q38,-8 31,-6 C16,2 -10,2 -20,-2 Q-28,-6 -30,-14 Q-36,-15 -37,-19Z';
const ROCK = 'M128,120 L138,104 L150,96 L220,95 L262,97 L276,108 L282,120Z';
const ROCK_SHADOW =
  'M138,104 L182,103 L198,109 L240,103 L276,108 L282,120 H128Z';
const DISTANT_ROCKS =
  'M14,98 L20,91 L30,90 L36,87 L84,87 L92,92 L104,93 L112,98 Q60,101 14,98Z M284,94 L290,88 L298,88 L302,84 L344,84 L360,88 V96Z';

export function SealScene(): ReactNode {
  return (
    <Scene sky={['#34507C', '#98A4BC', '#FCD8A8', '#FCC890']}>
      <GlowingDisc x={196} y={54} radius={34} color="#FFF0C8" />
      <Hills profile={[58, 76, 84, 84, 82, 70]} color="#9C98AC" />
      <Water top={80} colors={['#78A8B4', '#1C5470']} />
      <Shape d={DISTANT_ROCKS} color="#4C586C" />
      <Repeat
        motif={RESTING_SEAL}
        at={[
          [60, 88, -0.66],
          [320, 85, 0.52],
        ]}
        color="#34303F"
      />
      <Shape d={ROCK} color="#78788C" />
      <Shape d={ROCK_SHADOW} color="#44485C" />
      <Group at={[190, 97, 1.12]}>
        <Shape d={SEA_LION} color="#54362C" />
        <Shape d={CHEST + BACK_HIGHLIGHT} color="#8C6040" />
        <Shape d={FLIPPER} color="#38241F" />
        <Shape d={FACE} color="#140C0C" />
        <Stroke d={WHISKERS} width={0.4} color="#FFF0D8" />
      </Group>
      <Repeat
        motif={CLOUD}
        at={[
          [128, 121, 0.7],
          [284, 121, -0.75],
        ]}
        color="#EEF8F8"
      />
    </Scene>
  );
}
