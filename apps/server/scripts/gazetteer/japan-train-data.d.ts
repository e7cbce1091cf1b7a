declare module 'japan-train-data' {
  /** One line's record of a station. The English names are machine translations and are left out. */
  export interface StationRecord {
    id: number;
    name: { ja: string };
    location: {
      lat: number;
      lng: number;
      postalCode: { ja?: string };
      administrativeArea1: { ja?: string };
      locality1: { ja?: string };
      ward: { ja?: string };
    };
  }

  const trainData: { stations: StationRecord[] };
  export default trainData;
}
