const DECIMAL_DIGIT = /\p{Nd}/u;
const DECIMAL_DIGITS = /\p{Nd}/gu;

/** Unicode encodes every script's digits as consecutive code points, in runs of ten from zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0)!;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Replaces the decimal digits of any script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(DECIMAL_DIGITS, (digit) => String(getDigitValue(digit)));
}

/** Returns only the digits of `text`, in ASCII. */
export function normalizeDigitCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, "");
}

/** Returns only the Latin letters and digits of `text`, in upper-case ASCII. */
export function normalizeAlphanumericCode(text: string): string {
  return normalizeDigits(text.normalize("NFKC"))
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "");
}
