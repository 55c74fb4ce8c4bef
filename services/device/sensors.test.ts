import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { links } from './links';
import { location } from './location';
import { network } from './network';

jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-network');

function setLocation(granted: boolean, getPosition: () => Promise<unknown>) {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
  (Location.getCurrentPositionAsync as jest.Mock).mockImplementation(getPosition);
}

const getKadikoyPosition = async () => ({ coords: { latitude: 40.98761, longitude: 29.03412 } });

afterEach(() => jest.useRealTimers());

test('coordinates are rounded to about 1 km', async () => {
  setLocation(true, getKadikoyPosition);
  expect(await location.getCoordinates()).toEqual({ latitude: 40.99, longitude: 29.03 });
});

test.each([
  [20, { latitude: 40.98761, longitude: 29.03412 }],
  [2000, null],
])('precise coordinates with an error of %d m are %j', async (accuracy, expected) => {
  setLocation(true, async () => ({ coords: { ...(await getKadikoyPosition()).coords, accuracy } }));
  expect(await location.getPreciseCoordinates()).toEqual(expected);
});

test('there are no coordinates without permission', async () => {
  setLocation(false, getKadikoyPosition);
  expect(await location.getCoordinates()).toBeNull();
});

test('there are no coordinates when the position request times out', async () => {
  jest.useFakeTimers();
  setLocation(true, () => new Promise(() => undefined));
  const coordinates = location.getCoordinates();
  await jest.advanceTimersByTimeAsync(6000);
  expect(await coordinates).toBeNull();
});

test('an unknown network state counts as online', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({});
  expect(await new Promise(network.subscribe)).toBe(true);
});

test('a late initial network state does not replace a newer change', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  const listener = jest.fn();
  network.subscribe(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });
  await Promise.resolve();
  expect(listener.mock.calls).toEqual([[false]]);
});

test("directions open the platform's maps app", async () => {
  await links.openDirections({ latitude: 41, longitude: 29.5 });
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=41,29.5' : 'geo:41,29.5?q=41,29.5',
  );
});

test('a phone number is dialled without its formatting', async () => {
  await links.openDialler('+90 (216) 555 01 02');
  expect(openURL).toHaveBeenLastCalledWith('tel:+902165550102');
});
