import { defineStrings } from '../define-strings';

export const listingStrings = defineStrings({
  en: {
    ecoBox: 'Eco box',
    walk: '{{minuteCount, number}} min walk',
    walkShort: '{{minuteCount, number}} min',
    atStop: 'At {{placeName}}',
    today: 'Today',
    cancelled: 'Cancelled',
    ended: 'Ended',
    unavailable: {
      title: 'Not available now',
      message: 'This listing has been hidden or removed.',
      action: 'Find takeout nearby',
    },
  },
  ja: {
    ecoBox: 'エコボックス',
    walk: '徒歩{{minuteCount, number}}分',
    walkShort: '徒歩{{minuteCount, number}}分',
    atStop: '{{placeName}}に出店',
    today: '今日',
    cancelled: '中止',
    ended: '終了',
    unavailable: {
      title: '現在掲載されていません',
      message: 'このお店は非公開になったか、削除されました。',
      action: '近くのお店を探す',
    },
  },
});
