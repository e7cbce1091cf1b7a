/** Includes `start` and excludes `end`. */
export interface TimeRange {
  start: Date;
  end: Date;
}

export function containsInstant(range: TimeRange, instant: Date): boolean {
  return range.start <= instant && instant < range.end;
}
