import { getDemoListingId } from '@takeout/server/dev/seed/demo-listings';
import type { Scene, SceneContext } from '../scene';

async function setDisplayName({ account }: SceneContext, displayName: string): Promise<void> {
  await account.patch('/me', { displayName });
}

async function clickButton({ page }: SceneContext, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
}

async function confirmDialog({ page }: SceneContext, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}

export const scenes: Scene[] = [
  { name: 'guest', isMain: true, route: 'Account' },
  {
    name: 'signed-in',
    isMain: true,
    signIn: true,
    route: 'Account',
    prepare: (context) => setDisplayName(context, 'Aki'),
  },
  {
    name: 'expired',
    signIn: true,
    route: 'Account',
    async run({ account, launch }) {
      await account.post('/auth/sign-out', { refreshToken: account.refreshToken });
      await launch({ route: 'Account' });
    },
  },
  {
    name: 'language',
    route: 'Account',
    run: (context) => clickButton(context, context.t('language.title', { ns: 'account' })),
  },
  { name: 'display-name', signIn: true, route: { name: 'DisplayName' } },
  {
    name: 'display-name-error',
    signIn: true,
    route: { name: 'DisplayName' },
    prepare: (app) => app.failRequests('PATCH /me'),
    async run(context) {
      await context.page.getByRole('textbox').fill('Aki');
      await clickButton(context, context.t('save'));
    },
  },
  { name: 'blocked-empty', route: { name: 'BlockedOperators' } },
  {
    name: 'blocked',
    isMain: true,
    route: { name: 'ListingDetail', params: { listingId: getDemoListingId('Daikan Burger') } },
    async run(context) {
      await clickButton(context, context.t('block.action', { ns: 'listing-detail' }));
      await confirmDialog(context, context.t('block.confirm', { ns: 'listing-detail' }));
      await context.waitUntilIdle();
      await context.launch({ route: { name: 'BlockedOperators' } });
    },
  },
  { name: 'delete', isMain: true, signIn: true, route: { name: 'DeleteAccount' } },
  {
    name: 'delete-error',
    signIn: true,
    route: { name: 'DeleteAccount' },
    prepare: (app) => app.failRequests('DELETE /me'),
    async run(context) {
      await clickButton(context, context.t('deletion.action', { ns: 'account' }));
      await confirmDialog(context, context.t('delete'));
    },
  },
  { name: 'licences', height: 1100, route: { name: 'Licences' } },
  {
    name: 'licence-text',
    route: { name: 'Licences' },
    run: (context) => clickButton(context, '@babel/runtime'),
  },
];
