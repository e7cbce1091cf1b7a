import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@takeout/domain/account/sign-in';
import type { Locale } from '@takeout/domain/account/user';

const ENGLISH_STRINGS = {
  emailTitle: 'Delete your account',
  emailMessage:
    'This permanently deletes your account with its favourites, listings and photos. We’ll email you a code first, to check that it’s you.',
  emailLabel: 'Email address',
  sendCode: 'Email me a code',
  codeTitle: 'Enter the code',
  formatCodeMessage: (email: string) =>
    `We sent a ${CODE_LENGTH}-digit code to ${email}. It’s valid for ${CODE_LIFETIME_MINUTES} minutes. Deleting your account can’t be undone.`,
  codeLabel: 'Code',
  deleteAccount: 'Delete my account',
  resendCode: 'Send a new code',
  doneTitle: 'Your account is deleted',
  formatDoneMessage: (email: string) =>
    `No account, favourite, listing or photo remains for ${email}.`,
  errors: {
    invalidEmail: 'Enter an email address like name@example.com.',
    invalidCode: 'That code isn’t right. Check the newest email and try again.',
    codeExpired: 'That code has expired. Send a new one.',
    tooManyAttempts: 'Too many attempts. Wait a while, then ask for a new code.',
    mailUnavailable: 'We couldn’t send the email. Please try again in a moment.',
  },
};

export type DeletionError = keyof typeof ENGLISH_STRINGS.errors;

export const DELETION_STRINGS: Record<Locale, typeof ENGLISH_STRINGS> = {
  en: ENGLISH_STRINGS,
  ja: {
    emailTitle: 'アカウントの削除',
    emailMessage:
      'アカウントと、お気に入り・掲載情報・写真を完全に削除します。ご本人確認のため、まず確認コードをメールでお送りします。',
    emailLabel: 'メールアドレス',
    sendCode: '確認コードを送信',
    codeTitle: '確認コードを入力',
    formatCodeMessage: (email) =>
      `${email} に${CODE_LENGTH}桁のコードを送信しました。有効期限は${CODE_LIFETIME_MINUTES}分です。削除したアカウントは元に戻せません。`,
    codeLabel: '確認コード',
    deleteAccount: 'アカウントを削除する',
    resendCode: 'コードを再送信',
    doneTitle: 'アカウントを削除しました',
    formatDoneMessage: (email) =>
      `${email} のアカウント、お気に入り、掲載情報、写真は残っていません。`,
    errors: {
      invalidEmail: 'name@example.com の形式で入力してください。',
      invalidCode: 'コードが違います。最新のメールをご確認ください。',
      codeExpired: 'コードの有効期限が切れています。再送信してください。',
      tooManyAttempts:
        '試行回数が上限に達しました。時間をおいて、新しいコードを受け取ってください。',
      mailUnavailable: 'メールを送信できませんでした。しばらくしてから、もう一度お試しください。',
    },
  },
};
