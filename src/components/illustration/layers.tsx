import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { G } from 'react-native-svg';
import {
  DOT,
  PEAK,
  PEAK_SHADOW,
  PEAK_SNOW,
  PINE,
  REED,
  RIPPLE,
  TREE_CROWN,
  TREE_HIGHLIGHT,
  TREE_TRUNK,
} from './motifs';
import {
  type Area,
  createBandPath,
  createHillsPath,
  type Motif,
  type Placement,
  repeatMotif,
  type ScatterOptions,
  scatterPlacements,
  SCENE_BOTTOM,
  SCENE_TOP,
  SCENE_WIDTH,
} from './paths';
import {
  Disc,
  type DiscProps,
  Glow,
  Gradient,
  type PaintProps,
  Shape,
  Stroke,
} from './primitives';

/** Places children that are drawn around the origin. */
export function Group({
  at: [x, y, scale, degrees = 0],
  children,
}: PropsWithChildren<{ at: Placement }>): ReactNode {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale} ${Math.abs(scale)})`}
    >
      {children}
    </G>
  );
}

interface RepeatProps extends PaintProps {
  motif: Motif;
  at: Placement[];
}

export function Repeat({ motif, at, ...paint }: RepeatProps): ReactNode {
  return <Shape d={repeatMotif(motif, at)} {...paint} />;
}

interface ScatterProps extends PaintProps, ScatterOptions {
  motif: Motif;
}

export function Scatter({
  motif,
  color,
  opacity,
  ...options
}: ScatterProps): ReactNode {
  return (
    <Repeat
      motif={motif}
      at={scatterPlacements(options)}
      color={color}
      opacity={opacity}
    />
  );
}

/** Fills the sky from `top` to just above the horizon. */
export function Stars({ top = SCENE_TOP }: { top?: number }): ReactNode {
  const height = 80 - top;
  const area: Area = [0, top, SCENE_WIDTH, height];
  return (
    <>
      <Scatter
        motif={DOT}
        count={Math.round(height * 0.7)}
        area={area}
        scale={[0.3, 0.6]}
        color="#DCE4FF"
        opacity={0.6}
      />
      <Scatter
        motif={DOT}
        count={Math.round(height * 0.17)}
        area={area}
        scale={[0.6, 1.1]}
        color="#FFF8E8"
        opacity={0.9}
      />
    </>
  );
}

interface MilkyWayProps {
  at: Placement;
  opacity: number;
}

export function MilkyWay({ at, opacity }: MilkyWayProps): ReactNode {
  return (
    <Group at={at}>
      <G transform="scale(1 0.2)">
        <Glow x={0} y={0} radius={270} color="#8F7FE0" opacity={opacity} />
        <Glow
          x={-20}
          y={0}
          radius={150}
          color="#FFDDC2"
          opacity={opacity * 0.8}
        />
      </G>
      <G transform="scale(1 0.13)">
        <Glow x={-72} y={14} radius={56} color="#241F52" />
        <Glow x={-6} y={-22} radius={44} color="#241F52" />
        <Glow x={54} y={16} radius={60} color="#241F52" />
      </G>
      <Scatter
        motif={DOT}
        count={130}
        area={[-190, -24, 380, 48]}
        scale={[0.2, 0.6]}
        color="#FFF8E8"
        opacity={0.8}
      />
      <Scatter
        motif={DOT}
        count={140}
        area={[-130, -10, 260, 20]}
        scale={[0.25, 0.65]}
        color="#FFFFFF"
      />
    </Group>
  );
}

/** A sun, moon or planet with its halo. */
export function GlowingDisc(disc: DiscProps): ReactNode {
  return (
    <>
      <Glow {...disc} radius={disc.radius * 3.2} />
      <Disc {...disc} />
    </>
  );
}

interface HillsProps extends PaintProps {
  /** The y coordinates of the outline, evenly spaced from left to right. */
  profile: number[];
}

export function Hills({ profile, ...paint }: HillsProps): ReactNode {
  return <Shape d={createHillsPath(profile)} {...paint} />;
}

interface MountainsProps {
  /** The summits, from back to front. A mountain of scale 1 is 50 high. */
  at: Placement[];
  color: string;
  snowColor?: string;
}

export function Mountains({ at, color, snowColor }: MountainsProps): ReactNode {
  // Not batched, because each mountain covers the shadow of the one behind it.
  return at.map((summit, index) => (
    <Fragment key={index}>
      <Repeat motif={PEAK} at={[summit]} color={color} />
      {snowColor && (
        <Repeat motif={PEAK_SNOW} at={[summit]} color={snowColor} />
      )}
      <Repeat
        motif={PEAK_SHADOW}
        at={[summit]}
        color="#141B45"
        opacity={0.22}
      />
    </Fragment>
  ));
}

export function Pines(props: Omit<ScatterProps, 'motif'>): ReactNode {
  return <Scatter motif={PINE} {...props} />;
}

interface TreesProps {
  at: Placement[];
  color: string;
  highlightColor: string;
}

export function Trees({ at, color, highlightColor }: TreesProps): ReactNode {
  return (
    <>
      <Repeat motif={TREE_CROWN} at={at} color={color} />
      <Repeat motif={TREE_TRUNK} at={at} color="#42282A" />
      <Repeat motif={TREE_HIGHLIGHT} at={at} color={highlightColor} />
    </>
  );
}

interface WaterProps {
  top: number;
  colors: string[];
}

export function Water({ top, colors }: WaterProps): ReactNode {
  return (
    <>
      <Gradient d={createBandPath(top, SCENE_BOTTOM)} colors={colors} />
      <Scatter
        motif={RIPPLE}
        count={22}
        area={[0, top + 3, SCENE_WIDTH, SCENE_BOTTOM - top]}
        scale={[0.6, 1.5]}
        color="#FFFFFF"
        opacity={0.22}
      />
    </>
  );
}

/** The glitter on water below a light. `at` is its top center. */
export function Reflection({
  at,
  color,
}: {
  at: Placement;
  color: string;
}): ReactNode {
  const glitter = repeatMotif(RIPPLE, [
    [0, 2, 2.2],
    [3, 6, 1.6],
    [-3, 10, 1.9],
    [2, 14, 1.2],
    [-1, 19, 1.4],
    [1, 24, 0.8],
  ]);
  return <Repeat motif={glitter} at={[at]} color={color} opacity={0.9} />;
}

/** A stand of reeds in each bottom corner. */
export function Reeds({ color }: { color: string }): ReactNode {
  return (
    <>
      <Scatter
        motif={REED}
        count={9}
        area={[0, 120, 84, 6]}
        scale={[0.7, 1.3]}
        degrees={[-6, 10]}
        color={color}
      />
      <Scatter
        motif={REED}
        count={7}
        area={[296, 120, 64, 6]}
        scale={[0.7, 1.4]}
        degrees={[-10, 6]}
        color={color}
      />
    </>
  );
}

interface BowProps {
  x: number;
  y: number;
  outerRadius: number;
  bandSpacing: number;
  /** Exceeds `bandSpacing`, so that no gap shows between the bands. */
  bandWidth: number;
  /** From the outermost band inward. */
  colors: string[];
  opacity: number;
}

export function Bow({
  x,
  y,
  outerRadius,
  bandSpacing,
  bandWidth,
  colors,
  opacity,
}: BowProps): ReactNode {
  return colors.map((color, index) => {
    const radius = outerRadius - index * bandSpacing;
    return (
      <Stroke
        key={color}
        d={`M${x - radius},${y} A${radius},${radius} 0 0 1 ${x + radius},${y}`}
        width={bandWidth}
        color={color}
        opacity={opacity}
      />
    );
  });
}
