import type { TimeFormat } from '@earthshine/domain/format/formatOptions';
import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type { ReactElement } from 'react';

/** A top-to-bottom gradient that fills its parent. */
export interface GradientProps {
  colors: string[];
}

/** The inline wheel picker. Times are epoch ms, shown at `utcOffsetMinutes`. */
export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time' | 'datetime';
  time: number;
  utcOffsetMinutes: number;
  /** Selects the hour wheel; the phone's own format by default. */
  timeFormat?: TimeFormat;
  minTime?: number;
  maxTime?: number;
  isDark: boolean;
  onChange(time: number): void;
}

export interface MapRegion extends Coordinates {
  latSpanDeg: number;
  lonSpanDeg: number;
}

export interface MapMarker extends Coordinates {
  /** Must change when `content` does. */
  id: string;
  label: string;
  /** Centered on the coordinates. */
  content: ReactElement;
  onPress?(): void;
}

/** A map that fills its parent. */
export interface MapViewProps {
  /** The map moves here whenever these values change. The user can pan away. */
  region: MapRegion;
  markers: MapMarker[];
  isInteractive: boolean;
  isDark: boolean;
  onPress?(point: Coordinates): void;
  /** Called when a pan or zoom ends. */
  onRegionChange?(region: MapRegion): void;
}
