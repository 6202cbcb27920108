import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = 4000;
const expoHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** The built web app is served by its own server. In development the server is beside Expo's. */
export const SERVER_URL =
  Platform.OS === 'web' && !__DEV__
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ?? `http://${expoHost}:${DEFAULT_PORT}`);

/** Whatever the device keeps belongs to one account on one server. */
export const accountKey = (userId: string, name: string) => `${SERVER_URL}|${userId}|${name}`;
