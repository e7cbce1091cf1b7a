import type { Place } from '@takeout/domain/places/place';

/** A place with what its ranking needs. */
export interface RankedPlace extends Omit<Place, 'country'> {
  /** Points in the ranking, from about 10 for a village or a halt to 40 for a metropolis. */
  importance: number;
}

/** One record of the files under data/, which scripts/gazetteer generates. */
export interface GazetteerEntry extends RankedPlace {
  /** The names that find the entry. Those of a station omit the word for "station". */
  spellings: string[];
}

/** For an area, the text with which the `city` of every place inside it starts. */
export function getFullName({ city, name }: Pick<Place, 'city' | 'name'>): string {
  return city + name;
}

/** Whether `place` lies in one of `areas`. No areas at all means anywhere. */
export function isInsideAreas(place: RankedPlace, areas: RankedPlace[]): boolean {
  return (
    areas.length === 0 ||
    areas.some((area) => area !== place && getFullName(place).startsWith(getFullName(area)))
  );
}
