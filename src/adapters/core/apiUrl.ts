import { Platform } from 'react-native';

// Inlined at build time. babel.config.js requires an HTTPS URL in a release build.
declare const process: { env: { EARTHSHINE_API_URL?: string } };

// 10.0.2.2 is the Android emulator's alias for its host's loopback interface.
const DEFAULT_API_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

export const apiUrl = (
  process.env.EARTHSHINE_API_URL || DEFAULT_API_URL
).replace(/\/+$/, '');
