import type { Locale } from '../account/user';
import type { Category } from '../listing/category';
import type { ListingType } from '../listing/listing';

const CATEGORY_LABELS: Record<Category, Record<Locale, string>> = {
  bento: { en: 'Bento', ja: '弁当' },
  curry: { en: 'Curry', ja: 'カレー' },
  ramen: { en: 'Ramen', ja: 'ラーメン' },
  sushi: { en: 'Sushi', ja: '寿司' },
  washoku: { en: 'Washoku', ja: '和食' },
  burger: { en: 'Burger', ja: 'バーガー' },
  pizza: { en: 'Pizza', ja: 'ピザ' },
  chinese: { en: 'Chinese', ja: '中華' },
  korean: { en: 'Korean', ja: '韓国料理' },
  western: { en: 'Western', ja: '洋食' },
  cafe_sweets: { en: 'Café & sweets', ja: 'カフェ・スイーツ' },
  other: { en: 'Other', ja: 'その他' },
};

const LISTING_TYPE_LABELS: Record<ListingType, Record<Locale, string>> = {
  shop: { en: 'Shop', ja: '店舗' },
  truck: { en: 'Truck', ja: 'キッチンカー' },
};

export function getCategoryLabel(category: Category, locale: Locale): string {
  return CATEGORY_LABELS[category][locale];
}

export function getListingTypeLabel(type: ListingType, locale: Locale): string {
  return LISTING_TYPE_LABELS[type][locale];
}
