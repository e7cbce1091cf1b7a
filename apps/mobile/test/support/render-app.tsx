import type { Listing } from '@takeout/domain/listing/listing';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { toNavigationState, type InitialRoute } from '../../dev/initial-route';
import { skipOnboarding } from '../../dev/skip-onboarding';
import type { TabParamList } from '../../src/services/navigation-types';
import type { Services } from '../../src/services/services';
import { App } from '../../src/shell/app';
import { writeStoredSession } from '../../src/state/session/session-storage';
import { createFakeServices, type FakeEnvironment, type FakeServiceOptions } from './fake-services';

export interface RenderAppOptions extends FakeServiceOptions {
  /** Listings on the server that belong to other users. */
  listings?: Listing[];
  /** Listings on the server that belong to the signed-in user. Implies `isSignedIn`. */
  ownListings?: Listing[];
  isSignedIn?: boolean;
  /** Starts at onboarding, with the location permission not yet requested. */
  isFirstLaunch?: boolean;
  route?: InitialRoute;
  /** Replaces individual services. */
  services?: Partial<Services>;
  /** Prepares the server or the fakes before the app starts. `userId` is set when signed in. */
  prepare?(environment: FakeEnvironment & { userId: string }): unknown;
}

/** Runs `action`, and every promise that it resolves without a timer, inside `act`. */
export async function actAsync(action: () => unknown) {
  await act(async () => void (await action()));
}

export async function openTab(name: keyof TabParamList) {
  const tab = await screen.findByTestId(`tab-${name}`);
  await actAsync(() => fireEvent.press(tab));
}

async function launchApp(services: Services, route: InitialRoute | undefined) {
  jest.mocked(services.splashScreen.hide).mockClear();
  render(<App services={services} initialNavigationState={route && toNavigationState(route)} />);
  await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled());
}

/** Starts the whole app on fakes and the in-memory server, and waits for its first screen. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { listings = [], ownListings, isFirstLaunch = false, route } = options;
  const permission = isFirstLaunch ? 'undetermined' : 'granted';
  const { services, server } = await createFakeServices({ permission, ...options });
  Object.assign(services, options.services);

  const session = options.isSignedIn || ownListings ? server.signIn() : null;
  const userId = session?.user.id ?? '';
  if (session) await writeStoredSession(services.secureStorage, session);
  if (!isFirstLaunch) await skipOnboarding(services.database);
  server.addListings(
    ...listings,
    ...(ownListings ?? []).map((own) => ({ ...own, ownerId: userId })),
  );
  await options.prepare?.({ services, server, userId });
  await launchApp(services, route);

  const setIsForeground = (isForeground: boolean) =>
    actAsync(() => services.appState.setIsForeground(isForeground));

  return {
    services,
    server,
    userId,

    /** Closes the app and starts it again with the same storage, server and fakes. */
    async restart(newRoute?: InitialRoute) {
      screen.unmount();
      await launchApp(services, newRoute);
    },

    /** Cuts or restores the connection, and tells the app as the OS would. */
    setOffline: (isOffline: boolean) =>
      actAsync(() => {
        server.setOffline(isOffline);
        services.network.setIsConnected(!isOffline);
      }),

    /** Leaves the app and returns, optionally at a later time. */
    async returnToForeground(time?: Date) {
      await setIsForeground(false);
      if (time) services.clock.setTime(time);
      await setIsForeground(true);
    },

    /** Waits for a confirmation dialog, answers it, and returns its texts. */
    async answerDialog(isConfirmed: boolean) {
      const dialog = await waitFor(() => {
        if (!services.alerts.openDialog) throw new Error('No confirmation dialog is open');
        return services.alerts.openDialog;
      });
      await actAsync(() => dialog.answer(isConfirmed));
      return dialog;
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
