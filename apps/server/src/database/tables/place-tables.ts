import type { Coordinates } from '@takeout/domain/geo/coordinates';

/** A town (町・大字), or one of its subdivisions: a chome or a koaza. */
export interface TownTable extends Coordinates {
  id: number;
  name: string;
  /** The prefecture and municipality, spelled as in the bundled gazetteer. */
  city: string;
  romanizedName: string | null;
  romanizedCity: string | null;
  /** True when the file lists only the town's subdivisions, so that its position is their mean. */
  isDerived: boolean;
}

/** One row for each spelling of a town. */
export interface TownKeyTable extends Coordinates {
  key: string;
  townId: number;
  city: string;
  isSubdivision: boolean;
}

export interface ImportedPlaceTable extends Coordinates {
  id: number;
  /** The name of the file that the place came from. */
  source: string;
  name: string;
  address: string | null;
}

export interface ImportedPlaceKeyTable extends Coordinates {
  key: string;
  placeId: number;
}

export interface PlaceTables {
  towns: TownTable;
  townKeys: TownKeyTable;
  importedPlaces: ImportedPlaceTable;
  importedPlaceKeys: ImportedPlaceKeyTable;
}
