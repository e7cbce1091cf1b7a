import type { Locale } from '@takeout/domain/account/user';
import { formatFullDate } from '@takeout/domain/labels/date-labels';
import { html } from 'hono/html';
import type { Page } from '../layout/page';
import { SITE_STRINGS } from '../layout/site-strings';

interface DocumentSection {
  heading: string;
  paragraphs: string[];
}

export interface LegalDocument {
  name: 'terms' | 'privacy';
  /** "YYYY-MM-DD". Change it with the text. */
  revisionDate: string;
  sections: Record<Locale, DocumentSection[]>;
}

const REVISION_LABELS = { en: 'Last updated: ', ja: '最終更新日：' };

export function buildDocumentPage(
  { name, revisionDate, sections }: LegalDocument,
  locale: Locale,
  supportEmail: string,
): Page {
  const strings = SITE_STRINGS[locale];
  const body = sections[locale].map(
    ({ heading, paragraphs }) => html`
      <h2>${heading}</h2>
      ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    `,
  );
  const content = html`
    <article class="document">
      <h1>${strings[name]}</h1>
      <p class="meta">${REVISION_LABELS[locale]}${formatFullDate(revisionDate, locale)}</p>
      ${body}
      <h2>${strings.support}</h2>
      <p><a href="mailto:${supportEmail}">${supportEmail}</a></p>
    </article>
  `;
  return { locale, title: strings[name], content };
}
