import type { ReactNode } from 'react';
import { GlowingDisc, Group, Hills, Repeat } from '../layers';
import {
  createBandPath,
  type Placement,
  repeatMotif,
  SCENE_BOTTOM,
} from '../paths';
import { Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const CONE =
  'M-100,52 C-62,42 -42,24 -28,0 Q0,-8 28,0 C42,26 66,42 104,52 Q0,62 -100,52Z';
const CONE_SHADOW =
  'M28,0 C42,26 66,42 104,52 Q76,55 48,56 L34,36 L34,48 Q22,24 18,4Z M-30,14 Q-38,36 -58,50 Q-44,32 -30,14Z M-22,26 Q-24,42 -36,54 Q-28,40 -22,26Z';
const CRATER = 'M-29,0 C-28,-9 28,-9 29,0 C28,9 -28,9 -29,0Z';
const MUD_FLOW =
  'M-12,4 C-8,16 -16,22 -12,34 C-10,44 -26,48 -30,55 C-26,61 22,61 26,55 C22,48 4,46 4,34 C4,26 8,22 7,14 C9,22 14,22 13,14 L14,3Z';
const BUBBLE = 'M-18,0 C-20,-29 20,-29 18,0 Q0,6 -18,0Z';
const BUBBLE_GLOSS = 'M-12,-7 Q-11,-15 -4,-17';
const DROP =
  'M0,0 C-1,-3 -3,-5 -2.4,-7.4 C-1.6,-10 1.6,-10 2.4,-7.4 C3,-5 1,-3 0,0Z';
const DROPS: Placement[] = [
  [158, 36, 0.9, -44],
  [170, 25, 0.75, -20],
  [188, 20, 0.95, 8],
  [204, 29, 0.7, 34],
  [214, 42, 0.85, 58],
  [146, 42, 0.5, -70],
  [218, 24, 0.5, 40],
];
const BUBBLES: Placement[] = [
  [302, 71, 0.36],
  [56, 75, 0.24],
  [192, 110, 0.26],
];
const BURST =
  'M170,58 Q170,48 162,43 Q161,38 166,40 Q171,45 175,43 Q176,38 174,34 Q177,29 180,34 Q182,39 185,36 Q185,26 189,26 Q193,27 191,34 Q191,43 197,41 Q203,35 206,39 Q206,42 202,45 Q196,50 197,58Z';
const FLOW_GLOSS = 'M-5,12 C-4,18 -9,24 -6,34 M-9,45 Q-14,50 -20,53';
const GROUND_CRACKS =
  'M0,106 L22,103 L40,108 L66,104 L82,108 M22,103 L30,97 L52,96 M40,108 L34,116 L8,118 M34,116 L58,120 M66,104 L62,99 M82,108 L76,115 L100,120 M76,115 L54,113 L40,108 M360,104 L338,107 L318,102 L298,106 M338,107 L342,115 L360,117 M342,115 L316,118 L302,113 L276,118 M302,113 L298,106 M318,102 L324,97 L346,96';

function MudCone({ at }: { at: Placement }): ReactNode {
  return (
    <Group at={at}>
      <Gradient d={CONE} colors={['#8C8484', '#B8A898']} />
      <Shape d={CONE_SHADOW} color="#4C4858" opacity={0.4} />
      <Shape d={CRATER} color="#C4B8AC" />
      <Repeat motif={CRATER} at={[[0, 0, 0.84]]} color="#484854" />
      <Gradient d={MUD_FLOW} colors={['#484854', '#6C6C78']} />
      <Stroke d={FLOW_GLOSS} width={1.1} color="#A4A4B4" />
    </Group>
  );
}

export function MudVolcanoScene(): ReactNode {
  return (
    <Scene sky={['#3C5878', '#9CB0BC', '#FCE0B4', '#FCE0B4']}>
      <GlowingDisc x={116} y={44} radius={11} color="#FFF6DC" />
      <Hills profile={[70, 78, 74, 82, 68, 74]} color="#D4B498" />
      <Gradient
        d={createBandPath(86, SCENE_BOTTOM)}
        colors={['#E4D0B0', '#C8B498']}
      />
      <Stroke d={GROUND_CRACKS} width={0.8} color="#8C7868" />
      <MudCone at={[56, 74, 0.36]} />
      <MudCone at={[304, 70, 0.44]} />
      <MudCone at={[184, 57, 1]} />
      <Gradient d={BURST} colors={['#6C6C78', '#484854']} />
      <Repeat motif={BUBBLE} at={BUBBLES} color="#80808C" />
      <Stroke
        d={repeatMotif(BUBBLE_GLOSS, BUBBLES)}
        width={0.9}
        color="#E4E4EC"
      />
      <Repeat motif={DROP} at={DROPS} color="#50505C" />
    </Scene>
  );
}
