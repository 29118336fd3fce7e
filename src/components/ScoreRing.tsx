import { getVerdict } from '@earthshine/domain/forecast/score';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

const STROKE_WIDTH = 4.5;

interface Props {
  score: number;
  isLarge?: boolean;
}

export function ScoreRing({ score, isLarge = false }: Props): ReactNode {
  const color = useTheme().colors[getVerdict(score)];
  const size = isLarge ? 58 : 48;
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} out of 100`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} strokeOpacity={0.18} />
        <Circle
          {...circleProps}
          strokeDasharray={[(circumference * score) / 100, circumference]}
          strokeLinecap={score > 0 ? 'round' : 'butt'}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Text variant={isLarge ? 'title' : 'heading'} maxFontSizeMultiplier={1.1}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
