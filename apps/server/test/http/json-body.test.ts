import { buildShop } from '@takeout/domain/test/factories';
import { expect, it } from 'vitest';
import { setUpListings } from '../support/set-up-listings';

const SHOP = buildShop();
const SHOP_URL = `/listings/${SHOP.id}`;
/** {"name":"弁当"} */
const SHIFT_JIS_BODY = Buffer.from('7b226e616d65223a2295d99396227d', 'hex');

async function sendAsOwner(method, url, contentType, payload?) {
  const { owner } = await setUpListings(SHOP);
  return owner.sendRequest({ method, url, headers: { 'content-type': contentType }, payload });
}

it.each([
  ['DELETE', SHOP_URL, 'application/json'],
  ['PUT', `/favourites/${SHOP.id}`, 'application/x-www-form-urlencoded'],
])('accepts a %s that has a content type and no body', async (method, url, contentType) => {
  const response = await sendAsOwner(method, url, contentType);

  expect(response.statusCode).toBe(204);
});

it('reads JSON whose content type has a charset', async () => {
  const contentType = 'Application/JSON; charset=UTF-8';

  const response = await sendAsOwner('PATCH', SHOP_URL, contentType, '{"name":"弁当"}');

  expect(response.json().name).toBe('弁当');
});

it.each([
  ['Invalid fields: body', 'application/json', ''],
  ['not valid JSON', 'application/json', '{"name":'],
  ['Content-Type must be application/json', 'text/plain', '{"name":"Deli"}'],
  ['must be encoded as UTF-8', 'application/json', SHIFT_JIS_BODY],
])('refuses an unreadable body with "%s"', async (expectedMessage, contentType, payload) => {
  const response = await sendAsOwner('PATCH', SHOP_URL, contentType, payload);

  expect(response.json().error).toMatchObject({
    code: 'invalid_input',
    message: expect.stringContaining(expectedMessage),
  });
});

it('refuses a body over 512 KB', async () => {
  const payload = `"${'a'.repeat(512 * 1024)}"`;

  const response = await sendAsOwner('PATCH', SHOP_URL, 'application/json', payload);

  expect([response.statusCode, response.json().error.code]).toEqual([413, 'payload_too_large']);
});
