import { defineStrings } from '../define-strings';

export const listingStrings = defineStrings({ en: {}, ja: {} });
