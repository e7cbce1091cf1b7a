import { defineStrings } from '../define-strings';

export const commonStrings = defineStrings({
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    save: 'Save',
    delete: 'Delete',

    add: 'Add',
    remove: 'Remove',
    done: 'Done',
    undo: 'Undo',
    retry: 'Retry',
    clear: 'Clear',
    loading: 'Loading',
    optional: 'Optional',
    openSettings: 'Open Settings',
    loadFailed: 'That didn’t load',
    offline: 'You’re offline',
  },
  ja: {
    back: '戻る',
    close: '閉じる',
    cancel: 'キャンセル',
    save: '保存',
    delete: '削除',

    add: '追加',
    remove: '削除',
    done: '完了',
    undo: '元に戻す',
    retry: '再試行',
    clear: 'クリア',
    loading: '読み込み中',
    optional: '任意',
    openSettings: '設定を開く',
    loadFailed: '読み込めませんでした',
    offline: 'オフラインです',
  },
});
