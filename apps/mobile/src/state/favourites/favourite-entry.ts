import type { FavouriteItem } from '@takeout/domain/account/favourite';
import {
  listingDetailSchema,
  listingSummarySchema,
  type ListingSummary,
} from '@takeout/domain/listing/listing';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

export const favouriteContentSchema = z.object({
  /** Null for a listing that was already unavailable when this device first received it. */
  name: z.string().nullable(),
  /** The tapped summary until the next pull, then the detail. Null while it is unavailable. */
  listing: z.union([listingDetailSchema, listingSummarySchema]).nullable(),
});

export type SyncState = 'synced' | 'pendingAdd' | 'pendingRemove';

/** One user's desired state of one listing. Entries are immutable, and lists are newest first. */
export interface FavouriteEntry extends z.infer<typeof favouriteContentSchema> {
  listingId: string;
  syncState: SyncState;
  /** Higher is newer. */
  sortOrder: number;
}

export function isPending(entry: FavouriteEntry): boolean {
  return entry.syncState !== 'synced';
}

export function queueAdd(entries: FavouriteEntry[], listing: ListingSummary): FavouriteEntry[] {
  const previous = entries.find(({ listingId }) => listingId === listing.id);
  const entry: FavouriteEntry = {
    listingId: listing.id,
    syncState: 'pendingAdd',
    sortOrder: (entries[0]?.sortOrder ?? 0) + 1,
    name: listing.name,
    listing: previous?.listing ?? listing,
  };
  return [entry, ...entries.filter((other) => other !== previous)];
}

/** A pending add also becomes a pending remove, because the server may already have received it. */
export function queueRemove(entries: FavouriteEntry[], listingId: string): FavouriteEntry[] {
  return entries.map((entry) =>
    entry.listingId === listingId ? { ...entry, syncState: 'pendingRemove' } : entry,
  );
}

/** Changes nothing when a later tap has replaced `sentEntry`. */
export function acknowledgeEntry(
  entries: FavouriteEntry[],
  sentEntry: FavouriteEntry,
): FavouriteEntry[] {
  return sentEntry.syncState === 'pendingRemove'
    ? entries.filter((entry) => entry !== sentEntry)
    : entries.map((entry) => (entry === sentEntry ? { ...entry, syncState: 'synced' } : entry));
}

/** Replaces the synced entries with the server's `items`. Pending entries overlay them. */
export function mergeServerItems(
  entries: FavouriteEntry[],
  items: FavouriteItem[],
): FavouriteEntry[] {
  const previousById = new Map(entries.map((entry) => [entry.listingId, entry]));
  const pendingEntries = entries.filter(isPending);
  const syncedEntries = items
    .filter((item) => !pendingEntries.some(({ listingId }) => listingId === item.id))
    .map((item) => ({
      listingId: item.id,
      syncState: 'synced' as const,
      name: item.isAvailable ? item.name : (previousById.get(item.id)?.name ?? null),
      listing: item.isAvailable ? item : null,
    }));
  // An unchanged entry keeps its identity, so it is neither saved nor rendered again.
  return [...pendingEntries, ...syncedEntries].map((entry, index, merged) =>
    replaceEqualDeep(previousById.get(entry.listingId), {
      ...entry,
      sortOrder: merged.length - index,
    }),
  );
}
