import type { Queryable } from '../../database/database';
import type { ReportTable } from '../../database/tables/favourite-and-report-tables';
import { lockReadableListing } from '../listings/lock-readable-listing';

export interface ListedReport extends ReportTable {
  listingName: string;
  ownerId: string;
  isSuspended: boolean;
}

/** A repeat of the same report id changes nothing. */
export function addReport(
  database: Queryable,
  report: ReportTable,
  userId: string | null,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockReadableListing(transaction, report.listingId, userId);
    await transaction
      .insertInto('reports')
      .values(report)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** Oldest first, so that the newest is the last line of a terminal. */
export function listReports(database: Queryable, startTime: Date): Promise<ListedReport[]> {
  return database
    .selectFrom('reports')
    .innerJoin('listings', 'listings.id', 'reports.listingId')
    .selectAll('reports')
    .select(['listings.name as listingName', 'listings.ownerId', 'listings.isSuspended'])
    .where('reports.createdAt', '>=', startTime)
    .orderBy('reports.createdAt')
    .execute();
}
