import countries from 'i18n-iso-countries';
import english from 'i18n-iso-countries/langs/en.json';

import { fold, foldedWords } from './fold';
import { compareText } from './summary';

countries.registerLocale(english);

export interface Country {
  /** ISO 3166 alpha-3. */
  readonly code: string;
  readonly name: string;
}

interface IndexedCountry extends Country {
  readonly region: string;
  /** Every name and code, folded. */
  readonly aliases: readonly string[];
}

let index: readonly IndexedCountry[] | undefined;

function buildIndex(): IndexedCountry[] {
  return Object.entries(countries.getNames('en', { select: 'all' }))
    .map(([region, names]) => {
      const code = countries.alpha2ToAlpha3(region) ?? region;
      return { code, region, name: countryName(code), aliases: [...names, code].map(fold) };
    })
    .sort((a, b) => compareText(a.aliases[0] ?? '', b.aliases[0] ?? ''));
}

export function countryName(code: string): string {
  return countries.getName(code, 'en') ?? code;
}

/** Countries by any of their names. Whole names rank first, then beginnings, then the phone's region. */
export function findCountries(query: string, homeRegion: string | null): Country[] {
  index ??= buildIndex();
  const words = foldedWords(query);
  const typed = words.join(' ');
  const rank = ({ aliases, region }: IndexedCountry): number =>
    4 * Number(aliases.includes(typed)) +
    2 * Number(aliases.some((alias) => alias.startsWith(typed))) +
    Number(region === homeRegion);
  return index
    .filter(({ aliases }) => words.every((word) => aliases.some((alias) => alias.includes(word))))
    .sort((a, b) => rank(b) - rank(a));
}
