import { defineStrings } from '../define-strings';

export const shellStrings = defineStrings({
  en: {
    tabs: { Nearby: 'Nearby', Map: 'Map', Favourites: 'Favourites', Account: 'Account' },
    crashTitle: 'Something went wrong',
    crashMessage: 'Your favourites and saved listings are safe.',
  },
  ja: {
    tabs: { Nearby: '近く', Map: '地図', Favourites: 'お気に入り', Account: 'アカウント' },
    crashTitle: '問題が発生しました',
    crashMessage: 'お気に入りや保存済みの内容は、そのまま残っています。',
  },
});
