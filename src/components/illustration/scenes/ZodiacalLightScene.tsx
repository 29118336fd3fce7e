import type { ReactNode } from 'react';
import { GlowingDisc, Group, Hills, Repeat, Stars } from '../layers';
import { DOT } from '../motifs';
import { createBandPath, repeatMotif } from '../paths';
import { Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

const LIGHT_CONE = 'M-62,20 C-44,-30 -20,-112 0,-118 C20,-112 44,-30 62,20Z';
/** Nested translucent cones blend into a soft edge. */
const CONE_SCALES = [1, 0.93, 0.86, 0.79, 0.72, 0.64, 0.56, 0.46];
const PLEIADES = repeatMotif(DOT, [
  [0, 0, 1],
  [3.6, -2, 0.8],
  [6, 1, 0.8],
  [2.6, 2.6, 0.7],
  [-4, 1, 0.8],
  [6.4, -3, 0.6],
]);
const OBSERVATORY =
  'M-12,4 V-11 H-13 V-13 H-11.6 C-11.6,-28 11.6,-28 11.6,-13 H13 V-11 H12 V-7 H27 V4Z';
const DOME_SLIT = 'M-7,-13.4 Q-7,-21 -2,-24 L1.4,-24.2 Q-3,-20 -3,-13.4Z';

export function ZodiacalLightScene(): ReactNode {
  return (
    <Scene sky={['#070C24', '#101C44', '#1C3060', '#4C4C74']}>
      <Stars />
      {CONE_SCALES.map((scale) => (
        <Group key={scale} at={[160, 112, scale, 24]}>
          <Gradient
            d={LIGHT_CONE}
            colors={['#C4D4FF', '#F0ECEC', '#FFE4B4']}
            opacities={[0.02, 0.11, 0.2]}
          />
        </Group>
      ))}
      <Gradient
        d={createBandPath(78, 108)}
        colors={['#F8A060', '#F8A060']}
        opacities={[0, 0.5]}
      />
      <Repeat motif={PLEIADES} at={[[226, 16, 1]]} color="#DCE8FF" />
      <GlowingDisc x={188} y={52} radius={2} color="#FFFFFF" />
      <Hills profile={[92, 98, 104, 101, 96, 98]} color="#302C50" />
      <Hills profile={[106, 112, 113, 108, 94, 100]} color="#0A0C1E" />
      <Group at={[286, 95, 1]}>
        <Shape d={OBSERVATORY} color="#0A0C1E" />
        <Shape d={DOME_SLIT} color="#E0784C" />
      </Group>
    </Scene>
  );
}
