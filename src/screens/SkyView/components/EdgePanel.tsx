import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/AppServices';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { EDGE_PANEL_COLOR } from '../skyPalette';

const ALPHA_STOPS = ['FF', '80', '00'];

interface Props extends PropsWithChildren {
  edge: 'top' | 'bottom';
}

/** Hides the drawing behind `children`, and fades into it on the side opposite `edge`. */
export function EdgePanel({ edge, children }: Props): ReactNode {
  const { Gradient } = useServices();
  const backgroundColor = useTheme().adaptColor(EDGE_PANEL_COLOR);
  const colors = ALPHA_STOPS.map((alpha) => backgroundColor + alpha);
  const fade = (
    <View style={styles.fade}>
      <Gradient colors={edge === 'top' ? colors : colors.reverse()} />
    </View>
  );
  return (
    <>
      {edge === 'bottom' && fade}
      <View style={{ backgroundColor }}>{children}</View>
      {edge === 'top' && fade}
    </>
  );
}

const styles = StyleSheet.create({
  fade: { height: SPACING.lg },
});
