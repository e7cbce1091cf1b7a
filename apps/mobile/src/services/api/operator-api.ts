import { createCollectionSchema } from '@takeout/domain/api/common-schemas';
import type { ClosureRange } from '@takeout/domain/hours/closures';
import { listingDetailSchema, type ListingDetail } from '@takeout/domain/listing/listing';
import type { ListingCreate, ListingPatch } from '@takeout/domain/listing/listing-input';
import type { MenuItemInput, MenuPatch } from '@takeout/domain/listing/menu-item';
import type { StopInput } from '@takeout/domain/stops/schedule-stop';
import { weekCopyResultSchema, type WeekCopyResult } from '@takeout/domain/stops/week-copy';
import type { HttpRequest, ImageUpload } from './http-types';
import { getListingPath } from './listing-path';
import type { RequestSenders } from './request-senders';

const listingsSchema = createCollectionSchema(listingDetailSchema);

/** The caller generates the id of whatever it creates, so a retried request creates nothing twice. */
export interface OperatorApi {
  listOwnListings(signal?: AbortSignal): Promise<ListingDetail[]>;
  createListing(listingId: string, fields: ListingCreate): Promise<ListingDetail>;
  updateListing(listingId: string, patch: ListingPatch): Promise<ListingDetail>;
  deleteListing(listingId: string): Promise<void>;
  saveMenuItem(listingId: string, itemId: string, item: MenuItemInput): Promise<ListingDetail>;
  saveMenuItems(listingId: string, items: MenuPatch['items']): Promise<ListingDetail>;
  deleteMenuItem(listingId: string, itemId: string): Promise<ListingDetail>;
  saveStop(listingId: string, stopId: string, stop: StopInput): Promise<ListingDetail>;
  deleteStop(listingId: string, stopId: string): Promise<ListingDetail>;
  copyStopsToNextWeek(listingId: string, weekStartDate: string): Promise<WeekCopyResult>;
  addClosure(listingId: string, range: ClosureRange): Promise<ListingDetail>;
  removeClosure(listingId: string, range: ClosureRange): Promise<ListingDetail>;
  markSoldOut(listingId: string): Promise<ListingDetail>;
  clearSoldOut(listingId: string): Promise<ListingDetail>;
  uploadPhoto(listingId: string, photoId: string, image: ImageUpload): Promise<ListingDetail>;
  deletePhoto(listingId: string, photoId: string): Promise<ListingDetail>;
  reorderPhotos(listingId: string, photoIds: string[]): Promise<ListingDetail>;
}

export function createOperatorApi({ sendAsUser }: RequestSenders): OperatorApi {
  async function writeListing(
    method: HttpRequest['method'],
    listingId: string,
    subpath: string,
    content?: Pick<HttpRequest, 'json' | 'query' | 'image'>,
  ): Promise<ListingDetail> {
    const path = getListingPath(listingId, subpath);
    return listingDetailSchema.parse(await sendAsUser({ method, path, ...content }));
  }

  return {
    async listOwnListings(signal) {
      const body = await sendAsUser({ method: 'GET', path: '/me/listings', signal });
      return listingsSchema.parse(body).items;
    },
    createListing: (id, json) => writeListing('POST', id, '', { json }),
    updateListing: (id, json) => writeListing('PATCH', id, '', { json }),
    async deleteListing(id) {
      await sendAsUser({ method: 'DELETE', path: getListingPath(id) });
    },
    saveMenuItem: (id, itemId, json) => writeListing('PUT', id, `/menu/${itemId}`, { json }),
    saveMenuItems: (id, items) => writeListing('PATCH', id, '/menu', { json: { items } }),
    deleteMenuItem: (id, itemId) => writeListing('DELETE', id, `/menu/${itemId}`),
    saveStop: (id, stopId, json) => writeListing('PUT', id, `/stops/${stopId}`, { json }),
    deleteStop: (id, stopId) => writeListing('DELETE', id, `/stops/${stopId}`),
    async copyStopsToNextWeek(id, weekStartDate) {
      const path = getListingPath(id, '/stops/copy');
      const body = await sendAsUser({ method: 'POST', path, json: { weekStartDate } });
      return weekCopyResultSchema.parse(body);
    },
    addClosure: (id, { date, endDate }) =>
      writeListing('PUT', id, `/closures/${date}`, { query: { endDate } }),
    removeClosure: (id, { date, endDate }) =>
      writeListing('DELETE', id, `/closures/${date}`, { query: { endDate } }),
    markSoldOut: (id) => writeListing('PUT', id, '/sold-out'),
    clearSoldOut: (id) => writeListing('DELETE', id, '/sold-out'),
    uploadPhoto: (id, photoId, image) => writeListing('PUT', id, `/photos/${photoId}`, { image }),
    deletePhoto: (id, photoId) => writeListing('DELETE', id, `/photos/${photoId}`),
    reorderPhotos: (id, photoIds) => writeListing('PATCH', id, '/photos', { json: { photoIds } }),
  };
}
