import { isSlowToEncode } from '@tuckbox/core/barcodes/encode';
import type { Summary } from '@tuckbox/core/items/summary';
import { loadItem } from '@tuckbox/core/storage/items';
import { useEffect } from 'react';

import { useSession } from '../session/useSession';

/** About one screen. */
const ROWS = 10;
const PAUSE_MS = 200;
const GAP_MS = 50;

/** While the owner reads a list, encodes the quick codes at its top, one at a time, so that a tap only draws. */
export function useEncodeAhead(list: readonly Summary[]): void {
  const { vault, patterns, run } = useSession();
  useEffect(() => {
    async function encode(itemId: string): Promise<void> {
      const barcode = (await loadItem(vault, itemId))?.barcode;
      if (barcode && !isSlowToEncode(barcode)) patterns.get(barcode);
    }
    const timers = list
      .slice(0, ROWS)
      .filter(({ hasBarcode }) => hasBarcode)
      .map(({ id }, place) =>
        setTimeout(() => void run(() => encode(id)), PAUSE_MS + place * GAP_MS),
      );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [list, vault, patterns, run]);
}
