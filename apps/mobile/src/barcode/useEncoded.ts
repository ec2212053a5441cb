import { type Encoded, isSlowToEncode } from '@tuckbox/core/barcodes/encode';
import type { Code } from '@tuckbox/core/items/item';
import { useEffect, useState } from 'react';

import { useSession } from '../session/useSession';

/** Long enough for a screen to slide in, and for a typist's next key. */
const PAUSE_MS = 300;

/**
 * The code's pattern, encoded once per unlock. It is undefined for a moment where encoding waits:
 * always for a slow code, and for any code while it is being typed.
 */
export function useEncoded(code: Code, typing: boolean): Encoded | undefined {
  const { patterns } = useSession();
  const { value, format, gs1 } = code;
  const waits = typing || isSlowToEncode(code);
  const [late, setLate] = useState<Code & { readonly encoded: Encoded }>();

  useEffect(() => {
    if (!waits) return undefined;
    const wanted = { value, format, gs1 };
    const timer = setTimeout(() => setLate({ ...wanted, encoded: patterns.get(wanted) }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [patterns, waits, value, format, gs1]);

  if (!waits) return patterns.get(code);
  const current = late?.value === value && late.format === format && late.gs1 === gs1;
  return current ? late.encoded : patterns.peek(code);
}
