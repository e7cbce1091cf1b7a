import { ImportReport } from '../../src/features/places/import/import-report';
import { PLACE_FORMAT } from '../../src/features/places/import/place-format';
import { readRecords } from '../../src/features/places/import/read-records';
import type { SourcePlace } from './synthetic-listings';

/** Reads a UTF-8 file as `import-places` does, without its invalid and duplicate rows. */
export async function readSourcePlaces(filePath: string): Promise<SourcePlace[]> {
  const file = { filePath, encoding: 'utf-8', delimiter: ',' };
  const silentReport = new ImportReport(() => undefined);
  const places: SourcePlace[] = [];
  for await (const { name, address, lat, lng } of readRecords(file, PLACE_FORMAT, silentReport)) {
    places.push({ name, address: address || null, lat, lng });
  }
  return places;
}
