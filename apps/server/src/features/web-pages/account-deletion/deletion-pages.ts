import type { Locale } from '@takeout/domain/account/user';
import { html } from 'hono/html';
import type { Html } from '../layout/html';
import { buildNoticePage } from '../layout/notice-page';
import type { Page } from '../layout/page';
import { DELETION_STRINGS, type DeletionError } from './deletion-strings';

export interface DeletionForm {
  locale: Locale;
  email: string;
  error?: DeletionError;
}

function renderError({ locale, error }: DeletionForm): Html {
  const message = error && DELETION_STRINGS[locale].errors[error];
  return html`<p id="error" class="form-error" role="alert">${message}</p>`;
}

export function buildEmailPage(form: DeletionForm): Page {
  const { locale, email, error } = form;
  const strings = DELETION_STRINGS[locale];
  const action = html`
    <form method="post" action="?lang=${locale}">
      <label>
        ${strings.emailLabel}
        <input
          name="email"
          value="${email}"
          inputmode="email"
          autocomplete="email"
          autocapitalize="none"
          required
          aria-invalid="${String(error === 'invalidEmail')}"
          aria-describedby="error"
        />
      </label>
      ${renderError(form)}
      <button class="button primary">${strings.sendCode}</button>
    </form>
  `;
  return buildNoticePage(locale, {
    icon: 'delete',
    title: strings.emailTitle,
    message: strings.emailMessage,
    action,
  });
}

export function buildCodePage(form: DeletionForm): Page {
  const { locale, email, error } = form;
  const strings = DELETION_STRINGS[locale];
  const action = html`
    <form method="post" action="?lang=${locale}">
      <input type="hidden" name="email" value="${email}" />
      <label>
        ${strings.codeLabel}
        <input
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          aria-invalid="${String(error === 'invalidCode')}"
          aria-describedby="error"
        />
      </label>
      ${renderError(form)}
      <button class="button destructive" name="step" value="delete">
        ${strings.deleteAccount}
      </button>
      <button class="button" formnovalidate>${strings.resendCode}</button>
    </form>
  `;
  const message = strings.formatCodeMessage(email);
  return buildNoticePage(locale, { icon: 'mail', title: strings.codeTitle, message, action });
}

export function buildDonePage({ locale, email }: DeletionForm): Page {
  const strings = DELETION_STRINGS[locale];
  const message = strings.formatDoneMessage(email);
  return buildNoticePage(locale, { icon: 'check_circle', title: strings.doneTitle, message });
}
