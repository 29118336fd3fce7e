import type { ReactNode } from 'react';
import { GlowingDisc, Hills } from '../layers';
import { Shape, Stroke } from '../primitives';
import { Scene } from '../Scene';

const FAR_DUNE =
  'M40,100 C130,84 190,44 236,36 C280,50 320,70 360,76 V120 H40Z';
const FAR_DUNE_SHADOW =
  'M236,36 C216,56 268,66 250,84 C240,96 214,104 200,120 H360 V76 C320,70 280,50 236,36Z';
const NEAR_DUNE = 'M0,92 Q40,84 78,74 C130,88 190,112 290,120 H0Z';
const NEAR_DUNE_SHADOW =
  'M78,74 C68,90 118,98 104,120 H290 C190,112 130,88 78,74Z';
const SAND_RIPPLES =
  'M8,102 Q30,94 56,94 M14,110 Q44,100 72,102 M34,116 Q60,108 86,111';

export function DuneScene(): ReactNode {
  return (
    <Scene sky={['#3F3F7C', '#C8788A', '#FCC888', '#FCC888']}>
      <GlowingDisc x={110} y={50} radius={14} color="#FFF4D0" />
      <Hills profile={[72, 64, 76, 66, 60]} color="#E8A070" />
      <Shape d={FAR_DUNE} color="#F6B060" />
      <Shape d={FAR_DUNE_SHADOW} color="#A8503C" />
      <Shape d={NEAR_DUNE} color="#EE9848" />
      <Shape d={NEAR_DUNE_SHADOW} color="#843A34" />
      <Stroke d={SAND_RIPPLES} width={0.9} color="#C8703A" />
    </Scene>
  );
}
