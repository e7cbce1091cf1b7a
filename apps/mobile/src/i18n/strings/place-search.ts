import { defineStrings } from '../define-strings';

export const placeSearchStrings = defineStrings({
  en: {
    title: 'Search for a place',
    placeholder: 'Station or address',
    useMyLocation: 'Use my location',
    locating: 'Finding your location…',
    recent: 'Recent',
    clearRecent: 'Clear recent places',
    introTitle: 'Where are you eating?',
    introHint: 'Type a station, area or address, in English or Japanese.',
    noMatch: 'No places found',
    noMatchHint: 'Check the spelling, or try a nearby station.',
    unavailable: 'Search unavailable',
    unavailableHint: 'Check your connection and try again.',
    locationFailure: {
      denied: 'Location is off for this app. You can allow it in Settings.',
      no_fix: 'We couldn’t find your location. Check that location is on, then try again.',
      outside_japan: 'You seem to be outside Japan. Takeout Finder covers Japan only.',
    },
  },
  ja: {
    title: '場所を検索',
    placeholder: '駅名・住所で検索',
    useMyLocation: '現在地を使う',
    locating: '現在地を取得中…',
    recent: '検索履歴',
    clearRecent: '検索履歴をクリア',
    introTitle: 'どこで探しますか？',
    introHint: 'ひらがなやローマ字でも検索できます。',
    noMatch: '場所が見つかりません',
    noMatchHint: '入力内容を確認するか、近くの駅名でお試しください。',
    unavailable: '検索を利用できません',
    unavailableHint: '通信環境を確認して、もう一度お試しください。',
    locationFailure: {
      denied: '位置情報がオフです。設定から許可できます。',
      no_fix: '現在地を取得できませんでした。位置情報の設定を確認して、もう一度お試しください。',
      outside_japan: '現在地が日本国外のようです。このアプリは日本国内のみ対応しています。',
    },
  },
});
