import { defineStrings } from '../define-strings';

export const offlineStrings = defineStrings({
  en: {
    offline: 'Offline, showing saved data',
    refreshFailed: 'Couldn’t update, showing saved data',
  },
  ja: {
    offline: 'オフラインのため保存データを表示中',
    refreshFailed: '更新できないため保存データを表示中',
  },
});
