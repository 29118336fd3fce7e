import type { PropsWithChildren, ReactNode } from 'react';
import Svg from 'react-native-svg';
import { createBandPath, SCENE_BOTTOM, SCENE_TOP, SCENE_WIDTH } from './paths';
import { Gradient, Shape } from './primitives';

interface Props extends PropsWithChildren {
  /** Top to bottom. The first color lies under white status bar text. */
  sky: string[];
  /** The y coordinate of the top of the canvas. */
  top?: number;
  /** The y coordinate above which the sky is its first color. */
  gradientTop?: number;
}

/**
 * The canvas and sky of a scene, anchored at the bottom center. A card shows x
 * from 0 to 360 and y from 0 to 120, so the subject belongs there. A taller
 * crop adds sky up to `top`, and beyond that zooms in and trims the sides.
 */
export function Scene({
  sky,
  top = SCENE_TOP,
  gradientTop = -25,
  children,
}: Props): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 ${top} ${SCENE_WIDTH} ${SCENE_BOTTOM - top}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Shape d={createBandPath(top, gradientTop + 1)} color={sky[0]} />
      <Gradient d={createBandPath(gradientTop, SCENE_BOTTOM)} colors={sky} />
      {children}
    </Svg>
  );
}
