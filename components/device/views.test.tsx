import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@/tests/interactions';
import { renderWithProviders } from '@/tests/render';

import { DateTimePicker } from './DateTimePicker';
import { MapPreview } from './MapPreview';
import { VideoPlayer } from './VideoPlayer';

const mockVideoListeners: ((event: { status: string }) => void)[] = [];

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: () => ({
    addListener(_event: string, listener: (typeof mockVideoListeners)[number]) {
      mockVideoListeners.push(listener);
      return { remove: jest.fn() };
    },
  }),
}));

async function selectInNativePicker(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, date);
    return;
  }
  await act(async () => screen.UNSAFE_getByType(NativePicker).props.onValueChange(event, date));
  await pressButton('Done');
}

test.each([
  ['date', '2027-01-11', '2027-02-03'],
  ['time', '08:00', '00:30'],
] as const)('the %s picker confirms the local value', async (mode, value, expected) => {
  const onConfirm = jest.fn();
  renderWithProviders(
    <DateTimePicker
      mode={mode}
      title="Start"
      value={value}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
  );
  await selectInNativePicker(new Date(2027, 1, 3, 0, 30));
  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test('the map marks the given coordinates', () => {
  renderWithProviders(<MapPreview latitude={41} longitude={29} accessibilityLabel="Map" />);
  const [marker] = screen.UNSAFE_root.findAll((node) => String(node.type) === 'Marker');
  expect(marker?.props.coordinate).toEqual({ latitude: 41, longitude: 29 });
});

test('the video player reports a failure', () => {
  const onError = jest.fn();
  renderWithProviders(
    <VideoPlayer uri="http://localhost/a.mp4" accessibilityLabel="Video" onError={onError} />,
  );
  mockVideoListeners.at(-1)?.({ status: 'error' });
  expect(onError).toHaveBeenCalledTimes(1);
});
