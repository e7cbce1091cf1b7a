import { SHIBUYA } from '@takeout/domain/test/factories';
import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { nativeLocation } from '../../src/native/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const FIX = { coords: { latitude: SHIBUYA.lat, longitude: SHIBUYA.lng } };

it.each(['granted', 'denied'])('returns the answer "%s" to the prompt', async (status) => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  library.requestForegroundPermissionsAsync.mockResolvedValue({ status });

  expect(await nativeLocation.requestPermission()).toBe(status);
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reads a denial with canAskAgain %s as "%s"', async (canAskAgain, expected) => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  expect(await nativeLocation.getPermission()).toBe(expected);
});

it('does not wait for a prompt when the permission is already granted', async () => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  library.requestForegroundPermissionsAsync.mockReturnValue(new Promise(() => undefined));

  expect(await nativeLocation.requestPermission()).toBe('granted');
});

it.each([
  [FIX, SHIBUYA],
  [null, null],
])('converts the last known position %j', async (fix, expected) => {
  library.getLastKnownPositionAsync.mockResolvedValue(fix);

  expect(await nativeLocation.getLastKnownPosition()).toEqual(expected);
});

it("gets a fix without Android's settings dialog", async () => {
  library.getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await nativeLocation.getCurrentPosition()).toEqual(SHIBUYA);
  expect(library.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

it('reports watched positions', () => {
  const listener = jest.fn();
  library.watchPositionAsync.mockImplementation(async (_options, report) => report(FIX));

  nativeLocation.watchPosition(listener);

  expect(listener).toHaveBeenCalledWith(SHIBUYA);
});

it('removes a watch that is cancelled before it has started', async () => {
  const remove = jest.fn();
  library.watchPositionAsync.mockResolvedValue({ remove });

  nativeLocation.watchPosition(jest.fn())();

  await waitFor(() => expect(remove).toHaveBeenCalled());
});
