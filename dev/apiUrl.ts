import Constants from 'expo-constants';
import { Platform } from 'react-native';

// The dev server runs on the machine that served the bundle, at the address the phone used for it.
const hostname =
  Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const API_URL: string =
  window.previewOptions?.apiUrl ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8000'}`;
