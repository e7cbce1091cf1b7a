import type { Page } from 'playwright-core';
import type { ApiServer } from '../../harness/api-server';

/** Matches the start of the name, because a row's name continues with its summary. */
export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

/** From any tab to "My listings", with the code that SMTP delivered. */
export async function signInAsOperator(page: Page, api: ApiServer, email: string) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, 'My listings');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(api.readSignInCode(email));
}

/** From "My listings" to the overview of the new draft. */
export async function createDraft(
  page: Page,
  draft: { name: string; type: 'Shop' | 'Truck'; category: string },
) {
  await pressButton(page, 'New listing');
  await page.getByRole('radio', { name: draft.type }).click();
  await page.getByLabel('Name', { exact: true }).fill(draft.name);
  await pressButton(page, draft.category);
  await pressButton(page, 'Continue');
}

/** Starts and ends on the overview. */
export async function addMenuItem(page: Page, item: { name: string; price: string }) {
  await pressButton(page, 'Menu');
  await pressButton(page, 'Add item');
  await page.getByLabel('Item name').fill(item.name);
  await page.getByLabel('Price in yen').fill(item.price);
  await pressButton(page, 'Save$');
  await page.getByRole('button', { name: item.name }).waitFor();
  await pressButton(page, 'Back');
}

/** From the overview, through the terms, back to "My listings". */
export async function publishFirstListing(page: Page) {
  await pressButton(page, 'Publish');
  await pressButton(page, 'Agree and publish');
  await page.getByRole('button', { name: 'Sold out' }).waitFor();
}
