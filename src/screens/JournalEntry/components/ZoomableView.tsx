import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { NO_ZOOM, panBy, zoomAround, type ZoomLayout } from '../zoom';

const DOUBLE_TAP_SCALE = 2.5;

interface Props extends PropsWithChildren {
  layout: ZoomLayout;
  /** While it is true a drag pans, and the parent must not scroll. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

export function ZoomableView({
  layout,
  isZoomed,
  onZoomChange,
  children,
}: Props): ReactNode {
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        zoomAround(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout),
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panBy(zoom.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .onStart((point) => {
      const target =
        zoom.get().scale > 1
          ? NO_ZOOM
          : zoomAround(NO_ZOOM, DOUBLE_TAP_SCALE, point, layout);
      zoom.set(withTiming(target));
      scheduleOnRN(onZoomChange, target.scale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [zoom]);
  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}
    >
      <View collapsable={false} style={[styles.viewport, layout.viewport]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
