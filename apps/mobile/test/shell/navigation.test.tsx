import { buildShop } from '@takeout/domain/test/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeMapView } from '../../dev/fake-map-view';
import { actAsync, openTab, renderApp } from '../support/render-app';

const shop = buildShop({ description: 'Cooked to order since 1982.' });
const shopLink = `takeoutfinder://l/${shop.id}`;

describe('tab bar', () => {
  it('marks the open tab as selected', async () => {
    await renderApp();

    await openTab('Account');

    expect(screen.getByTestId('tab-Account')).toBeSelected();
    expect(screen.getByTestId('tab-Nearby')).not.toBeSelected();
  });

  it("follows the device's language", async () => {
    await renderApp({ language: 'ja' });

    expect(screen.getByTestId('tab-Favourites')).toHaveTextContent('お気に入り');
  });
});

describe('onboarding', () => {
  it('is not shown again after a restart', async () => {
    const app = await renderApp({ isFirstLaunch: true });
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    await screen.findByTestId('tab-Nearby');

    await app.restart();

    expect(screen.getByTestId('tab-Nearby')).toBeSelected();
  });
});

describe('deep link', () => {
  it('opens the listing from a cold start', async () => {
    await renderApp({ listings: [shop], initialUrl: shopLink });

    expect(await screen.findByText(shop.description)).toBeOnTheScreen();
  });

  it('leads back to Nearby after a cold start', async () => {
    await renderApp({ listings: [shop], initialUrl: shopLink });
    await screen.findByText(shop.description);

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByTestId('tab-Nearby')).toBeSelected();
  });

  it('opens the listing while the app runs', async () => {
    const app = await renderApp({ listings: [shop] });

    await actAsync(() => app.services.linking.emitUrl(shopLink));

    expect(await screen.findByText(shop.description)).toBeOnTheScreen();
  });

  it('opens the listing after onboarding on a first launch', async () => {
    await renderApp({ listings: [shop], initialUrl: shopLink, isFirstLaunch: true });

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByText(shop.description)).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  it('offers a retry that restarts the app after a render error', async () => {
    const reportError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let isBroken = true;
    function UnreliableMapView(props) {
      if (isBroken) throw new Error('The map failed to render');
      return <FakeMapView {...props} />;
    }
    await renderApp({ route: 'Map', services: { MapView: UnreliableMapView } });
    await screen.findByText('Something went wrong');
    reportError.mockRestore();
    isBroken = false;

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByTestId('tab-Map')).toBeOnTheScreen();
  });
});
