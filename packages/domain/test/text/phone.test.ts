import { describe, expect, it } from 'vitest';
import { phoneSchema } from '../../src/text/phone';

describe('phoneSchema', () => {
  it.each([
    '0300000000',
    '03-0000-0000 ',
    '０３ー００００ー００００',
    '03(0000)0000',
    '+81 3 0000 0000',
    '03−0000−0000',
  ])('stores "%s" as 03-0000-0000', (text) => {
    expect(phoneSchema.parse(text)).toBe('03-0000-0000');
  });

  it.each(['12345', '03-0000-000', '+1 202 555 0100', 'call 03-0000-0000'])(
    'rejects "%s"',
    (text) => {
      expect(phoneSchema.safeParse(text).error?.issues[0].message).toBe('invalid_phone');
    },
  );

  it('reads an empty field as no phone', () => {
    expect(phoneSchema.parse(' ')).toBeNull();
  });
});
