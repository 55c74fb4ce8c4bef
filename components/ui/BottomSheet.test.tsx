import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { create } from 'zustand';

import { renderWithProviders } from '@/tests/render';

import { BottomSheet } from './BottomSheet';

const useSheets = create(() => ({ isLowerOpen: true, isUpperOpen: false, renderCount: 0 }));

function LowerSheet() {
  const { isLowerOpen } = useSheets();
  const close = () => useSheets.setState({ isLowerOpen: false });
  return <BottomSheet title="Lower" visible={isLowerOpen} onClose={close} />;
}

function UpperSheet() {
  const isUpperOpen = useSheets((state) => state.isUpperOpen);
  const close = () => useSheets.setState({ isUpperOpen: false });
  return <BottomSheet title="Upper" visible={isUpperOpen} onClose={close} />;
}

beforeEach(() => useSheets.setState(useSheets.getInitialState()));
afterEach(() => jest.restoreAllMocks());

test('opening dismisses the keyboard of the screen behind', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderWithProviders(<LowerSheet />);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the back button closes the upper sheet after the lower one renders again', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderWithProviders(
    <>
      <LowerSheet />
      <UpperSheet />
    </>,
  );
  act(() => useSheets.setState({ isUpperOpen: true }));
  act(() => useSheets.setState({ renderCount: 1 }));

  act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByText('Upper')).toBeNull();
  expect(screen.getByText('Lower')).toBeOnTheScreen();
});
