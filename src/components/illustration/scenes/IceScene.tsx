import type { ReactNode } from 'react';
import { GlowingDisc, Hills, Pines, Repeat, Scatter } from '../layers';
import { PINE } from '../motifs';
import { createBandPath, repeatMotif, repeatRadially } from '../paths';
import { Gradient, Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const ICICLE = 'M-3,0 L3,0 L1.5,12 L0,30 L-1.4,14Z';
const SNOWFLAKE = repeatRadially('M0,0 L0,-10 M-3,-8.5 L0,-5.5 L3,-8.5', 6);
const ICE_CRACKS =
  'M60,120 L112,104 L170,100 L204,90 M112,104 L96,96 L120,90 M170,100 L196,110 L184,120 M196,110 L262,104';
const CLIFF = 'M360,22 L238,30 L246,44 L270,56 L276,98 H360Z';
const SNOWDRIFTS =
  'M360,12 C320,10 250,16 232,28 Q228,35 244,34 Q300,37 360,33Z M250,102 Q290,88 360,92 V112 Q300,110 250,102Z M0,102 Q50,102 84,120 H0Z';

export function IceScene(): ReactNode {
  return (
    <Scene sky={['#28487C', '#7FA4D0', '#F4E0E4', '#F4E0E4']}>
      <GlowingDisc x={150} y={58} radius={9} color="#FFFBF0" />
      <Hills profile={[66, 76, 72, 62]} color="#B4C8E4" />
      <Pines
        count={14}
        area={[0, 82, 130, 4]}
        scale={[0.8, 1.5]}
        color="#7C9CC8"
      />
      <Hills profile={[82, 84, 86, 82]} color="#F4F8FC" />
      <Gradient d={createBandPath(89, 120)} colors={['#A4DCEE', '#2F7CB4']} />
      <Stroke d={ICE_CRACKS} width={0.8} color="#FFFFFF" opacity={0.8} />
      <Shape d={CLIFF} color="#3A5C8C" />
      <Scatter
        motif={ICICLE}
        count={13}
        area={[250, 30, 110, 2]}
        scale={[1.4, 2.3]}
        color="#8CCBEA"
      />
      <Scatter
        motif={ICICLE}
        count={17}
        area={[234, 30, 126, 2]}
        scale={[0.6, 1.6]}
        color="#E8F8FF"
      />
      <Shape d={SNOWDRIFTS} color="#FAFCFF" />
      <Repeat
        motif={PINE}
        at={[
          [18, 108, 2],
          [44, 112, 1.4],
        ]}
        color="#FAFCFF"
      />
      <Stroke
        d={repeatMotif(SNOWFLAKE, [
          [104, 26, 0.9, 10],
          [196, 24, 0.6],
          [206, 58, 0.45, 20],
        ])}
        width={0.9}
        color="#FFFFFF"
      />
    </Scene>
  );
}
