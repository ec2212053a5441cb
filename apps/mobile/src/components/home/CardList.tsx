import { maskedCardNumber } from '@tuckbox/core/items/payment';
import type { Summary } from '@tuckbox/core/items/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useEncodeAhead } from '../../barcode/useEncodeAhead';
import { type Filter, useFilteredList } from '../../items/useFilteredList';
import { useGo } from '../../session/useGo';
import { ExpiryBadge, ItemRow } from '../item/ItemRow';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { SearchField } from '../kit/Field';
import { Icon } from '../kit/Icon';
import { List } from '../kit/List';
import { Message } from '../kit/Message';
import { Scroller } from '../kit/Scroller';
import { Tap } from '../kit/Tap';

function CardRow({ entry }: { readonly entry: Summary }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const source = entry.issuer || t(`categories.${entry.category}`);
  const barcodeButton = (
    <Tap
      aria-label={t('home.showBarcode', { name: entry.name })}
      onPress={() => go.to('/barcode', { itemId: entry.id })}
      className="h-11 w-12 items-center justify-center border border-rule bg-sheet">
      <Icon name="barcode" size={22} />
    </Tap>
  );
  return (
    <ItemRow
      entry={entry}
      subtitle={entry.lastFour ? `${maskedCardNumber(entry.lastFour)} · ${source}` : source}
      badge={entry.expiry && <ExpiryBadge expiry={entry.expiry} />}
      trailing={entry.hasBarcode && barcodeButton}
    />
  );
}

/** Search, filter chips and the items that pass them. */
export function CardList(): ReactNode {
  const { t } = useTranslation();
  const { shown, query, setQuery, filters, filter, setFilter, showAll } = useFilteredList();
  useEncodeAhead(shown);
  const labelOf = (name: Filter): string =>
    name === 'all' || name === 'favourites' ? t(`home.${name}`) : t(`categories.${name}`);

  return (
    <>
      <View className="px-4">
        <SearchField label={t('home.search')} value={query} onChange={setQuery} />
      </View>
      <View role="radiogroup" aria-label={t('home.filter')} className="py-1.5">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4">
          {filters.map((name) => (
            <Chip
              key={name}
              label={labelOf(name)}
              checked={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ScrollView>
      </View>
      {shown.length > 0 ? (
        <List
          data={shown}
          topic={`${filter} ${query}`}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <CardRow entry={item} />}
        />
      ) : (
        <Scroller className="p-4">
          <Message icon="search" title={t('home.noResults')} body={t('home.noResultsBody')}>
            <Button look="bordered" label={t('home.showAll')} onPress={showAll} />
          </Message>
        </Scroller>
      )}
    </>
  );
}
