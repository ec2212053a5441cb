import type { Day } from '@tuckbox/core/dates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useField } from '../../editor/useField';
import { type Close, useOverlay } from '../../feedback/overlays';
import { showDay } from '../../i18n/format';
import { useWallet } from '../../lock/useWallet';
import { useSessionState } from '../../session/useSession';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { PickField } from '../kit/Field';

interface DialogProps {
  readonly label: string;
  readonly initial: Day;
  readonly onClose: Close<Day>;
}

function DateDialog({ label, initial, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { device, autoLock } = useWallet();
  const [day, setDay] = useState(initial);
  return (
    <Dialog title={label}>
      <device.DatePicker
        label={label}
        value={day}
        onChange={setDay}
        onClose={onClose}
        excuse={autoLock.excuse}
      />
      <View className="mt-2 flex-row gap-2">
        <Button grow look="bordered" label={t('actions.cancel')} onPress={onClose} />
        <Button grow label={t('actions.done')} onPress={() => onClose(day)} />
      </View>
    </Dialog>
  );
}

export function DateField({
  name,
}: {
  readonly name: 'birthDate' | 'issueDate' | 'expiresOn';
}): ReactNode {
  const { t } = useTranslation();
  const open = useOverlay();
  const today = useSessionState((state) => state.today);
  const { value, set, attach, error } = useField(name);
  const label = t(`fields.${name}`);

  async function choose(): Promise<void> {
    const day = await open<Day>((close) => (
      <DateDialog label={label} initial={value ?? today} onClose={close} />
    ));
    if (day) set(day);
  }

  return (
    <PickField
      ref={attach}
      icon="calendar"
      label={label}
      value={value && showDay(value)}
      placeholder={t('editor.optional')}
      error={error}
      onPress={choose}
      onClear={() => set(null)}
    />
  );
}
