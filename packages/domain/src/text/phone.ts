import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { createTextSchema } from './text-schemas';

const MAX_TYPED_PHONE_LENGTH = 40;

/** Returns the national form with hyphens, or null when `text` is not a Japanese phone number. */
function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.normalize('NFKC').trim(), {
    defaultCountry: 'JP',
    extract: false,
  });
  return phone?.country === 'JP' && phone.isValid() ? phone.formatNational() : null;
}

/** Empty text becomes null. */
export const phoneSchema = createTextSchema(MAX_TYPED_PHONE_LENGTH)
  .transform((text, context) => {
    if (text === '') return null;
    const phone = parsePhone(text);
    if (phone !== null) return phone;
    context.addIssue({ code: 'custom', message: 'invalid_phone' });
    return z.NEVER;
  })
  .nullable();
