import type { Listing } from '@takeout/domain/listing/listing';
import type { MenuItem } from '@takeout/domain/listing/menu-item';
import type { Photo } from '@takeout/domain/listing/photo';
import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import type { ColumnType, GeneratedAlways } from 'kysely';

type ChildField = 'menu' | 'stops' | 'closures' | 'photos';

interface ListingTable extends Omit<Listing, ChildField | 'soldOutUntil' | 'updatedAt'> {
  soldOutUntil: ColumnType<Date | null, string | null, string | null>;
  updatedAt: ColumnType<Date, string, string>;
  /** Search keys, from `getListingKeys`. */
  nameKey: string;
  addressKey: string | null;
  creationOrder: GeneratedAlways<string>;
}

interface StopTable extends Omit<ScheduleStop, 'start' | 'end'> {
  /** "HH:mm" when written, and "HH:mm:ss" when read. */
  startTime: string;
  endTime: string;
}

interface ClosureTable {
  listingId: string;
  date: string;
}

interface PhotoTable extends Photo {
  listingId: string;
  sortOrder: number;
}

/** Two rows per photo: the image and its thumbnail. */
interface PhotoFileTable {
  url: string;
  listingId: string;
  content: Buffer;
}

/** One row per visible shop or stop. The `cube` and range columns are typed as their text form. */
interface SearchRowTable extends Pick<Listing, 'type' | 'category' | 'ecoBox'> {
  listingId: string;
  lat: number;
  lng: number;
  /** `lat` and `lng` as a point on the unit sphere. */
  position: string;
  stopDate: string | null;
  visibleRange: string;
  openMinutes: string;
}

/** One row per `SummaryPeriod` of a listing that has search rows. */
interface SearchSummaryTable {
  listingId: string;
  /** "infinity" for the last period. */
  lastDate: string;
  name: string;
  summaryJson: string;
}

/** One row per listing that has search rows. */
interface SearchTextTable {
  listingId: string;
  searchableText: string;
  terms: string[];
}

export interface ListingTables {
  listings: ListingTable;
  menuItems: MenuItem;
  stops: StopTable;
  closures: ClosureTable;
  photos: PhotoTable;
  photoFiles: PhotoFileTable;
  /** Ids that are never reused, so that nobody can take over a shared link. */
  deletedListings: { id: string };
  searchRows: SearchRowTable;
  searchSummaries: SearchSummaryTable;
  searchTexts: SearchTextTable;
}
