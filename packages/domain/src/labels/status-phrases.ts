import type { Locale } from '../account/user';

const ENGLISH_PHRASES = {
  open: 'Open',
  soldOut: 'Sold out',
  closed: 'Closed',
  closedToday: 'Closed today',
  hoursNotListed: 'Hours not listed',
  noStopToday: 'No stop today',
  finishedForToday: 'Finished for today',
  allDay: '24 hours',
  listSeparator: ', ',
  formatClosingSoon: (minuteCount: number) => `Closes in ${minuteCount} min`,
  formatClosing: (time: string) => `until ${time}`,
  formatOpening: (time: string) => `opens ${time}`,
  formatReopening: (time: string) => `again from ${time}`,
  formatNextStop: (time: string, placeName: string) => `Next: ${time}, ${placeName}`,
};

export const STATUS_PHRASES: Record<Locale, typeof ENGLISH_PHRASES> = {
  en: ENGLISH_PHRASES,
  ja: {
    open: '営業中',
    soldOut: '完売',
    closed: '営業時間外',
    closedToday: '本日休業',
    hoursNotListed: '営業時間未登録',
    noStopToday: '本日の出店なし',
    finishedForToday: '本日の出店終了',
    allDay: '24時間営業',
    listSeparator: '、',
    formatClosingSoon: (minuteCount) => `あと${minuteCount}分で終了`,
    formatClosing: (time) => `${time}まで`,
    formatOpening: (time) => `${time}から`,
    formatReopening: (time) => `${time}に再開`,
    formatNextStop: (time, placeName) => `次回：${time} ${placeName}`,
  },
};
