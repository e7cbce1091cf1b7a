import { defineStrings } from '../define-strings';

export const listingEditorStrings = defineStrings({ en: {}, ja: {} });
