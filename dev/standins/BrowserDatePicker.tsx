import { daySchema } from '@tuckbox/core/dates';
import type { DatePickerProps } from '@tuckbox/mobile/src/ports';
import type { ReactNode } from 'react';

export function BrowserDatePicker({ label, value, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      className="date-picker"
      aria-label={label}
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => {
        if (daySchema.safeParse(target.value).success) onChange(target.value);
      }}
    />
  );
}
