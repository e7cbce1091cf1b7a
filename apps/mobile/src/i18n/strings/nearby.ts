import { defineStrings } from '../define-strings';

export const nearbyStrings = defineStrings({ en: {}, ja: {} });
