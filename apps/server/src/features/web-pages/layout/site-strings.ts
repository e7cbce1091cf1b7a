import type { Locale } from '@takeout/domain/account/user';

const ENGLISH_STRINGS = {
  productName: 'Takeout Finder',
  languageName: 'English',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  support: 'Support',
  deleteAccount: 'Delete account',
  openApp: 'Open the app',
  notFoundTitle: 'This listing isn’t available',
  notFoundMessage: 'It may have been hidden or removed. The app shows other takeout near you.',
  failureTitle: 'This page can’t be shown right now',
  failureMessage: 'Please try again in a moment.',
  retry: 'Try again',
};

export const SITE_STRINGS: Record<Locale, typeof ENGLISH_STRINGS> = {
  en: ENGLISH_STRINGS,
  ja: {
    productName: 'テイクアウトファインダー',
    languageName: '日本語',
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
    support: 'お問い合わせ',
    deleteAccount: 'アカウントの削除',
    openApp: 'アプリを開く',
    notFoundTitle: 'このお店は表示できません',
    notFoundMessage:
      '非公開になったか、削除された可能性があります。近くのほかのお店はアプリで探せます。',
    failureTitle: 'ページを表示できませんでした',
    failureMessage: 'しばらくしてから、もう一度お試しください。',
    retry: '再読み込み',
  },
};
