import type * as DateTimePicker from '@react-native-community/datetimepicker';
import { dayOf, timeOn } from '@tuckbox/core/dates';
import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../ports';
import type { PhoneOs } from './platform';

/** Wheels on both platforms: births and expiries are years away, which a calendar is slow to reach. */
export function phoneDatePicker(
  { default: Wheels, DateTimePickerAndroid: dialog }: typeof DateTimePicker,
  os: PhoneOs,
): ComponentType<DatePickerProps> {
  function Inline({ value, onChange }: DatePickerProps): ReactNode {
    return (
      <Wheels
        mode="date"
        display="spinner"
        style={{ alignSelf: 'center' }}
        value={timeOn(value)}
        onValueChange={(_, date) => onChange(dayOf(date))}
      />
    );
  }

  // Opened once by hand, as the library's component reopens its dialog whenever a callback changes.
  function SystemDialog({ value, onClose, excuse }: DatePickerProps): ReactNode {
    const show = useEffectEvent(() =>
      dialog.open({
        mode: 'date',
        display: 'spinner',
        value: timeOn(value),
        onValueChange: (_, date) => onClose(dayOf(date)),
        onDismiss: () => onClose(),
      }),
    );
    useEffect(() => {
      const release = excuse();
      show();
      return () => {
        void dialog.dismiss('date');
        release();
      };
    }, [excuse]);
    return null;
  }

  return os === 'android' ? SystemDialog : Inline;
}
