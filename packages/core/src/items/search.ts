import { CATEGORIES, type Category } from './categories';
import { fold, foldedWords } from './fold';
import type { Summary } from './summary';

export type Search = (list: readonly Summary[], query: string) => readonly Summary[];

/** A search that keeps the items holding every word of the query, in any order. */
export function createSearch(labelOf: (category: Category) => string): Search {
  const labels = CATEGORIES.map((category) => [category, fold(labelOf(category))] as const);
  return (list, query) =>
    foldedWords(query).reduce((found, word) => {
      const inLabel = Object.fromEntries(labels.map(([key, label]) => [key, label.includes(word)]));
      return found.filter((entry) => entry.words.includes(word) || inLabel[entry.category]);
    }, list);
}
