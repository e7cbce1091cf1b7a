import type { Locale } from '@takeout/domain/account/user';
import { html } from 'hono/html';
import { buildNoticePage } from '../layout/notice-page';
import type { Page } from '../layout/page';
import { SITE_STRINGS } from '../layout/site-strings';

const MESSAGES = {
  en: 'Email us with a question, a problem or a request about your data. If it’s about a listing, include its link.',
  ja: 'ご質問、不具合、個人情報に関するご請求は、メールでお寄せください。お店に関する内容の場合は、そのページのリンクを添えてください。',
};

export function buildSupportPage(locale: Locale, supportEmail: string): Page {
  return buildNoticePage(locale, {
    icon: 'mail',
    title: SITE_STRINGS[locale].support,
    message: MESSAGES[locale],
    action: html`<a class="button primary" href="mailto:${supportEmail}">${supportEmail}</a>`,
  });
}
