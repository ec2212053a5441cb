import type { BarcodeFormat } from '@tuckbox/core/barcodes/formats';
import type { Scan } from '@tuckbox/core/barcodes/scan';
import type { Day } from '@tuckbox/core/dates';
import type { Permissioned, Ports, Unsubscribe } from '@tuckbox/core/ports';
import type { ComponentType } from 'react';

export interface CameraProps {
  readonly formats: readonly BarcodeFormat[];
  /** Repeats for as long as a code is in view. */
  readonly onScan: (scan: Scan) => void;
  readonly onFail: () => void;
}

export interface Scanner extends Permissioned {
  /** Fills its parent. */
  readonly Camera: ComponentType<CameraProps>;
}

export interface DatePickerProps {
  readonly label: string;
  readonly value: Day;
  /** The owner moved to a date, and has yet to confirm it. */
  readonly onChange: (day: Day) => void;
  /** For a picker with buttons of its own. No day means that it was dismissed. */
  readonly onClose: (day?: Day) => void;
  /** For a picker that takes the focus from the app, which would otherwise lock it. */
  readonly excuse: () => Unsubscribe;
}

/** Everything that differs between a phone and a browser. An entry point builds it. */
export interface Device extends Ports {
  readonly scanner: Scanner;
  readonly DatePicker: ComponentType<DatePickerProps>;
}
