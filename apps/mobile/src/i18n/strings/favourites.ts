import { defineStrings } from '../define-strings';

export const favouritesStrings = defineStrings({ en: {}, ja: {} });
