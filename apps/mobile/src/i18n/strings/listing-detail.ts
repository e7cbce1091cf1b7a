import { defineStrings } from '../define-strings';

export const listingDetailStrings = defineStrings({ en: {}, ja: {} });
