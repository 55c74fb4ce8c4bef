import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the button is rendered and enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}
