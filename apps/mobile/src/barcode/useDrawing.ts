import type { Encoded } from '@tuckbox/core/barcodes/encode';
import { type Drawing, layOut } from '@tuckbox/core/barcodes/layout';
import type { BarcodeView } from '@tuckbox/core/items/item';
import type { Size } from '@tuckbox/core/ports';
import { useState } from 'react';
import { PixelRatio } from 'react-native';

interface Fitted {
  /** Undefined until there is a pattern and a stage. Null when the pattern does not fit the stage. */
  readonly drawing: Drawing | null | undefined;
  readonly setStage: (size: Size) => void;
}

/** Fits a code to the stage that its view measures. */
export function useDrawing(encoded: Encoded | undefined, view: BarcodeView): Fitted {
  const [stage, setStage] = useState<Size>();
  const drawing =
    encoded?.ok && stage && stage.width > 0
      ? layOut(encoded.pattern, { ...stage, pixelRatio: PixelRatio.get() }, view)
      : undefined;
  return { drawing, setStage };
}
