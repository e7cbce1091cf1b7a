import type { Listing } from '@takeout/domain/listing/listing';
import { buildShop } from '@takeout/domain/test/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_PICKER_TEST_ID } from '../../dev/fake-date-time-picker';
import { pressButton } from '../support/press-button';
import { actAsync, renderApp, type RenderAppOptions } from '../support/render-app';

export function buildEmptyDraft(overrides: Partial<Listing> = {}) {
  return buildShop({ status: 'draft', lat: null, lng: null, hours: {}, menu: [], ...overrides });
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await actAsync(() => fireEvent.changeText(input, text));
}

export async function toggleSwitch(label: string, value: boolean) {
  const control = await screen.findByRole('switch', { name: label, checked: !value });
  await actAsync(() => fireEvent.press(control));
}

export async function pickValue(fieldName: string | RegExp, value: string) {
  await pressButton(fieldName);
  await actAsync(() => fireEvent(screen.getByTestId(FAKE_PICKER_TEST_ID), 'confirm', value));
}

/** Opens the editor of `listing`, and then presses each of `buttonNames`. */
export async function renderEditor(
  listing: Listing,
  buttonNames: string[] = [],
  options: RenderAppOptions = {},
) {
  const route = { name: 'ListingEditor', params: { listingId: listing.id } } as const;
  const app = await renderApp({ ownListings: [listing], route, ...options });
  await screen.findByRole('button', { name: 'Preview' });
  for (const name of buttonNames) await pressButton(name);
  const getSavedListing = () => app.server.state.listings.get(listing.id);
  return {
    ...app,
    route,
    getSavedListing,
    expectSaved: (fields: object) => waitFor(() => expect(getSavedListing()).toMatchObject(fields)),
  };
}
