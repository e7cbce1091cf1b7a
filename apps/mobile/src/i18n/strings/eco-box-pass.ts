import { defineStrings } from '../define-strings';

export const ecoBoxPassStrings = defineStrings({
  en: {
    mark: 'Eco box',
    declaration: 'I brought my own container',
    instruction: 'Show this to staff with a clean container.',
    withdrawn: { title: 'No eco box here now', message: 'This shop has left the eco box scheme.' },
  },
  ja: {
    mark: 'エコボックス',
    declaration: '容器を持参しました',
    instruction: '清潔な容器と一緒に、お店の方にお見せください。',
    withdrawn: {
      title: 'エコボックスは使えません',
      message: 'このお店では、受付を終了しました。',
    },
  },
});
