import type { AccountTables } from './tables/account-tables';
import type { FavouriteAndReportTables } from './tables/favourite-and-report-tables';
import type { ListingTables } from './tables/listing-tables';
import type { PlaceTables } from './tables/place-tables';

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Tables = AccountTables & ListingTables & PlaceTables & FavouriteAndReportTables;
