import { CATEGORIES, type Category } from '@tuckbox/core/items/categories';
import { createSearch } from '@tuckbox/core/items/search';
import type { Summary } from '@tuckbox/core/items/summary';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../session/useSession';

export type Filter = 'all' | 'favourites' | Category;

export interface FilteredList {
  readonly shown: readonly Summary[];
  readonly query: string;
  readonly setQuery: (query: string) => void;
  /** Only those that hold an item. */
  readonly filters: readonly Filter[];
  readonly filter: Filter;
  readonly setFilter: (filter: Filter) => void;
  readonly showAll: () => void;
}

const FILTER_FLAG = 'filter';

function filtersOf(entries: readonly Summary[]): Filter[] {
  const used = new Set(entries.map(({ category }) => category));
  // Favourites sort first.
  const favourites: Filter[] = entries[0]?.favorite ? ['favourites'] : [];
  return ['all', ...favourites, ...CATEGORIES.filter((category) => used.has(category))];
}

function narrow(entries: readonly Summary[], filter: Filter): readonly Summary[] {
  if (filter === 'all') return entries;
  return entries.filter((entry) =>
    filter === 'favourites' ? entry.favorite : entry.category === filter,
  );
}

export function useFilteredList(): FilteredList {
  const { t } = useTranslation();
  const {
    store,
    device: { flags },
  } = useSession();
  const entries = useSessionState((state) => state.entries);
  const [search] = useState(() => createSearch((category) => t(`categories.${category}`)));
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(() => flags.get(FILTER_FLAG));

  const filters = filtersOf(entries);
  const filter = filters.find((candidate) => candidate === chosen) ?? 'all';

  function setFilter(next: Filter): void {
    setChosen(next);
    flags.set(FILTER_FLAG, next);
  }

  function showAll(): void {
    setQuery('');
    setFilter('all');
  }

  // A card that was just added must not be hidden by an earlier search.
  const onAdded = useEffectEvent(showAll);
  useEffect(
    () =>
      store.subscribe((now, before) => {
        if (now.entries.length > before.entries.length) onAdded();
      }),
    [store],
  );

  const shown = search(narrow(entries, filter), query);
  return { shown, query, setQuery, filters, filter, setFilter, showAll };
}
