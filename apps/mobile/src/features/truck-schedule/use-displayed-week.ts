import { getJapanDate, getWeekStartDate } from '@takeout/domain/time/japan-time';
import { atom, useAtom } from 'jotai';
import { useEffect } from 'react';
import { useNowSelector } from '../../state/now';

/** A date in the displayed week, or null for the current week. The stop editor sets it on save. */
export const displayedDateAtom = atom<string | null>(null);

interface DisplayedWeek {
  today: string;
  weekStartDate: string;
  showDate: (date: string) => void;
}

export function useDisplayedWeek(): DisplayedWeek {
  const today = useNowSelector(getJapanDate);
  const [displayedDate, setDisplayedDate] = useAtom(displayedDateAtom);
  useEffect(() => () => setDisplayedDate(null), [setDisplayedDate]);
  return {
    today,
    weekStartDate: getWeekStartDate(displayedDate ?? today),
    showDate: setDisplayedDate,
  };
}
