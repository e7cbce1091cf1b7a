import { createHmac } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';

/** These values are guessable, so a hash without a key would disclose them to a reader of a dump. */
function createKeyedHash(authSecret: string, text: string): Buffer {
  return createHmac('sha256', authSecret).update(text).digest();
}

export function hashEmail(authSecret: string, email: string): Buffer {
  return createKeyedHash(authSecret, `email:${email}`);
}

/** The addresses of one IPv6 /64 have one hash, because one subscriber holds them all. */
export function hashIp(authSecret: string, ip: string): Buffer {
  return createKeyedHash(authSecret, `ip:${normalizeIP(ip)}`);
}

export function hashCode(authSecret: string, email: string, code: string): Buffer {
  return createKeyedHash(authSecret, `code:${email}:${code}`);
}
