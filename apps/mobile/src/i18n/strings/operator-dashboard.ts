import { defineStrings } from '../define-strings';

export const operatorDashboardStrings = defineStrings({ en: {}, ja: {} });
