import { defineStrings } from '../define-strings';

export const truckScheduleStrings = defineStrings({ en: {}, ja: {} });
