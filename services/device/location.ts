import * as Location from 'expo-location';

import type { LocationProvider } from '@/types/device';
import { resolveWithin } from '@/utils/timeout';

import { createPermissionRequester } from './permissions';

const MAX_POSITION_AGE_MS = 15 * 60_000;
const POSITION_TIMEOUT_MS = 6000;
const PRECISE_POSITION_TIMEOUT_MS = 15_000;
const MAX_PRECISE_ERROR_METRES = 100;

/** Two decimal places are about 1 km. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

function getCurrentPosition(
  accuracy: Location.Accuracy,
  timeoutMs: number,
): Promise<Location.LocationObject | null> {
  // The request rejects when location services are switched off.
  const position = Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false });
  return resolveWithin(position, timeoutMs);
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
      (await getCurrentPosition(Location.Accuracy.Low, POSITION_TIMEOUT_MS));
    return (
      position && {
        latitude: roundDegrees(position.coords.latitude),
        longitude: roundDegrees(position.coords.longitude),
      }
    );
  },

  async getPreciseCoordinates() {
    if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
    const position = await getCurrentPosition(Location.Accuracy.High, PRECISE_POSITION_TIMEOUT_MS);
    if (!position || (position.coords.accuracy ?? Infinity) > MAX_PRECISE_ERROR_METRES) return null;
    return { latitude: position.coords.latitude, longitude: position.coords.longitude };
  },
};
