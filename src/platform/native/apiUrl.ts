import { Platform } from 'react-native';

/** Babel inlines `RONDEL_API_URL`, and refuses to build a release bundle without an HTTPS value. */
export function getApiUrl(): string {
  // The Android emulator reaches its host's loopback interface at 10.0.2.2.
  const developmentHost = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
  return (process.env.RONDEL_API_URL || `http://${developmentHost}:3000`).replace(/\/+$/, '');
}
