import { CODE_LENGTH, normalizeCode } from '@takeout/domain/account/sign-in';

/** The end of a run of digits, which is the pasted part when some digits were typed before it. */
const COMPLETE_CODE = new RegExp(`\\d{${CODE_LENGTH}}(?!\\d)`);

/** Returns the code in typed or pasted `text`, or the digits so far when it holds no whole code. */
export function extractCodeDigits(text: string): string {
  const code =
    COMPLETE_CODE.exec(text.normalize('NFKC')) ?? COMPLETE_CODE.exec(normalizeCode(text));
  return code?.[0] ?? normalizeCode(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
