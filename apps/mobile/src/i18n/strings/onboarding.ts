import { defineStrings } from '../define-strings';

export const onboardingStrings = defineStrings({ en: {}, ja: {} });
