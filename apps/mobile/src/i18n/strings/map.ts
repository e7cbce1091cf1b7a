import { defineStrings } from '../define-strings';

export const mapStrings = defineStrings({ en: {}, ja: {} });
