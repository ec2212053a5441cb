const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
const INVISIBLE_MARKS = /\p{Cf}/gu;
// With the minus sign, and the two long-vowel marks that a Japanese keyboard gives for a dash.
const SEPARATORS = /[\s\p{Pd}\u2212\u30fc\uff70]/gu;

/** Unicode keeps every script's digits in runs of ten that start at zero. */
function valueOfDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let start = code;
  while (DIGIT.test(String.fromCodePoint(start - 1))) start -= 1;
  return String((code - start) % 10);
}

/** The text with digits of every script as 0 to 9, and without the invisible marks of a paste. */
export function withPlainDigits(typed: string): string {
  return typed.replace(INVISIBLE_MARKS, '').replace(FOREIGN_DIGITS, valueOfDigit);
}

/** The digits of a typed or pasted number, or null if it holds anything but digits and separators. */
export function readDigits(typed: string): string | null {
  const digits = withPlainDigits(typed).replace(SEPARATORS, '');
  return /^\d*$/.test(digits) ? digits : null;
}

/** Splits the text into groups of the given sizes, and the rest into fours. */
export function grouped(text: string, sizes: readonly number[] = []): string {
  const groups: string[] = [];
  for (let at = 0; at < text.length;) {
    const size = sizes[groups.length] ?? 4;
    groups.push(text.slice(at, at + size));
    at += size;
  }
  return groups.join(' ');
}
