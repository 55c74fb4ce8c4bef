import { act, fireEvent, screen } from '@testing-library/react-native';

/** Runs pending promises, effects, and the timers that are due within `elapsedMs`. */
export async function flushEffects(elapsedMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

/** Waits until the control is rendered and enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushEffects();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushEffects();
}
