import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../services/nativeViews';

export function NativeGradient({ colors }: GradientProps): ReactNode {
  return <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />;
}
