import {
  normalizeSignedDegrees,
  toRadians,
} from '@earthshine/domain/geo/angles';
import { clampValue } from '@earthshine/domain/utils/clampValue';
import { geoMercator, geoPath } from 'd3-geo';
import {
  type CSSProperties,
  type PointerEvent,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import { useDebouncedCallback } from 'use-debounce';
import worldText from 'world-atlas/countries-50m.json?raw';
import type {
  MapRegion,
  MapViewProps,
} from '../../../src/services/nativeViews';

const topology: Topology = JSON.parse(worldText);
const countries = feature(topology, topology.objects.countries);
const LIGHT_PALETTE = { sea: '#BFD9E2', land: '#EFE8D6', border: '#B9AE98' };
const DARK_PALETTE = { sea: '#16242E', land: '#34393A', border: '#566061' };
const MARKER_STYLE: CSSProperties = {
  position: 'absolute',
  transform: 'translate(-50%, -50%)',
  padding: 0,
  border: 0,
  background: 'none',
};

/** Draws Natural Earth coastlines. Drag pans and the wheel zooms. */
export function PreviewMap({
  region: { lat, lon, latSpanDeg, lonSpanDeg },
  markers,
  isInteractive,
  isDark,
  onPress,
  onRegionChange,
}: MapViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const [camera, setCamera] = useState({ lat, lon, lonSpanDeg });
  const hasDragged = useRef(false);
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const projection = geoMercator()
    .rotate([-camera.lon, 0])
    .center([0, clampValue(camera.lat, -84, 84)])
    .scale(width / toRadians(camera.lonSpanDeg))
    .translate([width / 2, height / 2])
    .clipExtent([
      [0, 0],
      [width, height],
    ]);
  const getPoint = (x: number, y: number): Pick<MapRegion, 'lat' | 'lon'> => {
    const [pointLon, pointLat] = projection.invert!([x, y])!;
    return { lat: pointLat, lon: normalizeSignedDegrees(pointLon) };
  };

  const reportRegion = useDebouncedCallback(() => {
    const [north, south] = [getPoint(0, 0).lat, getPoint(0, height).lat];
    onRegionChange?.({
      ...camera,
      lat: (north + south) / 2,
      latSpanDeg: north - south,
    });
  }, 150);
  useEffect(() => {
    // A native map zooms out until both spans fit.
    const fittingLonSpanDeg =
      (latSpanDeg * width) / (height * Math.cos(toRadians(lat)));
    setCamera({
      lat,
      lon,
      lonSpanDeg: clampValue(fittingLonSpanDeg, lonSpanDeg, 360),
    });
  }, [lat, lon, latSpanDeg, lonSpanDeg, width, height]);
  useEffect(() => reportRegion(), [camera, width, height, reportRegion]);

  const panMap = ({ buttons, movementX, movementY }: PointerEvent): void => {
    if (buttons > 0) {
      hasDragged.current = true;
      setCamera({
        ...camera,
        ...getPoint(width / 2 - movementX, height / 2 - movementY),
      });
    }
  };

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.map,
        !isInteractive && styles.inert,
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      <svg
        role="img"
        aria-label="Map"
        width={width}
        height={height}
        onPointerDown={() => (hasDragged.current = false)}
        onPointerMove={panMap}
        onClick={({ nativeEvent: { offsetX, offsetY } }) =>
          hasDragged.current || onPress?.(getPoint(offsetX, offsetY))
        }
        onWheel={({ deltaY }) =>
          setCamera({
            ...camera,
            lonSpanDeg: clampValue(
              camera.lonSpanDeg * 2 ** (deltaY / 300),
              0.05,
              360,
            ),
          })
        }
      >
        <rect width={width} height={height} fill={palette.sea} />
        <path
          d={geoPath(projection)(countries) ?? ''}
          fill={palette.land}
          stroke={palette.border}
          strokeWidth={0.6}
        />
      </svg>
      {markers.map((marker) => {
        const [left, top] = projection([marker.lon, marker.lat])!;
        return (
          <button
            key={marker.id}
            aria-label={marker.label}
            style={{ ...MARKER_STYLE, left, top }}
            onClick={marker.onPress}
          >
            {marker.content}
          </button>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
