import { expect, it } from 'vitest';
import { readSourcePlaces } from '../../dev/seed/source-places';
import { writeTemporaryFile } from '../places/place-fixtures';

it('reads a plain CSV file with the headers that import-places accepts', async () => {
  const filePath = await writeTemporaryFile(
    'places.csv',
    '店名,所在地,緯度,経度\r\n葵食堂,東京都渋谷区,35.658,139.7016\r\n',
  );

  expect(await readSourcePlaces(filePath)).toEqual([
    { name: '葵食堂', address: '東京都渋谷区', lat: 35.658, lng: 139.7016 },
  ]);
});

it('names a file that does not exist', async () => {
  await expect(readSourcePlaces('absent.csv.gz')).rejects.toThrow('Cannot read absent.csv.gz');
});
