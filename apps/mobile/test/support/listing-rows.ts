import { buildShop, getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ROW_SIZE, VIEWPORT_SIZE } from './emulate-layout';

type Element = ReturnType<typeof screen.getByTestId>;

export function buildShopAt(
  distanceMeters: number,
  overrides: Parameters<typeof buildShop>[0] = {},
) {
  return buildShop({
    name: `Shop ${distanceMeters}`,
    ...getPointNorthOf(SHIBUYA, distanceMeters),
    ...overrides,
  });
}

/** LegendList reuses absolutely positioned containers, so tree order is not screen order. */
export function getRowOffset(element: Element | null): number {
  if (!element) throw new Error('element is not inside a list container');
  const { position, top } = StyleSheet.flatten(element.props.style) ?? {};
  return position === 'absolute' ? top : getRowOffset(element.parent);
}

/** The mounted rows from top to bottom, without those that LegendList has moved out of view. */
export function getRows() {
  return screen
    .queryAllByTestId('listing-row')
    .filter((row) => getRowOffset(row) >= 0)
    .sort((left, right) => getRowOffset(left) - getRowOffset(right));
}

export function getRowNames(): string[] {
  return getRows().map((row) => within(row).getAllByText(/./)[0].props.children);
}

export async function waitForRowNames(expectedNames: string[]) {
  await waitFor(() => expect(getRowNames()).toEqual(expectedNames));
}

export function scrollNearbyList(offset: number, rowCount: number) {
  const list = screen.getByTestId('nearby-list');
  fireEvent(list, 'scrollBeginDrag');
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: VIEWPORT_SIZE.width, height: rowCount * ROW_SIZE.height },
      layoutMeasurement: VIEWPORT_SIZE,
    },
  });
}
