import { fireEvent, screen } from '@testing-library/react-native';
import { actAsync } from '../support/render-app';

export async function typePlace(text: string) {
  const field = await screen.findByRole('searchbox');
  await actAsync(() => fireEvent.changeText(field, text));
}

/** Searches for one of the fake geocoder's stations by its Latin name, and selects it. */
export async function choosePlace(name: string) {
  await typePlace(name);
  const result = await screen.findByText(name);
  await actAsync(() => fireEvent.press(result));
}
