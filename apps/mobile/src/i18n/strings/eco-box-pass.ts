import { defineStrings } from '../define-strings';

export const ecoBoxPassStrings = defineStrings({ en: {}, ja: {} });
