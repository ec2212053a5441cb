/** Code 39 does not say which of its variants a symbol uses, so scanners guess. These are the wrong guesses. */

/** In the order of their check values. */
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-. $/+%';
/** Full ASCII writes these as %A to %W. */
const PERCENT_PAIRS = '\u001b\u001c\u001d\u001e\u001f;<=>?[\\]^_{|}~\u007f\u0000@`';

function fullAsciiOf(character: string): string {
  const letter = (place: number): string => String.fromCharCode(65 + place);
  const code = character.charCodeAt(0);
  if (/[0-9A-Z\-. ]/.test(character)) return character;
  if (PERCENT_PAIRS.includes(character)) return `%${letter(PERCENT_PAIRS.indexOf(character))}`;
  if (code <= 26) return `$${letter(code - 1)}`;
  return code <= 58 ? `/${letter(code - 33)}` : `+${character.toUpperCase()}`;
}

/** In a basic value where a letter follows every shift sign, the pairs pass for full ASCII. */
export function readsAsPairs(value: string): boolean {
  return /[$/+%]/.test(value) && !/[$/+%](?![A-Z])/.test(value);
}

/** In a full-ASCII value, the second half of a closing pair can pass for a check character. */
export function endsLikeCheckCharacter(value: string): boolean {
  const symbols = Array.from(value, fullAsciiOf).join('');
  const sum = Array.from(symbols.slice(0, -1)).reduce(
    (n, symbol) => n + ALPHABET.indexOf(symbol),
    0,
  );
  return /[$/+%].$/.test(symbols) && symbols.endsWith(ALPHABET.charAt(sum % ALPHABET.length));
}
