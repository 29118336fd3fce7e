import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { MapViewProps } from '../../services/nativeViews';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMap(props: MapViewProps): ReactNode {
  return (
    // A map with gestures disabled still consumes touches, which blocks an enclosing scroll view.
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={props.isInteractive ? 'auto' : 'none'}
    >
      {/* Android reads `userInterfaceStyle` only when it creates the map. */}
      <AnimatedRegionMap key={String(props.isDark)} {...props} />
    </View>
  );
}

function AnimatedRegionMap({
  region: { lat, lon, latSpanDeg, lonSpanDeg },
  markers,
  isInteractive,
  isDark,
  onPress,
  onRegionChange,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const nativeRegion = useMemo(
    () => ({
      latitude: lat,
      longitude: lon,
      latitudeDelta: latSpanDeg,
      longitudeDelta: lonSpanDeg,
    }),
    [lat, lon, latSpanDeg, lonSpanDeg],
  );
  const [initialRegion] = useState(nativeRegion);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // Android ignores `animateToRegion` until the map is ready.
    if (isReady && nativeRegion !== initialRegion) {
      mapRef.current?.animateToRegion(nativeRegion);
    }
  }, [isReady, nativeRegion, initialRegion]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent: { coordinate, action } }) => {
        if (action !== 'marker-press') {
          onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
        }
      }}
      onRegionChangeComplete={({
        latitude,
        longitude,
        latitudeDelta,
        longitudeDelta,
      }) =>
        onRegionChange?.({
          lat: latitude,
          lon: longitude,
          latSpanDeg: latitudeDelta,
          lonSpanDeg: longitudeDelta,
        })
      }
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lon }}
          anchor={CENTER_ANCHOR}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
