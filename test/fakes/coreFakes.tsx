import { Pressable, View } from 'react-native';

export class FakeStorage {
  values = new Map();
  /** Set it to make every write fail, as a full disk does. */
  writeError = null;

  getItem = async (key) => this.values.get(key) ?? null;
  getMany = async (keys) =>
    Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  getAllKeys = async () => [...this.values.keys()];
  setItem = (key, value) => this.setMany({ [key]: value });
  setMany = async (valuesByKey) => {
    if (this.writeError) {
      throw this.writeError;
    }
    Object.entries(valuesByKey).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  };
  removeItem = (key) => this.removeMany([key]);
  removeMany = async (keys) => keys.forEach((key) => this.values.delete(key));
  clear = async () => this.values.clear();
}

/** A boolean that, like the device's, reports its value on subscription and on change. */
function createFlag() {
  const listeners = new Set();
  let value = true;
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
    setValue: (newValue) => {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeDeviceStatus() {
  const online = createFlag();
  const foreground = createFlag();
  return {
    onConnectivityChange: online.subscribe,
    onForegroundChange: foreground.subscribe,
    setOnline: online.setValue,
    setForeground: foreground.setValue,
  };
}

function createFakeSystem() {
  const backListeners = [];
  let isScreenAwake = false;
  return {
    hideSplashScreen: jest.fn(),
    openDirections: jest.fn(),
    openSettings: jest.fn(),
    shareText: jest.fn(),
    interceptBackButton: (listener) => {
      backListeners.push(listener);
      return () => backListeners.splice(backListeners.indexOf(listener), 1);
    },
    pressBackButton: () => backListeners.at(-1)(),
    keepScreenAwake: () => {
      isScreenAwake = true;
      return () => {
        isScreenAwake = false;
      };
    },
    isScreenKeptAwake: () => isScreenAwake,
  };
}

/** Fire `mapPress` or `regionChange` on the view with test id `map`. */
function FakeMap({ region, markers, onPress, onRegionChange }) {
  return (
    <View
      testID="map"
      region={region}
      onMapPress={onPress}
      onRegionChange={onRegionChange}
    >
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          testID="map-marker"
          role="button"
          aria-label={marker.label}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

export function createCoreFakes(apiUrl, clock) {
  return {
    apiUrl,
    clock,
    initialWindowMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    storage: new FakeStorage(),
    deviceStatus: createFakeDeviceStatus(),
    location: {
      result: { status: 'denied' },
      async requestPosition() {
        return this.result;
      },
    },
    locale: {
      uses24HourClock: () => true,
      usesMetricSystem: () => true,
      getTimeZone: () => 'Europe/Oslo',
      getUtcOffsetMinutes: () => 60,
    },
    system: createFakeSystem(),
    /** Fire `change` with a time on the view with test id `date-picker`. */
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    Gradient: () => null,
    MapView: FakeMap,
  };
}
