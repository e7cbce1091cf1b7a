import type { ReportReason } from '@takeout/domain/moderation/report';
import type { GeneratedAlways } from 'kysely';

interface FavouriteTable {
  userId: string;
  listingId: string;
  createdAt: Date;
  /** Orders the favourites that were added in one millisecond. */
  creationOrder: GeneratedAlways<string>;
}

/** A report is anonymous, whether a guest or a user sent it. */
export interface ReportTable {
  listingId: string;
  id: string;
  reason: ReportReason;
  comment: string | null;
  createdAt: Date;
}

export interface FavouriteAndReportTables {
  favourites: FavouriteTable;
  reports: ReportTable;
}
