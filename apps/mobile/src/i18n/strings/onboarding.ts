import { defineStrings } from '../define-strings';

export const onboardingStrings = defineStrings({
  en: {
    title: 'Good takeout, close by',
    nearest: { title: 'Nearest first', description: 'Takeout shops and food trucks, with no ads.' },
    ecoBox: {
      title: 'Bring your eco box',
      description: 'Use your own container at shops with the leaf, and get a perk.',
    },
    location: { title: 'Uses your location', description: 'Only to show what is near you.' },
    continue: 'Continue',
  },
  ja: {
    title: '近くで、おいしい\nテイクアウトを',
    nearest: { title: '近い順に見つかる', description: 'お店もキッチンカーも。広告はありません。' },
    ecoBox: {
      title: 'エコボックスでおトクに',
      description: '葉っぱマークのお店に容器を持参すると、特典が受けられます。',
    },
    location: {
      title: '位置情報を使います',
      description: '近くのお店を表示するためだけに使います。',
    },
    continue: '続ける',
  },
});
