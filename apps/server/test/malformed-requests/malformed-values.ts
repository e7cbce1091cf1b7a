import fc from 'fast-check';

const NESTING_DEPTH = 20_000;

const MALFORMED_TEXTS = [
  ...['', ' ', '　', '\0', 'a\0b', '\ud800', 'a\udc00', '\r\n', '😀', 'あ'.repeat(5000)],
  ...['%', '_', '\\', "'", '"', '{a,b}', '(', '<script>', '../', '__proto__', 'constructor'],
  ...['2027-02-30', '2027-13-01', '0000-00-00', '0000-01-01', '0001-01-01', '9999-12-31'],
  ...['24:00', '24:01', '25:61', '-1:00', 'NaN', 'Infinity', '0x10', '1e999'],
];

/** Given as JSON text, because `JSON.stringify` cannot produce some of them. */
const MALFORMED_JSON = [
  ...['null', 'true', '[]', '{}', '[null]', '[[]]', '{"__proto__":{"a":1}}', '{"toString":1}', '{'],
  ...[
    '0',
    '-0',
    '-1',
    '0.5',
    '1e-320',
    '2147483648',
    '9007199254740993',
    '1e308',
    '1e999',
    '-1e999',
  ],
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];

const malformedText = fc.oneof(fc.constantFrom(...MALFORMED_TEXTS), fc.string({ unit: 'binary' }));

export const malformedJson = fc.oneof(
  fc.constantFrom(...MALFORMED_JSON),
  fc.json({ maxDepth: 2 }),
  { weight: 2, arbitrary: malformedText.map((text) => JSON.stringify(text)) },
);

export const forgedCursor = fc
  .record({
    distanceMeters: fc.oneof(fc.nat(3000), fc.double()),
    name: malformedText,
    id: malformedText,
    now: fc.oneof(fc.date(), fc.date({ min: new Date('2000-01-01'), max: new Date('2099-12-31') })),
  })
  .map((cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url'));

/** Already percent-encoded, validly or not. */
export const malformedUrlComponent = fc.oneof(
  fc.constantFrom('%', '%ZZ', '%ED%A0%80', '%C0%80', '%E3%81', 'a&lat=1&q=b&lang=c'),
  fc.constantFrom(...MALFORMED_JSON).map(encodeURIComponent),
  {
    weight: 3,
    arbitrary: malformedText.map((text) => encodeURIComponent(Buffer.from(text).toString())),
  },
);

export const malformedHeaders = fc.dictionary(
  fc.constantFrom(
    'authorization',
    'content-type',
    'content-encoding',
    'accept-encoding',
    'accept-language',
  ),
  fc.oneof(
    fc.string(),
    fc.constantFrom(
      'Bearer',
      'gzip',
      'text/plain',
      'image/jpeg',
      'application/x-www-form-urlencoded',
    ),
  ),
  { minKeys: 1 },
);
