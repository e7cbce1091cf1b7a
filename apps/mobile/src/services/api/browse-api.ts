import { createCollectionSchema } from '@takeout/domain/api/common-schemas';
import type { Coordinates } from '@takeout/domain/geo/coordinates';
import { listingDetailSchema, type ListingDetail } from '@takeout/domain/listing/listing';
import type { ReportInput } from '@takeout/domain/moderation/report';
import {
  nearbyPageSchema,
  type NearbyPage,
  type NearbyQuery,
} from '@takeout/domain/nearby/nearby-query';
import { scheduleStopSchema, type ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { getListingPath } from './listing-path';
import type { RequestSenders } from './request-senders';

const stopsSchema = createCollectionSchema(scheduleStopSchema);

export interface BrowseApi {
  listNearby(query: Coordinates & Partial<NearbyQuery>, signal?: AbortSignal): Promise<NearbyPage>;
  /** The owner also receives a draft, hidden or suspended listing. */
  getListing(listingId: string, signal?: AbortSignal): Promise<ListingDetail>;
  /** The owner also receives past stops. */
  listStops(listingId: string, signal?: AbortSignal): Promise<ScheduleStop[]>;
  reportListing(listingId: string, reportId: string, report: ReportInput): Promise<void>;
}

export function createBrowseApi({ sendAsGuest, sendAsUserOrGuest }: RequestSenders): BrowseApi {
  function fetchListingResource(path: string, signal?: AbortSignal): Promise<unknown> {
    return sendAsUserOrGuest({ method: 'GET', path, signal });
  }

  return {
    // Results are the same for everyone, so the position is sent without a token.
    async listNearby({ categories, q, ...parameters }, signal) {
      const query = {
        ...parameters,
        categories: categories?.join(',') || undefined,
        q: q || undefined,
      };
      const body = await sendAsGuest({ method: 'GET', path: '/listings', query, signal });
      return nearbyPageSchema.parse(body);
    },
    async getListing(listingId, signal) {
      const body = await fetchListingResource(getListingPath(listingId), signal);
      return listingDetailSchema.parse(body);
    },
    async listStops(listingId, signal) {
      const body = await fetchListingResource(getListingPath(listingId, '/stops'), signal);
      return stopsSchema.parse(body).items;
    },
    async reportListing(listingId, reportId, report) {
      const path = getListingPath(listingId, `/reports/${reportId}`);
      await sendAsUserOrGuest({ method: 'PUT', path, json: report });
    },
  };
}
