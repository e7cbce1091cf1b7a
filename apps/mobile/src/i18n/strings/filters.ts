import { defineStrings } from '../define-strings';

export const filtersStrings = defineStrings({ en: {}, ja: {} });
