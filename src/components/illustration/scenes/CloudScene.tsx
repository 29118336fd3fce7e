import type { ReactNode } from 'react';
import { GlowingDisc, Mountains, Repeat } from '../layers';
import { CLOUD } from '../motifs';
import { Scene } from '../Scene';

const CLOUD_BANK =
  'M0,0 Q12,-10 28,-3 C34,-16 60,-16 68,-4 Q84,-10 96,0 Q114,-8 128,1 C136,-10 160,-11 170,-1 Q186,-6 198,3 Q214,-7 230,0 C238,-14 264,-14 272,-3 Q288,-9 300,-1 C310,-14 334,-13 342,-3 Q352,-6 360,-2 L360,50 L0,50Z';

export function CloudScene(): ReactNode {
  return (
    <Scene sky={['#34508C', '#8C8CBC', '#FBC9A0', '#FBC9A0']}>
      <GlowingDisc x={120} y={62} radius={13} color="#FFF4D6" />
      <Repeat
        motif={CLOUD}
        at={[
          [170, 30, 1],
          [318, 22, -0.8],
          [52, 44, 0.6],
        ]}
        color="#FBE3D8"
        opacity={0.8}
      />
      <Repeat
        motif={CLOUD_BANK}
        at={[
          [0, 76, 0.5],
          [179, 77, 0.51],
        ]}
        color="#FFE8D2"
      />
      <Mountains
        at={[
          [305, 54, 0.9],
          [240, 36, 1.3],
        ]}
        color="#5E6094"
        snowColor="#FFE8DC"
      />
      <Repeat motif={CLOUD_BANK} at={[[360, 92, -1]]} color="#EBCBD0" />
      <Mountains at={[[56, 76, 0.9]]} color="#464C80" />
      <Repeat motif={CLOUD_BANK} at={[[-30, 110, 1.2]]} color="#FFF5EC" />
    </Scene>
  );
}
