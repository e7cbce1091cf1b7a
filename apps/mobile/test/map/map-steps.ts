import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { getDistanceMeters } from '@takeout/domain/geo/distance';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { FAKE_MAP_TEST_ID } from '../../dev/fake-map-view';
import { createRegion } from '../../src/services/map-region';
import { actAsync } from '../support/render-app';

export const getMap = () => screen.getByTestId(FAKE_MAP_TEST_ID);

export async function findPin(name: string) {
  const map = await screen.findByTestId(FAKE_MAP_TEST_ID);
  return within(map).findByRole('button', { name: new RegExp(`^${name}`) });
}

export async function getPinImage(name: string) {
  return within(await findPin(name)).getByTestId('marker-image').props.source;
}

export async function pressPin(name: string) {
  const pin = await findPin(name);
  await actAsync(() => fireEvent.press(pin));
}

/** The first part of each pin's label: a listing's name, or a cluster's count. */
export function listPinNames() {
  const pins = within(getMap()).queryAllByRole('button');
  return pins.map((pin) => pin.props.accessibilityLabel.split(',')[0]).sort();
}

export function panMap(center: Coordinates, radiusMeters = 500) {
  return actAsync(() => fireEvent(getMap(), 'pan', createRegion(center, radiusMeters)));
}

export function getCameraDistance(position: Coordinates) {
  return getDistanceMeters(getMap().props.region, position);
}
