import { defineStrings } from '../define-strings';

export const operatorDashboardStrings = defineStrings({
  en: {
    title: 'My listings',
    listings: 'Listings',
    newListing: 'New listing',
    limitReached: 'An account holds up to {{limit, number}} listings. Delete one to add another.',
    empty: {
      title: 'List your shop or food truck',
      message: 'It’s free and takes about three minutes. You need a name, a place and one dish.',
    },
    menuItemCount_one: '{{count}} menu item',
    menuItemCount_other: '{{count}} menu items',
    suspendedSummary: 'Diners can’t see this listing',
    today: 'Today · {{date}}',
    apply: { soldOut: 'Sold out', closure: 'Closed today', cancellation: 'Cancel stop' },
    applied: {
      soldOut: 'Shown as sold out until {{time}}',
      closure: 'Shown as closed for today only',
      cancellation: 'Cancelled: {{placeName}}, {{start}}',
    },
    notConfirmed: 'We couldn’t confirm that change. Check the status above and try again.',
    restoreOverlaps: 'That stop can’t be restored, because another one now overlaps it.',
    schedule: {
      edit: 'Edit schedule',
      addStops: 'Add stops',
      endsSoon: 'Schedule ends {{date}}',
      empty: 'No upcoming stops, so diners can’t find you',
    },
  },
  ja: {
    title: 'お店の管理',
    listings: 'お店の一覧',
    newListing: 'お店を登録',
    limitReached:
      '登録できるのは{{limit, number}}件までです。追加するには、不要なお店を削除してください。',
    empty: {
      title: 'お店を掲載しましょう',
      message:
        '店舗もキッチンカーも無料です。店名・場所・メニュー1品があれば、約3分で公開できます。',
    },
    menuItemCount_one: 'メニュー{{count}}品',
    menuItemCount_other: 'メニュー{{count}}品',
    suspendedSummary: 'お客さまには表示されません',
    today: '今日 · {{date}}',
    apply: { soldOut: '完売', closure: '本日休業', cancellation: '出店を中止' },
    applied: {
      soldOut: '{{time}}まで「完売」と表示中',
      closure: '今日のみ「休業」と表示中',
      cancellation: '{{placeName}}（{{start}}〜）を中止しました',
    },
    notConfirmed: '変更を確認できませんでした。上の表示を確かめて、もう一度お試しください。',
    restoreOverlaps: 'ほかの出店と時間が重なるため、元に戻せません。',
    schedule: {
      edit: 'スケジュールを編集',
      addStops: '出店を追加',
      endsSoon: '出店予定は{{date}}まで',
      empty: '出店予定がないため、検索に表示されません',
    },
  },
});
