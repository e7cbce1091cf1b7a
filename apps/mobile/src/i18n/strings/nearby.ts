import { defineStrings } from '../define-strings';

export const nearbyStrings = defineStrings({
  en: {
    heading: 'Takeout near',
    referencePoint: {
      device: 'Your location',
      locating: 'Finding you…',
      unavailable: 'Choose a place',
      hint: 'Searches for another place',
    },
    search: { label: 'Search for a dish or shop', close: 'Close search' },
    empty: {
      title: 'No takeout within {{radiusKm, number}} km',
      searchTitle: 'No “{{searchText}}” within {{radiusKm, number}} km',
      widenMessage: 'Try a wider area, or search another place.',
      widestMessage: 'Nothing is listed around here yet.',
      filteredMessage: 'Nothing here matches your filters.',
      searchMessage: 'Try another word, or look further away.',
    },
    endOfList: 'That’s everything within {{radiusKm, number}} km',
    showMore: 'Show more',
    widen: 'Widen radius to {{radiusKm, number}} km',
    searchAnotherPlace: 'Search another place',
    listYourShop: 'Run a shop? List it for free',
    location: {
      searchPlace: 'Search for a place',
      denied: {
        title: 'Where shall we look?',
        message: 'Location is off. Search for a station or address, or allow location in Settings.',
      },
      no_fix: {
        title: 'We couldn’t find you',
        message: 'Check that location is turned on, or search for a station or address.',
      },
      outside_japan: {
        title: 'Takeout Finder covers Japan',
        message: 'Search for a station or city to start.',
      },
    },
  },
  ja: {
    heading: 'この周辺のテイクアウト',
    referencePoint: {
      device: '現在地',
      locating: '現在地を取得中…',
      unavailable: '場所を選ぶ',
      hint: '別の場所を検索します',
    },
    search: { label: '料理名・店名で検索', close: '検索を閉じる' },
    empty: {
      title: '{{radiusKm, number}} km以内にお店がありません',
      searchTitle: '{{radiusKm, number}} km以内に「{{searchText}}」は\n見つかりません',
      widenMessage: '範囲を広げるか、別の場所で探せます。',
      widestMessage: 'この周辺にはまだ掲載がありません。',
      filteredMessage: '条件に合うお店が見つかりませんでした。',
      searchMessage: 'キーワードや場所を変えてお試しください。',
    },
    endOfList: '{{radiusKm, number}} km以内のお店は以上です',
    showMore: 'さらに表示',
    widen: '範囲を{{radiusKm, number}} kmに広げる',
    searchAnotherPlace: '別の場所で探す',
    listYourShop: 'お店の方へ：無料で掲載する',
    location: {
      searchPlace: '場所を検索',
      denied: {
        title: 'どのあたりで探しますか？',
        message: '位置情報がオフです。駅名や住所で検索するか、設定で許可してください。',
      },
      no_fix: {
        title: '現在地を取得できません',
        message: '位置情報の設定を確認するか、駅名や住所で検索してください。',
      },
      outside_japan: {
        title: '日本国内のお店が対象です',
        message: '駅名や地名で検索すると、その周辺のお店を見られます。',
      },
    },
  },
});
