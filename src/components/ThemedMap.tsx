import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useServices } from '../services/AppServices';
import type { MapRegion, MapViewProps } from '../services/nativeViews';
import { RADIUS } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RedLightFilter } from './RedLightFilter';

interface Props extends Omit<MapViewProps, 'isDark'> {
  style: StyleProp<ViewStyle>;
}

/** Android reports east minus west, which is negative for a region that crosses the date line. */
function normalizeRegion(region: MapRegion): MapRegion {
  return region.lonSpanDeg > 0
    ? region
    : { ...region, lonSpanDeg: region.lonSpanDeg + 360 };
}

export function ThemedMap({
  style,
  onRegionChange,
  ...mapProps
}: Props): ReactNode {
  const { MapView } = useServices();
  const { isDark } = useTheme();
  return (
    <View style={style}>
      <MapView
        {...mapProps}
        isDark={isDark}
        onRegionChange={(region) => onRegionChange?.(normalizeRegion(region))}
      />
      <RedLightFilter />
    </View>
  );
}

/** An interactive map with a card's border, which fills the rest of a page. */
export function FramedMap(
  props: Omit<Props, 'style' | 'isInteractive'>,
): ReactNode {
  return <ThemedMap {...props} isInteractive style={useStyles().frame} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
