import { expect, it } from 'vitest';
import { parseConfig } from '../src/config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://takeout:secret@db.example/takeout',
  SMTP_URL: 'smtps://mailer:secret@smtp.example',
  MAIL_FROM: 'no-reply@takeout.example',
  AUTH_SECRET: 'a'.repeat(32),
  PUBLIC_URL: 'https://takeout.example',
  SUPPORT_EMAIL: 'support@takeout.example',
};

it('listens on loopback and trusts no proxy by default', () => {
  const config = parseConfig(REQUIRED_SETTINGS);

  expect(config).toMatchObject({ host: '127.0.0.1', port: 3000, trustProxy: undefined });
});

it.each(Object.keys(REQUIRED_SETTINGS))('has no default for %s', (name) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: undefined })).toThrow(
    `${name}: is not set`,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://db.example/takeout'],
  ['SMTP_URL', 'smtp.example'],
  ['AUTH_SECRET', 'too short'],
  ['PUBLIC_URL', 'takeout.example'],
  ['PUBLIC_URL', 'https://example.com/takeout'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name}: `);
});

it('treats a blank setting as absent', () => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, PORT: ' ' }).port).toBe(3000);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const config = parseConfig({ ...REQUIRED_SETTINGS, PUBLIC_URL: 'https://takeout.example/' });

  expect(config.publicUrl).toBe('https://takeout.example');
});
