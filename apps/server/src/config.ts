import { z } from 'zod';
import { SetupError } from './setup-error';

const MIN_AUTH_SECRET_LENGTH = 32;

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);

function isProxyList(text: string): boolean {
  return text.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);
}

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  AUTH_SECRET: z
    .string()
    .min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin),
  SUPPORT_EMAIL: z.email('must be an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, 'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal"')
    .optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a number').int().positive().default(6000),
});

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  /** The origin at which phones and browsers reach the server, with no trailing slash. */
  publicUrl: string;
  supportEmail: string;
  host: string;
  port: number;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  trustProxy: string | undefined;
  rateLimitPerMinute: number;
}

/** Reads the settings from `environment`. A blank setting counts as absent. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const values = Object.fromEntries(entries.filter(([, value]) => value));
  const { data: settings, error } = settingsSchema.safeParse(values);
  if (error) {
    const lines = error.issues.map(({ path, message }) => {
      const name = path.join();
      return `  ${name}: ${name in values ? message : 'is not set'}`;
    });
    throw new SetupError(['Invalid settings (see .env.example):', ...lines].join('\n'));
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    authSecret: settings.AUTH_SECRET,
    publicUrl: settings.PUBLIC_URL,
    supportEmail: settings.SUPPORT_EMAIL,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
  };
}
