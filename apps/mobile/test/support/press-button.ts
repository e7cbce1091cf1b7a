import { fireEvent, screen } from '@testing-library/react-native';
import { actAsync } from './render-app';

/** Waits for the control, then presses it. Does not wait for a promise that its handler returns. */
export async function pressButton(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  const control = await screen.findByRole(role, { name });
  await actAsync(() => void fireEvent.press(control));
}
