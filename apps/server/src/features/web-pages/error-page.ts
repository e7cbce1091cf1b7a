import type { Locale } from '@takeout/domain/account/user';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { html } from 'hono/html';
import { prepareErrorReply } from '../../http/error-handler';
import { buildNoticePage } from './layout/notice-page';
import { sendPage, type Page } from './layout/page';
import { SITE_STRINGS } from './layout/site-strings';
import { APP_URL } from './listing/links';
import { getRequestLocale } from './request-locale';

function buildNotFoundPage(locale: Locale): Page {
  const strings = SITE_STRINGS[locale];
  return buildNoticePage(locale, {
    icon: 'search_off',
    title: strings.notFoundTitle,
    message: strings.notFoundMessage,
    action: html`<a class="button primary" href="${APP_URL}">${strings.openApp}</a>`,
  });
}

function buildFailurePage(locale: Locale): Page {
  const strings = SITE_STRINGS[locale];
  return buildNoticePage(locale, {
    icon: 'cloud_off',
    title: strings.failureTitle,
    message: strings.failureMessage,
    action: html`<a class="button primary" href="?lang=${locale}">${strings.retry}</a>`,
  });
}

/** Answers with a page where the API would answer with JSON. */
export function handlePageError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { status } = prepareErrorReply(error, reply);
  const buildPage = status === 404 ? buildNotFoundPage : buildFailurePage;
  return sendPage(reply, buildPage(getRequestLocale(request)));
}
