import { withPlainDigits } from './digits';

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const IGNORED = /[\u0300-\u036f]|\p{P}/gu;

/** The form in which text is compared: no case, accents or punctuation. */
export function fold(text: string): string {
  return withPlainDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function foldedWords(text: string): string[] {
  return fold(text).match(/\S+/g) ?? [];
}
