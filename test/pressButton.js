import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the button is on the screen and enabled, then presses it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
