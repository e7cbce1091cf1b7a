import { defineStrings } from '../define-strings';

export const filtersStrings = defineStrings({
  en: {
    title: 'Filters',
    titleWithCount: 'Filters · {{filterCount, number}}',
    radius: 'Search radius',
    radiusValue: '{{radiusKm, number}} km',
    radiusLabel: 'Search radius: {{radiusKm, number}} km',
    categories: 'Categories',
    openNow: 'Open now',
    trucksOnly: 'Trucks only',
    ecoBoxOnly: 'Eco box only',
    clear: 'Clear filters',
  },
  ja: {
    title: '絞り込み',
    titleWithCount: '絞り込み · {{filterCount, number}}',
    radius: '検索範囲',
    radiusValue: '{{radiusKm, number}} km',
    radiusLabel: '検索範囲：{{radiusKm, number}} km',
    categories: 'ジャンル',
    openNow: '営業中',
    trucksOnly: 'キッチンカー',
    ecoBoxOnly: 'エコボックス',
    clear: '条件をクリア',
  },
});
