import type { ReactNode } from 'react';
import { Hills, Mountains, Pines, Stars } from '../layers';
import { type Placement, repeatMotif } from '../paths';
import { Glow, Gradient } from '../primitives';
import { Scene } from '../Scene';

const METEOR = 'M0,-60 L1.2,0 Q0,2 -1.2,0Z';
const METEORS: Placement[] = [
  [150, 62, 2, 58],
  [92, 30, 1.1, 74],
  [232, 62, 0.9, 28],
  [304, 54, 0.8, -22],
  [190, 2, 0.8, 78],
];

export function MeteorShowerScene(): ReactNode {
  return (
    <Scene sky={['#090F2C', '#172A58', '#3E6088']}>
      <Stars />
      {METEORS.map((placement, index) => (
        <Gradient
          key={index}
          d={repeatMotif(METEOR, [placement])}
          colors={['#7FD8E8', '#FFF8E8']}
          opacities={[0, 1]}
        />
      ))}
      <Glow x={150} y={62} radius={14} color="#CFF7EE" />
      <Mountains
        at={[
          [225, 84, 0.7],
          [305, 70, 1.1],
        ]}
        color="#24395F"
        snowColor="#7F98C0"
      />
      <Hills profile={[100, 108, 104, 112, 106]} color="#0A1226" />
      <Pines
        count={9}
        area={[0, 106, 120, 6]}
        scale={[0.6, 1.3]}
        color="#0A1226"
      />
    </Scene>
  );
}
