import { z } from 'zod';
import { weeklyHoursSchema } from '../hours/weekly-hours';
import { scheduleStopSchema } from '../stops/schedule-stop';
import { categorySchema } from './category';
import { menuItemSchema } from './menu-item';
import { photoSchema } from './photo';

export const listingTypeSchema = z.enum(['shop', 'truck']);
export const listingStatusSchema = z.enum(['draft', 'published', 'hidden']);
export const menuItemPreviewSchema = menuItemSchema.pick({ name: true, priceYen: true });

/** What a row or pin needs, including the data to recompute position and status offline. */
export const listingSummarySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  type: listingTypeSchema,
  /** Null only before publishing. */
  category: categorySchema.nullable(),
  status: listingStatusSchema,
  /** For a truck, the position of its current stop when the response was made. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  ecoBox: z.boolean(),
  ecoPerk: z.string().nullable(),
  hours: weeklyHoursSchema,
  closedOnHolidays: z.boolean(),
  /** Closed dates from yesterday on, ascending. */
  closures: z.array(z.string()),
  /** An ISO 8601 instant, which may have passed. */
  soldOutUntil: z.string().nullable(),
  /** Ascending from today: seven more days in a summary, and all of them in a detail. */
  stops: z.array(scheduleStopSchema),
  coverPhoto: photoSchema.pick({ thumbnailUrl: true, blurhash: true }).nullable(),
  firstMenuItem: menuItemPreviewSchema.nullable(),
});

export const listingDetailSchema = listingSummarySchema.extend({
  description: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  photos: z.array(photoSchema),
  photoUrls: z.array(z.string()),
  menu: z.array(menuItemSchema),
  isSuspended: z.boolean(),
  updatedAt: z.string(),
});

export type ListingType = z.infer<typeof listingTypeSchema>;
export type MenuItemPreview = z.infer<typeof menuItemPreviewSchema>;
export type ListingSummary = z.infer<typeof listingSummarySchema>;
export type ListingDetail = z.infer<typeof listingDetailSchema>;

/** A listing as stored: no derived fields, and past stops and closures included. */
export type Listing = Omit<ListingDetail, 'coverPhoto' | 'firstMenuItem' | 'photoUrls'>;

export function isPubliclyVisible(listing: Pick<Listing, 'status' | 'isSuspended'>): boolean {
  return listing.status === 'published' && !listing.isSuspended;
}
