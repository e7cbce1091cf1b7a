import { z } from 'zod';
import {
  clearAccountAtom,
  saveSessionAtom,
  sessionAtom,
} from '../../../src/state/session/session-atoms';
import { createPersistedAtom } from '../../../src/state/storage/persisted-atom';
import { createTestDevice } from '../../support/create-test-device';

const OPTIONS = { schema: z.string(), defaultValue: '' };
const deviceAtom = createPersistedAtom({ ...OPTIONS, key: 'place' });
const draftAtom = createPersistedAtom({ ...OPTIONS, key: 'draft', scope: 'user' });

async function setUpWithValues() {
  const device = await createTestDevice();
  const { store } = await device.startApp();
  store.set(saveSessionAtom, device.server.signIn());
  store.set(deviceAtom, 'Shibuya');
  store.set(draftAtom, 'Corner Bento');
  return { ...device, store };
}

it('keeps values across a restart', async () => {
  const { startApp } = await setUpWithValues();

  const { store } = await startApp();

  expect([store.get(deviceAtom), store.get(draftAtom)]).toEqual(['Shibuya', 'Corner Bento']);
});

it('reads the default for a stored value that does not match the schema', async () => {
  const { store } = await setUpWithValues();

  const numberAtom = createPersistedAtom({ key: 'place', schema: z.number(), defaultValue: 3 });

  expect(store.get(numberAtom)).toBe(3);
});

it("keeps a user's value when the session expires", async () => {
  const { store } = await setUpWithValues();

  store.set(sessionAtom, null);

  expect(store.get(draftAtom)).toBe('Corner Bento');
});

it("hides a user's value from another user", async () => {
  const { store, server } = await setUpWithValues();

  store.set(saveSessionAtom, server.signIn('ren@example.com'));

  expect(store.get(draftAtom)).toBe('');
});

it("deletes only the user's values on sign-out", async () => {
  const { store, services } = await setUpWithValues();

  store.set(clearAccountAtom);

  const rows = await services.database.query('SELECT key FROM persisted_values');
  expect(rows).toEqual([{ key: 'place' }]);
});
