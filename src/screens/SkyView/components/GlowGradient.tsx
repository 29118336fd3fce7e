import { memo, type ReactNode } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/theme';
import { PAINTS } from '../skyPalette';

const GRADIENT_ID = 'sky-glow';
export const GLOW_FILL = `url(#${GRADIENT_ID})`;

/** Defines `GLOW_FILL`. It is memoized because its parent renders on every frame. */
export const GlowGradient = memo((): ReactNode => {
  const color = useTheme().adaptColor(PAINTS.glow.color);
  return (
    <Defs>
      <RadialGradient id={GRADIENT_ID}>
        <Stop offset={0.2} stopColor={color} stopOpacity={0.3} />
        <Stop offset={0.55} stopColor={color} stopOpacity={0.08} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
});
