import { errorResponseSchema } from '@takeout/domain/api/api-error';
import { fieldErrorCodeSchema } from '@takeout/domain/api/field-errors';
import { createI18n } from '../../src/i18n/create-i18n';
import { STRINGS_BY_NAMESPACE } from '../../src/i18n/resources';

function listPlaceholders(strings: string | object): unknown {
  if (typeof strings === 'string') return [...new Set(strings.match(/(?<=\{\{)\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

it.each(Object.entries(STRINGS_BY_NAMESPACE))(
  '%s has the same keys and placeholders in both languages',
  (_, { en, ja }) => {
    expect(listPlaceholders(ja)).toEqual(listPlaceholders(en));
  },
);

it('translates every error code of the API', () => {
  const { api, field } = STRINGS_BY_NAMESPACE.errors.en;

  expect(Object.keys(api)).toEqual(errorResponseSchema.shape.error.shape.code.options);
  expect(Object.keys(field)).toEqual(fieldErrorCodeSchema.options);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  beforeEach(() =>
    jest.replaceProperty(
      globalThis,
      'Intl',
      Object.create(Intl, { PluralRules: { value: undefined } }),
    ),
  );
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [0, 'plural'],
    [1, 'singular'],
    [2, 'plural'],
  ])('a count of %i selects the %s', (count, expected) => {
    const i18n = createI18n('en');
    i18n.addResources('en', 'common', { item_one: 'singular', item_other: 'plural' });

    expect(i18n.t('item', { count })).toBe(expected);
  });
});
