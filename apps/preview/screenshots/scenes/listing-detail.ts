import { randomUUID } from 'node:crypto';
import { buildShop, buildStop, buildTruck } from '@takeout/domain/test/factories';
import { getDemoListingId } from '@takeout/server/dev/seed/demo-listings';
import { buildLongTextShop } from '../long-text-listing';
import { openOwnListing } from '../own-listing-route';
import type { Scene } from '../scene';
import { scrollDown } from '../scroll-down';

const shopParams = { listingId: getDemoListingId('Corner Bento') };
const shopRoute = { name: 'ListingDetail', params: shopParams } as const;
const reportRoute = { name: 'ReportListing', params: shopParams } as const;

export const scenes: Scene[] = [
  { name: 'shop', isMain: true, route: shopRoute },
  { name: 'shop-full', isMain: true, height: 1900, route: shopRoute },
  {
    name: 'scrolled',
    route: shopRoute,
    run: (app) => scrollDown(app, 560),
  },
  {
    name: 'truck',
    isMain: true,
    height: 1900,
    route: { name: 'ListingDetail', params: { listingId: getDemoListingId('Spice Wagon') } },
  },
  {
    name: 'truck-no-stop',
    buildListings: () => [buildTruck({ stops: [buildStop({ date: '2027-02-04' })] })],
    prepare: openOwnListing('ListingDetail'),
  },
  {
    name: 'long-text',
    isMain: true,
    height: 2300,
    buildListings: () => [buildLongTextShop()],
    prepare: openOwnListing('ListingDetail'),
  },
  {
    name: 'draft-preview',
    signIn: true,
    buildListings: () => [buildShop({ status: 'draft', hours: {}, menu: [] })],
    prepare: openOwnListing('ListingDetail'),
  },
  { name: 'loading', route: shopRoute, prepare: (app) => app.holdRequests('GET /listings/') },
  { name: 'error', route: shopRoute, prepare: (app) => app.failRequests('GET /listings/') },
  { name: 'unavailable', route: { name: 'ListingDetail', params: { listingId: randomUUID() } } },
  {
    name: 'offline',
    route: shopRoute,
    async run(app) {
      await app.waitUntilIdle();
      await app.setOffline(true);
    },
  },
  {
    name: 'blocked',
    route: shopRoute,
    async run({ page, t }) {
      await page.getByRole('button', { name: t('block.action', { ns: 'listing-detail' }) }).click();
      await page
        .getByRole('alertdialog')
        .getByRole('button', { name: t('block.confirm', { ns: 'listing-detail' }) })
        .click();
    },
  },
  { name: 'photo-viewer', route: { name: 'PhotoViewer', params: { ...shopParams, index: 1 } } },
  { name: 'report', isMain: true, route: reportRoute },
  {
    name: 'report-validation',
    route: reportRoute,
    run: ({ page, t }) =>
      page.getByRole('button', { name: t('report.submit', { ns: 'listing-detail' }) }).click(),
  },
];
