import type { ReactNode } from 'react';
import { Hills, Repeat, Scatter } from '../layers';
import { DOT, FISH, PUFF } from '../motifs';
import { repeatMotif } from '../paths';
import { Glow, Stroke } from '../primitives';
import { Scene } from '../Scene';

const CORAL_BRANCHES =
  'M0,0 L0,-10 Q-1,-18 2,-28 M0,-7 Q-10,-10 -11,-22 M-8,-13 Q-15,-13 -17,-17 M0,-10 Q10,-12 11,-23 M8,-15 Q15,-14 17,-18 M0,-18 Q-5,-21 -5,-26';

export function SpawningScene(): ReactNode {
  return (
    <Scene sky={['#081638', '#0F3462', '#16587C']}>
      <Glow x={200} y={70} radius={110} color="#5CB8D0" opacity={0.35} />
      <Repeat
        motif={FISH}
        at={[
          [96, 40, 0.8, -6],
          [122, 26, 0.6],
          [126, 54, 0.55, -10],
          [306, 34, -0.8, 8],
          [328, 52, -0.55],
        ]}
        color="#5CA4C4"
      />
      <Hills profile={[92, 102, 94, 100, 88]} color="#123C60" />
      <Stroke
        d={repeatMotif(CORAL_BRANCHES, [
          [60, 110, 1.1, -8],
          [296, 110, -1.2, 6],
        ])}
        width={3.4}
        color="#9470C0"
      />
      <Stroke
        d={repeatMotif(CORAL_BRANCHES, [[200, 112, 1.9]])}
        width={5.5}
        color="#F47C6C"
      />
      <Repeat
        motif={PUFF}
        at={[
          [136, 112, 18],
          [334, 116, 14],
        ]}
        color="#E8A458"
      />
      <Repeat
        motif={PUFF}
        at={[
          [250, 114, 15],
          [106, 118, 12],
          [18, 114, 14],
        ]}
        color="#3FA8A0"
      />
      <Hills profile={[114, 118, 111, 117, 115]} color="#081A34" />
      <Scatter
        motif={DOT}
        count={110}
        area={[20, -30, 330, 124]}
        scale={[0.4, 1]}
        color="#FFC4C4"
        opacity={0.6}
      />
      <Scatter
        motif={DOT}
        count={64}
        area={[150, 2, 106, 66]}
        scale={[0.8, 1.9]}
        color="#FFC8BC"
      />
    </Scene>
  );
}
