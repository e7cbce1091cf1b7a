import { stopInputSchema, type ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { compareCodePoints } from '@takeout/domain/text/compare-text';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { getDefaultTimes } from './stop-defaults';

/** A day keeps the id of its stop in the draft, so a repeated save writes the same stop again. */
const stopDaySchema = z.object({ id: z.string(), date: z.string() });

type StopDay = z.infer<typeof stopDaySchema>;

/** One location and time range, on each of the ascending `days`. */
export interface StopFormValues extends Omit<ScheduleStop, 'id' | 'date' | 'lat' | 'lng'> {
  days: [StopDay, ...StopDay[]];
  lat: number | null;
  lng: number | null;
  /** Until it is true, reusing an earlier location also reuses its times. */
  areTimesChosen: boolean;
}

export type StopForm = UseFormReturn<StopFormValues, unknown, ScheduleStop[]>;

/** Validates with the API's own schema, and outputs one stop per day. */
export const stopFormSchema = z
  .preprocess(
    (values: StopFormValues) => ({ ...values, date: values.days[0].date }),
    stopInputSchema.safeExtend({ listingId: z.string(), days: z.array(stopDaySchema) }),
  )
  .transform(({ days, ...fields }) => days.map((day): ScheduleStop => ({ ...fields, ...day })));

/** The key under which the listing editor also looks for unsaved input in its schedule section. */
export function getNewStopDraftKey(listingId: string): string {
  return `${listingId}.TruckSchedule`;
}

export function toStopFormValues({ id, date, ...fields }: ScheduleStop): StopFormValues {
  return { ...fields, days: [{ id, date }], areTimesChosen: true };
}

export function createStopFormValues(
  listingId: string,
  day: StopDay,
  stops: ScheduleStop[],
): StopFormValues {
  return {
    listingId,
    days: [day],
    ...getDefaultTimes(stops),
    areTimesChosen: false,
    placeName: '',
    lat: null,
    lng: null,
    isCancelled: false,
  };
}

/** Adds or removes `day` by its date. The only remaining day cannot be removed. */
export function toggleDay(days: StopFormValues['days'], day: StopDay): StopFormValues['days'] {
  const otherDays = days.filter(({ date }) => date !== day.date);
  const toggledDays = otherDays.length < days.length ? otherDays : [...days, day];
  const [first, ...rest] = toggledDays.sort((left, right) =>
    compareCodePoints(left.date, right.date),
  );
  return first ? [first, ...rest] : days;
}

/** Also clears the errors of the times, each of which depends on all three fields. */
export function setStopTimes(
  form: StopForm,
  { days, start, end }: Partial<Pick<StopFormValues, 'days' | 'start' | 'end'>>,
): void {
  if (days) form.setValue('days', days);
  if (start) form.setValue('start', start);
  if (end) form.setValue('end', end);
  form.clearErrors(['start', 'end']);
}

/** Whether `stops` already holds exactly what `values` would save. */
export function isAlreadySaved(values: StopFormValues, stops: ScheduleStop[]): boolean {
  const { data: draftStops } = stopFormSchema.safeParse(values);
  return (
    draftStops?.every((draft) =>
      stops.some((saved) =>
        (Object.keys(draft) as (keyof ScheduleStop)[]).every((key) => draft[key] === saved[key]),
      ),
    ) ?? false
  );
}
