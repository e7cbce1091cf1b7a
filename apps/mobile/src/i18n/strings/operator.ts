import { defineStrings } from '../define-strings';

export const operatorStrings = defineStrings({
  en: {
    offline: 'You’re offline, so editing is paused. What you entered is kept.',
    draftRestored: 'We kept your unsaved changes.',
    saveFailed: 'Couldn’t save. {{reason}}',
    keepEditing: 'Keep editing',
    discard: {
      title: 'Discard your changes?',
      message: 'They haven’t been saved yet.',
      confirm: 'Discard',
    },
    leaveOffline: {
      title: 'Leave without saving?',
      message: 'Your changes stay on this phone. Come back and save them when you’re online.',
      confirm: 'Leave',
    },
    signedOut: {
      title: 'Sign in again to continue',
      message: 'Anything you hadn’t saved is still on this phone.',
      action: 'Sign in',
    },
    deleted: { title: 'This listing has been deleted', action: 'Go back' },
    status: { draft: 'Draft', published: 'Published', hidden: 'Hidden', suspended: 'Suspended' },
    suspended: 'This listing has been suspended, so diners can’t see it.',
    contactSupport: 'Contact support',
    stepsLeft_one: '{{count}} step left to publish',
    stepsLeft_other: '{{count}} steps left to publish',
    readyToPublish: 'Ready to publish',
  },
  ja: {
    offline: 'オフラインのため編集できません。入力した内容は残っています。',
    draftRestored: '保存前の入力内容を復元しました。',
    saveFailed: '保存できませんでした。{{reason}}',
    keepEditing: '編集を続ける',
    discard: {
      title: '変更を破棄しますか？',
      message: 'まだ保存されていません。',
      confirm: '破棄する',
    },
    leaveOffline: {
      title: '保存せずに戻りますか？',
      message: '入力した内容はこの端末に残ります。オンラインになったら保存してください。',
      confirm: '戻る',
    },
    signedOut: {
      title: 'もう一度ログインしてください',
      message: '保存前の入力内容は、この端末に残っています。',
      action: 'ログイン',
    },
    deleted: { title: 'このお店は削除されました', action: '前の画面に戻る' },
    status: { draft: '下書き', published: '公開中', hidden: '非公開', suspended: '掲載停止' },
    suspended: '掲載停止中のため、お客さまには表示されません。',
    contactSupport: 'サポートに連絡',
    stepsLeft_one: '公開まであと{{count}}ステップ',
    stepsLeft_other: '公開まであと{{count}}ステップ',
    readyToPublish: '公開の準備ができました',
  },
});
