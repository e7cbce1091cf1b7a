import type { Locale } from '@takeout/domain/account/user';
import { html } from 'hono/html';
import type { Html } from './html';
import { renderIcon, type IconName } from './icon';
import type { Page } from './page';

interface Notice {
  icon: IconName;
  title: string;
  message: string;
  /** A button or a form. */
  action?: Html;
}

/** A page with one picture, one message and one action. */
export function buildNoticePage(locale: Locale, { icon, title, message, action }: Notice): Page {
  const content = html`
    <div class="notice">
      <div class="notice-picture">${renderIcon(icon)}</div>
      <h1>${title}</h1>
      <p>${message}</p>
      ${action}
    </div>
  `;
  return { locale, title, content };
}
