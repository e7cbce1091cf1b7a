export interface Coordinates {
  lat: number;
  lng: number;
}

/** Coarse boxes around the inhabited islands. A single box would also contain Korea. */
const JAPAN_BOXES = [
  { name: 'Okinawa', south: 24, north: 27, west: 122.8, east: 131.5 },
  { name: 'Amami', south: 27, north: 31, west: 127.5, east: 131.5 },
  { name: 'Kyushu', south: 31, north: 34, west: 128, east: 132.5 },
  { name: 'Tsushima', south: 34, north: 34.75, west: 129.1, east: 129.7 },
  { name: 'Shikoku and southern Honshu', south: 32.5, north: 36.5, west: 129.7, east: 141.2 },
  { name: 'Northern Honshu', south: 36.5, north: 41.6, west: 136, east: 142.3 },
  { name: 'Hokkaido', south: 41.3, north: 45.6, west: 139.2, east: 146 },
  { name: 'Izu and Ogasawara', south: 24, north: 32.5, west: 139, east: 142.5 },
];

export function isInJapan({ lat, lng }: Coordinates): boolean {
  return JAPAN_BOXES.some(
    (box) => lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east,
  );
}
