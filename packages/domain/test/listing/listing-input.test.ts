import { describe, expect, it } from 'vitest';
import { listingCreateSchema, listingPatchSchema } from '../../src/listing/listing-input';
import { getSchemaErrors } from '../schema-errors';

it('requires only a name and a type for a draft', () => {
  expect(Object.keys(getSchemaErrors(listingCreateSchema, {}))).toEqual(['name', 'type']);
});

describe('listingPatchSchema', () => {
  it('adds no field that was not sent', () => {
    expect(listingPatchSchema.parse({ name: 'Corner Bento' })).toStrictEqual({
      name: 'Corner Bento',
    });
  });

  it.each([
    [{ lat: 35.658 }, { lng: 'required' }],
    [{ lng: 139.7 }, { lat: 'required' }],
    [{ lat: null }, { lng: 'required' }],
    [{ lat: null, lng: 139.7 }, { lat: 'required' }],
    [{ lat: 0, lng: 0 }, { lat: 'outside_japan' }],
    [{ lat: null, lng: null }, {}],
  ])('gives the position %j the errors %j', (patch, expectedErrors) => {
    expect(getSchemaErrors(listingPatchSchema, patch)).toEqual(expectedErrors);
  });

  it.each([
    ['name', 60],
    ['description', 1000],
    ['address', 200],
    ['ecoPerk', 120],
  ])('limits %s to %d characters', (field, maxLength) => {
    expect(getSchemaErrors(listingPatchSchema, { [field]: '𠮷'.repeat(maxLength) })).toEqual({});
    expect(getSchemaErrors(listingPatchSchema, { [field]: '𠮷'.repeat(maxLength + 1) })).toEqual({
      [field]: 'too_long',
    });
  });
});
