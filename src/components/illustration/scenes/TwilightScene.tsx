import type { ReactNode } from 'react';
import { Reflection, Repeat, Scatter, Water } from '../layers';
import { DOT, RIPPLE } from '../motifs';
import { Glow, Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const CLOUD_WISP =
  'M-70,4 C-40,-5 -20,3 6,-2 C30,-7 50,-3 72,-7 C50,0 32,-3 8,2 C-20,7 -40,-1 -70,4Z';
const PEAKS =
  'M0,88 V52 L14,44 L28,54 L48,36 L58,50 L66,48 L84,68 L96,65 L116,82 L140,88Z M226,88 L250,80 L266,62 L276,66 L298,40 L308,52 L316,49 L334,64 L348,54 L360,60 V88Z';
const LIT_FACES =
  'M48,36 L58,50 L66,48 L84,68 L68,58 L64,66 L56,57 L53,64 L47,50Z M14,44 L28,54 L22,55 L20,62 L15,54Z M96,65 L116,82 L102,75 L98,77Z M298,40 L276,66 L286,61 L287,69 L295,57 L299,60Z M266,62 L250,80 L260,74 L264,77Z M348,54 L334,64 L342,63 L345,68Z';
const PEAK_REFLECTIONS =
  'M0,88 H140 L116,91 L96,100 L84,98 L66,108 L58,107 L48,114 L28,105 L14,110 L0,106Z M226,88 H360 V102 L348,105 L334,100 L316,108 L308,106 L298,112 L276,99 L266,101 L250,92Z';

export function TwilightScene(): ReactNode {
  return (
    <Scene
      sky={['#141C4C', '#244484', '#6474B0', '#E498A4', '#FFD490', '#FFD490']}
    >
      <Scatter
        motif={DOT}
        count={26}
        area={[0, -50, 360, 64]}
        scale={[0.3, 0.8]}
        color="#FFF8E8"
        opacity={0.8}
      />
      <Glow x={182} y={92} radius={76} color="#FFF0B8" opacity={1} />
      <Repeat
        motif={CLOUD_WISP}
        at={[
          [130, 20, 1.3],
          [250, 26, 1.4, 3],
          [170, 38, 1.1, 2],
        ]}
        color="#A4D8FC"
        opacity={0.4}
      />
      <Repeat
        motif={CLOUD_WISP}
        at={[
          [200, 17, 1],
          [140, 30, 0.8, 2],
          [226, 40, 0.6, 3],
        ]}
        color="#E4F6FF"
        opacity={0.85}
      />
      <Scatter
        motif={RIPPLE}
        count={30}
        area={[70, 12, 240, 30]}
        scale={[0.6, 1.2]}
        degrees={[-14, -8]}
        color="#E4F6FF"
        opacity={0.4}
      />
      <Repeat
        motif={CLOUD_WISP}
        at={[
          [160, 66, 0.6, 4],
          [206, 74, 0.45, 4],
        ]}
        color="#E88890"
        opacity={0.7}
      />
      <Water top={88} colors={['#FCC898', '#B480A4', '#3C4480']} />
      <Reflection at={[182, 88, 1]} color="#FFF0C4" />
      <Shape d={PEAK_REFLECTIONS} color="#282858" opacity={0.55} />
      <Gradient d={PEAKS} colors={['#544880', '#242450']} />
      <Gradient d={LIT_FACES} colors={['#FFC8B0', '#D0789C']} />
    </Scene>
  );
}
