import { defineStrings } from '../define-strings';

export const shellStrings = defineStrings({ en: {}, ja: {} });
