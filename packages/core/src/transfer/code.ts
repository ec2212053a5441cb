import { createView } from '@noble/ciphers/utils.js';
import { wordlist } from '@scure/bip39/wordlists/english.js';

import type { Crypto } from '../ports';

const CODE_WORDS = 6;

/** 66 random bits. The list's 2,048 words divide 65,536 evenly, so none is favoured. */
export function newCode(crypto: Crypto): string[] {
  const random = createView(crypto.random(CODE_WORDS * 2));
  return Array.from(
    { length: CODE_WORDS },
    (_, place) => wordlist[random.getUint16(place * 2) % wordlist.length] ?? '',
  );
}

function wordsOf(typed: string): string[] {
  const lower = typed.normalize('NFKC').toLowerCase();
  return lower.match(/[a-z]+/g) ?? [];
}

/** The backup passphrase that a code stands for: its letters, however they were spaced or cased. */
export function passphraseOf(typed: string): string {
  return wordsOf(typed).join('');
}

export type CodeSlip =
  | { readonly kind: 'count'; readonly count: number }
  | { readonly kind: 'spelling'; readonly place: number }
  | { readonly kind: 'other' };

/** The likeliest mistake in a code that did not open the transfer. */
export function slipIn(typed: string): CodeSlip {
  const words = wordsOf(typed);
  if (words.length !== CODE_WORDS) return { kind: 'count', count: words.length };
  const unknown = words.findIndex((word) => !wordlist.includes(word));
  return unknown < 0 ? { kind: 'other' } : { kind: 'spelling', place: unknown + 1 };
}
