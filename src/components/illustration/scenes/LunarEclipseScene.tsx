import type { ReactNode } from 'react';
import { Group, Hills, Mountains, Pines, Repeat, Stars } from '../layers';
import { LUNAR_MARIA } from '../motifs';
import { type Placement } from '../paths';
import { Disc, Glow, Gradient, Shape } from '../primitives';
import { Scene } from '../Scene';

/** The sunlit part of a moon of radius 10. The Earth's shadow is on its right. */
const EARLY_PHASE = 'M4,-9.17 A10,10 0 1 0 4,9.17 A22,22 0 0 1 4,-9.17Z';
const LATE_PHASE = 'M-3,-9.54 A10,10 0 0 0 -3,9.54 A20,20 0 0 1 -3,-9.54Z';
const ECLIPSED_MOON = 'M-29,0 A29,29 0 0 1 29,0 A29,29 0 0 1 -29,0Z';
const PARTIAL_PHASES: {
  at: Placement;
  litPart: string;
  shadowColor: string;
}[] = [
  { at: [76, 62, 1.15, -16], litPart: EARLY_PHASE, shadowColor: '#4C2834' },
  { at: [118, 51, 1.4, -10], litPart: LATE_PHASE, shadowColor: '#8C3C30' },
  { at: [246, 51, -1.4, 10], litPart: LATE_PHASE, shadowColor: '#8C3C30' },
  { at: [288, 62, -1.15, 16], litPart: EARLY_PHASE, shadowColor: '#4C2834' },
];

export function LunarEclipseScene(): ReactNode {
  return (
    <Scene sky={['#090B22', '#15183C', '#38305C']}>
      <Stars />
      <Glow x={182} y={46} radius={70} color="#E0583C" opacity={0.45} />
      {PARTIAL_PHASES.map(({ at, litPart, shadowColor }, index) => (
        <Group key={index} at={at}>
          <Disc x={0} y={0} radius={10} color={shadowColor} />
          <Shape d={litPart} color="#FCF0D4" />
        </Group>
      ))}
      <Repeat
        motif={LUNAR_MARIA}
        at={PARTIAL_PHASES.map(({ at: [x, y, scale] }) => [
          x,
          y,
          Math.abs(scale) / 2.9,
        ])}
        color="#3C1820"
        opacity={0.2}
      />
      <Group at={[182, 46, 1.08, -35]}>
        <Gradient
          d={ECLIPSED_MOON}
          colors={['#8C2C24', '#C04828', '#E87C40', '#FFD098']}
        />
      </Group>
      <Repeat
        motif={LUNAR_MARIA}
        at={[[182, 46, 1.08]]}
        color="#54141C"
        opacity={0.32}
      />
      <Mountains
        at={[
          [50, 82, 0.9],
          [130, 94, -0.7],
          [310, 84, -0.95],
        ]}
        color="#2A2850"
        snowColor="#585484"
      />
      <Hills profile={[106, 112, 108, 104, 110]} color="#0C0C20" />
      <Pines
        count={9}
        area={[216, 108, 80, 4]}
        scale={[0.5, 1]}
        color="#0C0C20"
      />
    </Scene>
  );
}
