import { describe, expect, it } from 'vitest';
import { codeSchema, emailSchema } from '../../src/account/sign-in';

describe('emailSchema', () => {
  it.each([' Aki@Example.com ', 'aki＠example.com', 'ａｋｉ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
    'normalises "%s"',
    (text) => {
      expect(emailSchema.parse(text)).toBe('aki@example.com');
    },
  );

  it('accepts the consecutive dots of an old carrier address', () => {
    expect(emailSchema.parse('a..b.@example.ne.jp')).toBe('a..b.@example.ne.jp');
  });

  it.each([
    'aki',
    'aki@example',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('rejects %j', (text) => {
    expect(emailSchema.safeParse(text).error?.issues[0].message).toBe('invalid_email');
  });
});

describe('codeSchema', () => {
  it.each(['123456', '１２３４５６', '123 456', '123-456\n'])('reads %j as 123456', (text) => {
    expect(codeSchema.parse(text)).toBe('123456');
  });

  it.each(['12345', '1234567', '12345a'])('rejects "%s"', (text) => {
    expect(codeSchema.safeParse(text).error?.issues[0].message).toBe('invalid_code');
  });
});
