import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';

interface Props<Row> extends Readonly<FlashListProps<Row>> {
  /** What the rows answer, such as a search. When it changes, the list returns to its top. */
  readonly topic?: string;
}

/** A long list that draws only the rows in view. */
export function List<Row>({ topic, ...rest }: Props<Row>): ReactNode {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topic]);
  return (
    <FlashList
      ref={list}
      // Otherwise a row added at the top would land out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: 16 }}
      {...rest}
    />
  );
}
