import { CODE_LIFETIME_MINUTES } from '@takeout/domain/account/sign-in';
import type { Locale } from '@takeout/domain/account/user';
import type { Mail } from '../../mail/mailer';

export type CodePurpose = 'sign_in' | 'account_deletion';

interface MailStrings {
  subject: Record<CodePurpose, string>;
  instruction: Record<CodePurpose, string>;
  closing: string;
}

const STRINGS: Record<Locale, MailStrings> = {
  en: {
    subject: {
      sign_in: 'Your Takeout Finder sign-in code',
      account_deletion: 'Your code to delete your Takeout Finder account',
    },
    instruction: {
      sign_in: 'Enter this code in the app to sign in:',
      account_deletion: 'Enter this code to permanently delete your account and its listings:',
    },
    closing:
      `The code is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.\n` +
      'If you did not ask for it, you can ignore this email.\n\nTakeout Finder',
  },
  ja: {
    subject: {
      sign_in: '【テイクアウトファインダー】ログイン用の確認コード',
      account_deletion: '【テイクアウトファインダー】アカウント削除の確認コード',
    },
    instruction: {
      sign_in: 'ログインするには、次の確認コードをアプリに入力してください。',
      account_deletion:
        'アカウントと掲載情報を完全に削除するには、次の確認コードを入力してください。',
    },
    closing:
      `コードの有効期限は${CODE_LIFETIME_MINUTES}分です。他の人には教えないでください。\n` +
      'お心当たりがない場合は、このメールを破棄してください。\n\nテイクアウトファインダー',
  },
};

export interface CodeMailOptions {
  email: string;
  locale: Locale;
  purpose: CodePurpose;
}

export function buildCodeMail(code: string, { email, locale, purpose }: CodeMailOptions): Mail {
  const { subject, instruction, closing } = STRINGS[locale];
  return {
    to: email,
    subject: subject[purpose],
    text: `${instruction[purpose]}\n\n${code}\n\n${closing}\n`,
  };
}
