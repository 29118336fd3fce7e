import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import type { CoreServices } from '../../services/coreServices';
import { apiUrl } from './apiUrl';
import { deviceStatus } from './deviceStatus';
import { locale } from './locale';
import { location } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeGradient } from './NativeGradient';
import { NativeMap } from './NativeMap';
import { system } from './system';

export function createCoreAdapters(): CoreServices {
  return {
    apiUrl,
    initialWindowMetrics,
    clock: { getTime: Date.now },
    storage: createAsyncStorage('earthshine'),
    deviceStatus,
    location,
    locale,
    system,
    DatePicker: NativeDatePicker,
    Gradient: NativeGradient,
    MapView: NativeMap,
  };
}
