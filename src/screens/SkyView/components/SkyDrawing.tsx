import type {
  LabelKind,
  PaintName,
  SkyFrame,
} from '@earthshine/domain/sky/frame/frameTypes';
import { LABEL_METRICS } from '@earthshine/domain/sky/frame/labelLayout';
import { type ReactNode, useSyncExternalStore } from 'react';
import Svg, { Path, Text, type TextProps } from 'react-native-svg';
import { TITLE_FONT } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { LABEL_COLORS, PAINTS } from '../skyPalette';
import type { Viewpoint, ViewState } from '../Viewpoint';
import { GLOW_FILL, GlowGradient } from './GlowGradient';

const GROUND_OPACITY_OVER_CAMERA = 0.35;
/** In red light, the other paints take the text color: `adaptColor` is too dim for a point or a thin line. */
const BACKGROUND_PAINTS: PaintName[] = ['milkyWay', 'moonUnlit', 'ground'];
const FONT_BY_KIND: Partial<Record<LabelKind, TextProps>> = {
  solarSystem: { fontFamily: TITLE_FONT },
  constellation: { fontFamily: TITLE_FONT, letterSpacing: 2 },
  compass: { fontFamily: TITLE_FONT },
};

interface Props {
  viewpoint: Viewpoint;
  buildFrame(viewState: ViewState): SkyFrame;
  fontScale: number;
  isOverCamera: boolean;
}

/** The only component that renders on every frame. */
export function SkyDrawing({
  viewpoint,
  buildFrame,
  fontScale,
  isOverCamera,
}: Props): ReactNode {
  const { name: themeName, colors, adaptColor } = useTheme();
  const { shapes, labels } = buildFrame(
    useSyncExternalStore(viewpoint.subscribe, viewpoint.getState),
  );
  return (
    <Svg width="100%" height="100%">
      <GlowGradient />
      {shapes.map(({ id, paint, path, strokeWidth }) => {
        const { opacity } = PAINTS[paint];
        const color =
          themeName === 'redLight' && !BACKGROUND_PAINTS.includes(paint)
            ? colors.text
            : adaptColor(PAINTS[paint].color);
        const isTranslucentGround = isOverCamera && paint === 'ground';
        // Unlike `opacity`, fill and stroke opacity need no offscreen layer.
        return strokeWidth === undefined ? (
          <Path
            key={id}
            testID={`sky-shape-${id}`}
            d={path}
            fill={paint === 'glow' ? GLOW_FILL : color}
            fillOpacity={
              isTranslucentGround ? GROUND_OPACITY_OVER_CAMERA : opacity
            }
            fillRule={paint === 'milkyWay' ? 'evenodd' : 'nonzero'}
          />
        ) : (
          <Path
            key={id}
            testID={`sky-shape-${id}`}
            d={path}
            fill="none"
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        );
      })}
      {labels.map(({ id, kind, text, x, y, textAnchor }) => (
        <Text
          key={id}
          testID={`sky-label-${id}`}
          x={x}
          y={y}
          textAnchor={textAnchor}
          fontSize={LABEL_METRICS[kind].fontSize * fontScale}
          // `adaptColor` would leave text below the 4.5:1 contrast ratio.
          fill={themeName === 'redLight' ? colors.text : LABEL_COLORS[kind]}
          {...FONT_BY_KIND[kind]}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}
