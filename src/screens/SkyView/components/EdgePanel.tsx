import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/AppServices';
import { useTheme } from '../../../theme/theme';
import { EDGE_PANEL_COLOR } from '../skyPalette';

/** From the screen's edge inwards. */
const ALPHA_STOPS = ['B0', 'B0', 'B0', 'B0', '90', '00'];
const FADE_HEIGHT = 16;

interface Props extends PropsWithChildren {
  edge: 'top' | 'bottom';
}

/** Dims the drawing behind `children`, and fades into it on the side opposite `edge`. */
export function EdgePanel({ edge, children }: Props): ReactNode {
  const { Gradient } = useServices();
  const color = useTheme().adaptColor(EDGE_PANEL_COLOR);
  const colors = ALPHA_STOPS.map((alpha) => color + alpha);
  return (
    <View>
      <View style={[StyleSheet.absoluteFill, styles.scrim, styles[edge]]}>
        <Gradient colors={edge === 'top' ? colors : colors.reverse()} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'none' },
  top: { bottom: -FADE_HEIGHT },
  bottom: { top: -FADE_HEIGHT },
});
