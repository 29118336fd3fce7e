import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';

/**
 * In the red light theme, tints the earlier siblings that the theme cannot color: maps, photos and native views.
 * They or the parent must be opaque: Android blends only within the parent, and draws transparent pixels bright red.
 */
export function RedLightFilter(): ReactNode {
  return (
    useTheme().name === 'redLight' && (
      <View style={[StyleSheet.absoluteFill, styles.filter]} />
    )
  );
}

const styles = StyleSheet.create({
  filter: {
    pointerEvents: 'none',
    mixBlendMode: 'multiply',
    // A lower red value takes the text of map markers below 4.5:1 contrast.
    backgroundColor: 'rgba(240, 0, 0, 0.95)',
  },
});
