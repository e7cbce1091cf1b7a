import type { Locale } from '@takeout/domain/account/user';
import type { FastifyReply } from 'fastify';
import { html, raw } from 'hono/html';
import { BASE_STYLES } from './base-styles';
import type { Html } from './html';
import { LOGO_URL } from './logo';
import { SITE_STRINGS } from './site-strings';

const FOOTER_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  support: '/support',
  deleteAccount: '/account/delete',
} as const;

export interface Page {
  locale: Locale;
  title: string;
  /** Further elements of the document's head. */
  head?: Html;
  content: Html;
}

function renderHeader(locale: Locale): Html {
  const otherLocale = locale === 'ja' ? 'en' : 'ja';
  return html`
    <header class="site-header">
      <span class="brand">
        <img src="${LOGO_URL}" alt="" width="28" height="28" />${SITE_STRINGS[locale].productName}
      </span>
      <a href="?lang=${otherLocale}" lang="${otherLocale}"
        >${SITE_STRINGS[otherLocale].languageName}</a
      >
    </header>
  `;
}

function renderFooter(locale: Locale): Html {
  const names = Object.keys(FOOTER_PATHS) as (keyof typeof FOOTER_PATHS)[];
  const links = names.map(
    (name) =>
      html`<a href="${FOOTER_PATHS[name]}?lang=${locale}">${SITE_STRINGS[locale][name]}</a>`,
  );
  return html`<footer class="site-footer">${links}</footer>`;
}

function renderDocument({ locale, title, head, content }: Page): Html {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | ${SITE_STRINGS[locale].productName}</title>
        <link rel="icon" href="${LOGO_URL}" />
        ${renderStyles(BASE_STYLES)} ${head}
      </head>
      <body>
        ${renderHeader(locale)}
        <main>${content}</main>
        ${renderFooter(locale)}
      </body>
    </html>`;
}

/** `styles` is not escaped, so it must be a constant. */
export function renderStyles(styles: string): Html {
  return raw(`<style>${styles}</style>`);
}

export async function sendPage(reply: FastifyReply, page: Page): Promise<FastifyReply> {
  const markup = String(await renderDocument(page));
  return reply.type('text/html; charset=utf-8').header('vary', 'accept-language').send(markup);
}
