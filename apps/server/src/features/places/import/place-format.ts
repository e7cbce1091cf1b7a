import { z } from 'zod';
import {
  COORDINATE_COLUMNS,
  degreesCellSchema,
  requiredTextCellSchema,
  textCellSchema,
  type RecordFormat,
} from './read-records';

const placeRecordSchema = z.object({
  name: requiredTextCellSchema,
  kana: textCellSchema,
  address: textCellSchema,
  lat: degreesCellSchema,
  lng: degreesCellSchema,
});

export type PlaceRecord = z.infer<typeof placeRecordSchema>;

/** The open data of Japanese local governments: restaurant lists and food permit registers. */
export const PLACE_FORMAT: RecordFormat<PlaceRecord> = {
  columns: {
    name: {
      headers: [
        '名称',
        '店名',
        '店舗名',
        '店舗名称',
        '施設名',
        '施設名称',
        '屋号',
        '営業所名称',
        '営業施設名称',
        '営業施設名称、屋号又は商号',
        'name',
      ],
    },
    kana: {
      headers: [
        '名称_カナ',
        '店名_カナ',
        '施設名称_カナ',
        '営業施設名称、屋号又は商号（フリガナ）',
        'フリガナ',
      ],
      isOptional: true,
    },
    address: {
      headers: [
        '住所',
        '所在地',
        '所在地_連結表記',
        '店舗住所',
        '施設所在地',
        '営業所所在地',
        '営業施設所在地',
        'address',
      ],
    },
    ...COORDINATE_COLUMNS,
  },
  schema: placeRecordSchema,
  getIdentity: ({ name, lat, lng }) => [name, lat, lng].join(),
};
