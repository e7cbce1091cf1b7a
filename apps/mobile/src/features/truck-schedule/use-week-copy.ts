import type { WeekCopyResult } from '@takeout/domain/stops/week-copy';
import { addDays, DAYS_PER_WEEK } from '@takeout/domain/time/japan-time';
import { useState } from 'react';
import { useServices } from '../../services/services-context';
import { useListingMutation } from '../../state/operator/use-listing-mutation';

interface WeekCopy {
  copyWeek: (weekStartDate: string) => void;
  isPending: boolean;
  error: Error | null;
  /** The counts of the last copy, until `dismiss` is called. */
  result: WeekCopyResult | null;
  dismiss: () => void;
}

/** Calls `onCopied` with the Monday of the week that received the copies. */
export function useWeekCopy(
  listingId: string,
  onCopied: (weekStartDate: string) => void,
): WeekCopy {
  const { haptics } = useServices();
  const [result, setResult] = useState<WeekCopyResult | null>(null);
  const mutation = useListingMutation(async (apiClient, weekStartDate: string) => {
    const counts = await apiClient.copyStopsToNextWeek(listingId, weekStartDate);
    const listing = await apiClient.getListing(listingId);
    setResult(counts);
    return listing;
  });

  return {
    copyWeek: (weekStartDate) =>
      mutation.mutate(weekStartDate, {
        onSuccess() {
          haptics.play('success');
          onCopied(addDays(weekStartDate, DAYS_PER_WEEK));
        },
      }),
    isPending: mutation.isPending,
    error: mutation.error,
    result,
    dismiss() {
      setResult(null);
      mutation.reset();
    },
  };
}
