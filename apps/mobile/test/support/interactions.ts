import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last button of that name, which is the one in a sheet if a sheet is open. */
export async function pressButton(name) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
