import type { Coordinates } from '@earthshine/domain/geo/coordinates';
import type { ComponentType } from 'react';
import type {
  DatePickerProps,
  GradientProps,
  MapViewProps,
} from './nativeViews';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns the current time in epoch ms. */
  getTime(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  setMany(valuesByKey: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface DeviceStatusService {
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type PositionResult =
  | { status: 'found'; position: Coordinates }
  | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Shows the system's permission prompt if the user has not decided yet. */
  requestPosition(): Promise<PositionResult>;
}

export interface LocaleService {
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
  /** Returns the phone's IANA time zone. */
  getTimeZone(): string;
  getUtcOffsetMinutes(time: number): number;
}

export interface SystemService {
  hideSplashScreen(): void;
  /** Replaces the action of Android's back button until it is unsubscribed. */
  interceptBackButton(listener: () => void): Unsubscribe;
  /** Prevents the screen from dimming and locking until it is unsubscribed. */
  keepScreenAwake(): Unsubscribe;
  openDirections(destination: Coordinates): void;
  /** Opens this app's page in the system settings. */
  openSettings(): void;
  shareText(text: string): void;
}

/** The window's frame and safe area insets, in points. */
interface WindowMetrics {
  frame: Record<'x' | 'y' | 'width' | 'height', number>;
  insets: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

export interface CoreServices {
  apiUrl: string;
  initialWindowMetrics: WindowMetrics | null;
  clock: Clock;
  storage: KeyValueStorage;
  deviceStatus: DeviceStatusService;
  location: LocationService;
  locale: LocaleService;
  system: SystemService;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
  MapView: ComponentType<MapViewProps>;
}
