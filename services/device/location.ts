import * as Location from 'expo-location';

import type { LocationProvider } from '@/types/device';

import { createPermissionRequester } from './permissions';

const MAX_POSITION_AGE_MS = 15 * 60_000;
const POSITION_TIMEOUT_MS = 6000;

/** Two decimal places are about 1 km. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

function getCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, POSITION_TIMEOUT_MS, null);
    // The request rejects when location services are switched off.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationProvider = {
  ...createPermissionRequester(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getCoordinates() {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPosition());
    return (
      position && {
        latitude: roundDegrees(position.coords.latitude),
        longitude: roundDegrees(position.coords.longitude),
      }
    );
  },
};
