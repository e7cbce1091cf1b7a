import { getPointNorthOf, SHIBUYA } from '@takeout/domain/test/factories';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { FAKE_KAMAKURA } from '../../dev/fake-geocoding';
import { ServicesContext } from '../../src/services/services-context';
import { AppStateProvider } from '../../src/state/app-state-provider';
import { FIX_TIMEOUT_MS } from '../../src/state/location/refresh-location';
import { useLocationActions } from '../../src/state/location/use-location-actions';
import { useLocationTracking } from '../../src/state/location/use-location-tracking';
import { useReferencePoint } from '../../src/state/location/use-reference-point';
import { createFakeServices, type FakeServiceOptions } from '../support/fake-services';

const PARIS = { lat: 48.857, lng: 2.352 };

function useLocationState() {
  useLocationTracking();
  return { referencePoint: useReferencePoint(), actions: useLocationActions() };
}

async function renderWithServices(services) {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <AppStateProvider>{children}</AppStateProvider>
    </ServicesContext>
  );
  const { result, unmount } = renderHook(useLocationState, { wrapper });
  await waitFor(() => expect(result.current).not.toBeNull());
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {
    services,
    unmount,
    actions: result.current.actions,
    getReferencePoint: () => result.current.referencePoint,
    async returnToForeground() {
      await act(async () => services.appState.setIsForeground(false));
      await act(async () => services.appState.setIsForeground(true));
    },
  };
}

async function renderLocationState(options?: FakeServiceOptions) {
  const { services } = await createFakeServices(options);
  jest.useFakeTimers();
  return renderWithServices(services);
}

describe('at start', () => {
  it.each([
    [{}, { kind: 'device', position: SHIBUYA }],
    [{ permission: 'denied' }, { kind: 'unavailable', reason: 'denied' }],
    [{ position: PARIS }, { kind: 'unavailable', reason: 'outside_japan' }],
    [
      { position: null, lastKnownPosition: SHIBUYA },
      { kind: 'device', position: SHIBUYA },
    ],
    [{ lastKnownPosition: PARIS }, { kind: 'device', position: SHIBUYA }],
  ])('derives from the device %j the reference point %j', async (device, expected) => {
    const state = await renderLocationState(device);

    expect(state.getReferencePoint()).toEqual(expected);
  });

  it('gives up after 8 s when the fix never arrives', async () => {
    const state = await renderLocationState({ position: null });
    await act(() => jest.advanceTimersByTimeAsync(7000));
    expect(state.getReferencePoint()).toEqual({ kind: 'locating' });

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(state.getReferencePoint()).toEqual({ kind: 'unavailable', reason: 'no_fix' });
  });

  it('keeps the last known position after the timeout', async () => {
    const state = await renderLocationState({ position: null, lastKnownPosition: SHIBUYA });

    await act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS));

    expect(state.getReferencePoint().position).toEqual(SHIBUYA);
  });

  it('reports no fix when location services are off', async () => {
    const { services } = await createFakeServices();
    services.location.getCurrentPosition = () => Promise.reject(new Error('Services are off'));
    jest.useFakeTimers();

    const state = await renderWithServices(services);

    expect(state.getReferencePoint()).toEqual({ kind: 'unavailable', reason: 'no_fix' });
  });
});

describe('as the user moves', () => {
  it.each([
    [200, 0],
    [201, 201],
  ])('after a move of %d m, has moved by %d m', async (distanceMeters, expectedMeters) => {
    const state = await renderLocationState();

    act(() => state.services.location.emitPosition(getPointNorthOf(SHIBUYA, distanceMeters)));

    expect(state.getReferencePoint().position).toEqual(getPointNorthOf(SHIBUYA, expectedMeters));
  });

  it('uses a fix that arrives after the timeout', async () => {
    const state = await renderLocationState({ position: null });
    await act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS));

    act(() => state.services.location.emitPosition(SHIBUYA));

    expect(state.getReferencePoint().position).toEqual(SHIBUYA);
  });

  it('does not watch the position in the background', async () => {
    const state = await renderLocationState();
    act(() => state.services.appState.setIsForeground(false));

    act(() => state.services.location.emitPosition(getPointNorthOf(SHIBUYA, 1000)));

    expect(state.getReferencePoint().position).toEqual(SHIBUYA);
  });
});

describe('on a return to the foreground', () => {
  it('follows a move of less than 200 m', async () => {
    const state = await renderLocationState();
    state.services.location.setPosition(getPointNorthOf(SHIBUYA, 100));

    await state.returnToForeground();

    expect(state.getReferencePoint().position).toEqual(getPointNorthOf(SHIBUYA, 100));
  });

  it.each([
    ['denied', 'granted', 'device'],
    ['granted', 'denied', 'unavailable'],
  ])('follows a change in the settings from %s to %s', async (before, after, expectedKind) => {
    const state = await renderLocationState({ permission: before });
    state.services.location.setPermission(after);

    await state.returnToForeground();

    expect(state.getReferencePoint().kind).toBe(expectedKind);
  });
});

describe('a chosen place', () => {
  async function renderWithPlace(options?: FakeServiceOptions) {
    const state = await renderLocationState(options);
    await act(async () => state.actions.choosePlace(FAKE_KAMAKURA));
    return state;
  }

  it('stays when the user moves', async () => {
    const state = await renderWithPlace();

    act(() => state.services.location.emitPosition(getPointNorthOf(SHIBUYA, 1000)));

    expect(state.getReferencePoint().place).toEqual(FAKE_KAMAKURA);
  });

  it('stays after a restart', async () => {
    const state = await renderWithPlace();
    state.unmount();

    const restartedState = await renderWithServices(state.services);

    expect(restartedState.getReferencePoint().place).toEqual(FAKE_KAMAKURA);
  });

  it('is replaced by the device position after "Use my location"', async () => {
    const state = await renderWithPlace({ permission: 'undetermined' });

    await act(() => state.actions.selectDeviceLocation());

    expect(state.getReferencePoint()).toEqual({ kind: 'device', position: SHIBUYA });
  });

  it.each([{ permission: 'denied' }, { position: PARIS }])(
    'stays after "Use my location" on the device %j',
    async (device) => {
      const state = await renderWithPlace(device);

      await act(() => state.actions.selectDeviceLocation());

      expect(state.getReferencePoint().place).toEqual(FAKE_KAMAKURA);
    },
  );
});

describe('with only a last known position', () => {
  async function requestUntilTimeout(actionName) {
    const state = await renderLocationState({ position: null, lastKnownPosition: SHIBUYA });
    const result = state.actions[actionName]();
    await act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS));
    return result;
  }

  it('reports no fix for a pin, which an old position would misplace', async () => {
    const result = await requestUntilTimeout('requestLocation');

    expect(result).toEqual({ kind: 'unavailable', reason: 'no_fix' });
  });

  it('accepts it as the reference point', async () => {
    const result = await requestUntilTimeout('selectDeviceLocation');

    expect(result).toEqual({ kind: 'located', position: SHIBUYA });
  });
});
