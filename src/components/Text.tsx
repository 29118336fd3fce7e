import { createContext, type ReactNode, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { TITLE_FONT } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** The largest factor by which the system's text size scales the text in a subtree. */
export const MaxFontScaleContext = createContext(Infinity);

interface Props extends TextProps {
  variant?: keyof typeof styles;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = variant === 'display' || variant === 'title'
    ? 1.4
    : 2,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      // Unlike `View`, React Native's `Text` ignores `aria-live`.
      accessibilityLiveRegion={
        textProps['aria-live'] === 'polite' ? 'polite' : undefined
      }
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, maxFontScale)}
      style={[styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontFamily: TITLE_FONT, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: TITLE_FONT, fontSize: 22, lineHeight: 27 },
  heading: { fontFamily: TITLE_FONT, fontSize: 17, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
