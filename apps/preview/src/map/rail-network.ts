export type Position = [lat: number, lng: number];

/** The contents of `public/rail-network.json`. */
export interface RailNetwork {
  lines: Position[][];
  stations: { name: string; position: Position }[];
}
