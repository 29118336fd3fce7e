// The only module that paints, and so the only one that calls `adaptColor`.
// Every color is `#RRGGBB`.
import { type ReactNode, useId } from 'react';
import {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../theme/theme';

export interface PaintProps {
  color: string;
  opacity?: number;
}

interface ShapeProps extends PaintProps {
  d: string;
}

export function Shape({ d, color, opacity }: ShapeProps): ReactNode {
  const { adaptColor } = useTheme();
  return <Path d={d} fill={adaptColor(color)} fillOpacity={opacity} />;
}

interface StrokeProps extends ShapeProps {
  width: number;
}

export function Stroke({ d, color, opacity, width }: StrokeProps): ReactNode {
  const { adaptColor } = useTheme();
  return (
    <Path
      d={d}
      fill="none"
      stroke={adaptColor(color)}
      strokeOpacity={opacity}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export interface DiscProps extends PaintProps {
  x: number;
  y: number;
  radius: number;
}

export function Disc({ x, y, radius, color, opacity }: DiscProps): ReactNode {
  const { adaptColor } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={adaptColor(color)}
      fillOpacity={opacity}
    />
  );
}

/** A disc that fades from `opacity` at its center to transparent at its edge. */
export function Glow({
  x,
  y,
  radius,
  color,
  opacity = 0.6,
}: DiscProps): ReactNode {
  const stopColor = useTheme().adaptColor(color);
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={stopColor} stopOpacity={opacity} />
          <Stop
            offset={0.5}
            stopColor={stopColor}
            stopOpacity={opacity * 0.4}
          />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}

interface GradientProps {
  d: string;
  /** Evenly spaced from the top of the shape to its bottom. */
  colors: string[];
  /** One per color. The default is opaque. */
  opacities?: number[];
}

export function Gradient({ d, colors, opacities }: GradientProps): ReactNode {
  const { adaptColor } = useTheme();
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0%" y1="0%" x2="0%" y2="100%">
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={adaptColor(color)}
              stopOpacity={opacities?.[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}
