import {
  buildMenuItem,
  buildShop,
  buildStop,
  buildTruck,
  TODAY,
} from '@takeout/domain/test/factories';
import { addDays } from '@takeout/domain/time/japan-time';
import { describe, expect, it } from 'vitest';
import { uploadPhoto } from '../support/listing-fixtures';
import { setUpListings } from '../support/set-up-listings';
import { openListingPage, openPage } from './page-requests';

describe('the page of a shop', () => {
  it.each([
    ['en', 'Open · until 20:00'],
    ['ja', '営業中 · 20:00まで'],
  ])('shows the current status in %s', async (lang, expectedStatus) => {
    const page = await openListingPage(buildShop(), lang);

    expect(page.getText('.status')).toBe(expectedStatus);
  });

  it('shows the menu with notes and prices', async () => {
    const menu = [buildMenuItem({ name: 'Unagi bento', note: 'Until sold out', priceYen: 1800 })];

    const page = await openListingPage(buildShop({ menu }));

    expect(page.getText('.menu li')).toMatch(/^Unagi bento ?Until sold out ¥1,800$/);
  });

  it('shows the hours and upcoming closures', async () => {
    const page = await openListingPage(buildShop({ closures: [addDays(TODAY, 2)] }));

    expect(page.getText('.visit')).toContain('Every day 10:00–20:00 Closed Thu 14 Jan');
  });

  it.each([true, false])('shows the perk only if ecoBox is true (%s)', async (ecoBox) => {
    const page = await openListingPage(buildShop({ ecoBox, ecoPerk: 'Free miso soup' }));

    expect(page.getText().includes('Free miso soup')).toBe(ecoBox);
  });

  it('links to the app, directions and the phone', async () => {
    const shop = buildShop({ phone: '03-0000-0000' });

    const page = await openListingPage(shop);

    expect(page.getLinkUrl('Open in app')).toBe(`takeoutfinder://l/${shop.id}`);
    expect(page.getLinkUrl('Directions')).toContain('destination=35.658%2C139.7016');
    expect(page.getLinkUrl('Call')).toBe('tel:03-0000-0000');
  });

  it('describes itself to link previews, with absolute URLs', async () => {
    const shop = buildShop({ description: 'Since 1962.' });
    const { guest, owner } = await setUpListings(shop);
    const [photoUrl] = (await uploadPhoto(owner, shop.id)).json().photoUrls;

    const page = await openPage(guest, { url: `/l/${shop.id}?lang=en` });

    expect(['title', 'description', 'url', 'image'].map(page.getPreviewTag)).toEqual([
      'Corner Bento',
      'Bento · Karaage bento ¥680 · Since 1962.',
      `https://takeout.example/l/${shop.id}`,
      `https://takeout.example${photoUrl}`,
    ]);
  });
});

describe('the page of a truck', () => {
  it('leads to the current stop', async () => {
    const page = await openListingPage(
      buildTruck({ stops: [buildStop({ lat: 35.7, lng: 139.8 })] }),
    );

    expect(page.getText('.status')).toBe('Open · until 14:00 · Miyashita Park');
    expect(page.getLinkUrl('Directions')).toContain('destination=35.7%2C139.8');
  });

  it('has no directions button on a day without a stop', async () => {
    const page = await openListingPage(
      buildTruck({ stops: [buildStop({ date: addDays(TODAY, 1) })] }),
    );

    expect(page.getText('.status')).toBe('No stop today · Next: tomorrow 11:00, Miyashita Park');
    expect(page.getLinkUrl('Directions')).toBeUndefined();
  });

  it('strikes a cancelled stop through and omits an ended one', async () => {
    const stops = [
      buildStop({ start: '08:00', end: '10:00', placeName: 'Ended stop' }),
      buildStop({ isCancelled: true }),
    ];

    const page = await openListingPage(buildTruck({ stops }));

    expect(page.getText('.stops s')).toBe('Miyashita Park');
    expect(page.getText()).not.toContain('Ended stop');
  });

  it('withholds an address that remains from when it was a shop', async () => {
    const page = await openListingPage(buildTruck({ address: '渋谷区松濤1-2-3' }));

    expect(page.response.body).not.toContain('松濤');
  });
});
