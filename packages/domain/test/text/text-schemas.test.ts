import { describe, expect, it } from 'vitest';
import { createNullableTextSchema, createRequiredTextSchema } from '../../src/text/text-schemas';

describe('text schemas', () => {
  const nameSchema = createRequiredTextSchema(60);

  it('accepts 60 code points that take 120 UTF-16 units', () => {
    expect(nameSchema.parse('𠮷'.repeat(60))).toBe('𠮷'.repeat(60));
  });

  it('counts the length after trimming', () => {
    expect(nameSchema.parse(`\u3000${'a'.repeat(60)} `)).toBe('a'.repeat(60));
  });

  it.each([
    ['only full-width spaces', '\u3000\u3000', 'required'],
    ['61 code points', '𠮷'.repeat(61), 'too_long'],
    ['a NUL', 'a\0b', 'invalid_characters'],
    ['a lone surrogate', 'a\ud800', 'invalid_characters'],
  ])('rejects %s', (_description, text, expectedCode) => {
    expect(nameSchema.safeParse(text).error?.issues[0].message).toBe(expectedCode);
  });

  it('keeps markup, quotes and line breaks as typed', () => {
    expect(nameSchema.parse('<b>"A"\n\'B\'')).toBe('<b>"A"\n\'B\'');
  });

  it('reads blank optional text as null', () => {
    expect(createNullableTextSchema(120).parse('\u3000')).toBeNull();
  });
});
