import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as Network from 'expo-network';
import { AppState } from 'react-native';
import { getApiUrl } from '../../src/native/api-url';
import { nativeAppState } from '../../src/native/app-state';
import { nativeDeviceLocale } from '../../src/native/device-locale';
import { nativeNetwork } from '../../src/native/network';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

describe('API address', () => {
  it('uses the origin of the configured address', () => {
    expect(getApiUrl(' https://api.takeout.example/ ')).toBe('https://api.takeout.example');
  });

  it("defaults to the API port of Metro's host", () => {
    Constants.expoConfig.hostUri = '192.0.2.10:8081';

    expect(getApiUrl(undefined)).toBe('http://192.0.2.10:3000');
  });

  it('names the missing setting when there is no Metro host', () => {
    Constants.expoConfig.hostUri = undefined;

    expect(() => getApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL must be set');
  });
});

describe('network', () => {
  it.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: false }, false],
    [{}, true],
  ])('reports the state %j as %s', (state, expected) => {
    const listener = jest.fn();
    nativeNetwork.subscribe(listener);

    jest.mocked(Network.addNetworkStateListener).mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('assumes a connection when the state cannot be read', async () => {
    jest.mocked(Network.getNetworkStateAsync).mockRejectedValue(new Error('No access'));

    expect(await nativeNetwork.getIsConnected()).toBe(true);
  });
});

describe('app state', () => {
  it.each([
    [
      ['inactive', 'background', 'inactive', 'active'],
      [false, true],
    ],
    [['inactive', 'active'], []],
  ])('reports the changes %j as %j', (states, expected) => {
    const reports = [];
    nativeAppState.subscribe((isForeground) => reports.push(isForeground));

    states.forEach(jest.mocked(AppState.addEventListener).mock.lastCall[1]);

    expect(reports).toEqual(expected);
  });
});

describe('device locale', () => {
  it.each([
    [['ja', 'en'], 'ja'],
    [['zh', 'ja', 'en'], 'ja'],
    [['fr', null], 'en'],
  ])('selects from the preferences %j the locale %s', (languageCodes, expected) => {
    jest
      .mocked(getLocales)
      .mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

    expect(nativeDeviceLocale.getLocale()).toBe(expected);
  });
});
