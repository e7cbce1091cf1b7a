import { defineStrings } from '../define-strings';

export const placeSearchStrings = defineStrings({ en: {}, ja: {} });
