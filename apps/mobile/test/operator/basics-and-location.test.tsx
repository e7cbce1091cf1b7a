import { buildShop, SHIBUYA } from '@takeout/domain/test/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_ADDRESS, FAKE_KAMAKURA, FAKE_SUGGESTION } from '../../dev/fake-geocoding';
import { FAKE_MAP_TEST_ID } from '../../dev/fake-map-view';
import { pressButton } from '../support/press-button';
import { actAsync, renderApp, type RenderAppOptions } from '../support/render-app';
import { buildEmptyDraft, renderEditor, typeText } from './editor-steps';

const KAMAKURA_ADDRESS = '神奈川県鎌倉市小町1-1';
const KAMAKURA = { lat: FAKE_KAMAKURA.lat, lng: FAKE_KAMAKURA.lng };

const rejectRequest = () => Promise.reject(new Error('Injected failure'));

describe('new listing', () => {
  async function renderNewListing(options: RenderAppOptions = {}) {
    const app = await renderApp({ isSignedIn: true, route: { name: 'ListingEditor' }, ...options });
    async function createListing() {
      await pressButton('Continue');
      await screen.findByRole('button', { name: 'Publish' });
      return [...app.server.state.listings.values()];
    }
    return { ...app, createListing };
  }

  it('creates a draft from a name, a type and a category', async () => {
    const app = await renderNewListing();
    await typeText('Name', '　Spice Wagon ');
    await pressButton('Truck', 'radio');
    await pressButton('Curry');

    expect(await app.createListing()).toMatchObject([
      { name: 'Spice Wagon', type: 'truck', category: 'curry', status: 'draft' },
    ]);
  });

  it.each([
    ['　', 'This is required.'],
    ['𠮷'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses the name %j at its field', async (name, message) => {
    await renderNewListing();
    await typeText('Name', name);

    await pressButton('Continue');

    expect(await screen.findByHintText(message)).toBe(screen.getByLabelText('Name'));
  });

  it('takes the name, address and pin from a suggestion', async () => {
    const app = await renderNewListing();
    await typeText('Name', 'dogen');

    await pressButton(FAKE_SUGGESTION.name);

    expect(await app.createListing()).toMatchObject([FAKE_SUGGESTION]);
  });

  it('continues by hand when the place lookup fails', async () => {
    const suggest = jest.fn(rejectRequest);
    const app = await renderNewListing({ services: { placeLookup: { suggest } } });
    await typeText('Name', 'Dogenzaka');
    await waitFor(() => expect(suggest).toHaveBeenCalled());

    expect(await app.createListing()).toMatchObject([{ name: 'Dogenzaka', lat: null }]);
  });

  it('creates one listing, with the latest name, when a save is retried', async () => {
    const app = await renderNewListing();
    app.server.loseResponses('POST /listings', 2);
    await typeText('Name', 'Corner Bneto');
    await pressButton('Continue');
    await screen.findByText(/Couldn’t save/);

    await typeText('Name', 'Corner Bento');

    expect(await app.createListing()).toMatchObject([{ name: 'Corner Bento' }]);
  });
});

describe('basics', () => {
  it('saves the description and a normalised phone number', async () => {
    const app = await renderEditor(buildShop(), ['Basics']);
    await typeText('Description (optional)', 'Made to order');
    await typeText('Phone (optional)', '０３ー００００ー００００');

    await pressButton('Save');

    await app.expectSaved({ description: 'Made to order', phone: '03-0000-0000' });
  });

  it('refuses an incomplete phone number at its field', async () => {
    await renderEditor(buildShop(), ['Basics']);
    await typeText('Phone (optional)', '0000');

    await pressButton('Save');

    expect(await screen.findByHintText(/with its area code/)).toBe(
      screen.getByLabelText('Phone (optional)'),
    );
  });
});

describe('address and pin', () => {
  const openLocation = (listing = buildEmptyDraft(), options: RenderAppOptions = {}) =>
    renderEditor(listing, ['Address and pin'], options);

  const tapMap = () =>
    actAsync(() => fireEvent(screen.getByTestId(FAKE_MAP_TEST_ID), 'mapPress', SHIBUYA));

  async function searchAddress(address: string) {
    await typeText('Address', address);
    await pressButton('Find on map');
  }

  it('saves a geocoded pin once the operator confirms it', async () => {
    const app = await openLocation();
    await searchAddress(KAMAKURA_ADDRESS);
    await pressButton('Save');

    const dialog = await app.answerDialog(true);

    expect(dialog.title).toBe('Is the pin on your shop?');
    await app.expectSaved({ address: KAMAKURA_ADDRESS, ...KAMAKURA });
  });

  it.each([
    [false, SHIBUYA],
    [true, KAMAKURA],
  ])('moves a placed pin only with consent (%s)', async (isConfirmed, expectedPosition) => {
    const app = await openLocation(buildShop());
    await searchAddress(KAMAKURA_ADDRESS);

    await app.answerDialog(isConfirmed);

    expect(screen.getByLabelText('Pin').props.position).toEqual(expectedPosition);
  });

  it.each([
    ['finds nothing', async () => [], /couldn’t find that address/],
    ['fails', rejectRequest, /Search unavailable/],
  ])(
    'keeps the address and takes a manual pin when geocoding %s',
    async (_outcome, search, message) => {
      const app = await openLocation(buildEmptyDraft(), { services: { geocoder: { search } } });
      await searchAddress(KAMAKURA_ADDRESS);
      await screen.findByText(message);

      await tapMap();
      await pressButton('Save');

      await app.expectSaved({ address: KAMAKURA_ADDRESS, ...SHIBUYA });
    },
  );

  it('fills an empty address from the current position', async () => {
    const app = await openLocation();
    await pressButton('Use my current position');
    await screen.findByDisplayValue(FAKE_ADDRESS);

    await pressButton('Save');

    await app.expectSaved({ address: FAKE_ADDRESS, ...SHIBUYA });
  });

  it('keeps a typed address when the pin is dragged', async () => {
    const app = await openLocation(buildShop({ address: KAMAKURA_ADDRESS }));
    await actAsync(() => fireEvent(screen.getByLabelText('Pin'), 'dragEnd', KAMAKURA));
    await screen.findByRole('button', { name: 'Use as address' });

    await pressButton('Save');

    await app.expectSaved({ address: KAMAKURA_ADDRESS, ...KAMAKURA });
  });

  it('replaces a typed address with that of the pin on request', async () => {
    await openLocation(buildShop({ address: KAMAKURA_ADDRESS }));
    await tapMap();

    await pressButton('Use as address');

    expect(await screen.findByDisplayValue(FAKE_ADDRESS)).toBeOnTheScreen();
  });

  it('leaves the address for manual entry when reverse geocoding fails', async () => {
    await openLocation(buildEmptyDraft(), {
      services: { reverseGeocoder: { lookup: rejectRequest } },
    });

    await tapMap();

    expect(await screen.findByText(/Type it in above/)).toBeOnTheScreen();
  });

  it('refuses a pin outside Japan', async () => {
    await openLocation(buildShop());
    await actAsync(() =>
      fireEvent(screen.getByLabelText('Pin'), 'dragEnd', { lat: 37.5, lng: 127 }),
    );

    await pressButton('Save');

    expect(await screen.findByText('Choose a place in Japan.')).toBeOnTheScreen();
  });
});
