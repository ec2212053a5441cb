import type { ItemForm } from '@tuckbox/core/editor/form';
import { readExpiry, readExpiryDay } from '@tuckbox/core/editor/read';
import { kindOf } from '@tuckbox/core/items/categories';
import type { Item } from '@tuckbox/core/items/item';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDerived, useField } from '../../editor/useField';
import type { Reveal } from '../../items/useReveal';
import { useReminderLine } from '../../reminders/useReminderLine';
import { RevealButton } from '../item/RevealButton';
import { Group, ToggleRow } from '../kit/Row';
import { BarcodeFields } from './BarcodeFields';
import { CategoryField } from './CategoryField';
import { ColorField } from './ColorField';
import { CountryField } from './CountryField';
import { DateField } from './DateField';
import { PaymentFields } from './PaymentFields';
import { PhotoFields } from './PhotoFields';
import { TextField } from './TextField';

function LeadDaysField(): ReactNode {
  const reminderLine = useReminderLine();
  const expires = useDerived((form) => readExpiryDay(form) !== null);
  const expiry = useDerived(readExpiry);
  if (!expires) return null;
  return (
    <TextField
      name="leadDays"
      inputMode="numeric"
      hint={expiry ? reminderLine(expiry) : undefined}
    />
  );
}

function FavouriteField(): ReactNode {
  const { t } = useTranslation();
  const { value, set } = useField('favorite');
  return (
    <ToggleRow
      icon="star"
      title={t('fields.favorite')}
      checked={value}
      onPress={() => set(!value)}
    />
  );
}

function Part({ children }: { readonly children: ReactNode }): ReactNode {
  return <View className="gap-4 border-t border-rule pt-6">{children}</View>;
}

interface Props {
  readonly stored: Item | null;
  readonly secrets: Reveal;
}

/** The category first, then what that category needs most. */
export function EditorFields({ stored, secrets }: Props): ReactNode {
  const { t } = useTranslation();
  const kind = useDerived((form) => kindOf(form.category));
  // An item that began with photos is typed in from them.
  const { getValues } = useFormContext<ItemForm>();
  const [photosFirst] = useState(() => !stored && getValues('front') !== null);
  const photos = (
    <Group title={t('photos.title')}>
      {secrets.revealed ? (
        <PhotoFields />
      ) : (
        <RevealButton label={t('editor.revealToEdit')} onPress={secrets.reveal} />
      )}
    </Group>
  );
  const barcode = (
    <Part>
      <BarcodeFields stored={stored?.barcode ?? null} />
    </Part>
  );
  return (
    <>
      <View className="gap-4">
        <CategoryField mayLeavePayment={secrets.reveal} />
        {photosFirst && photos}
        <TextField name="name" autoCapitalize="words" placeholder={t('editor.namePlaceholder')} />
        {kind === 'loyalty' && (
          <TextField mono optional name="memberNumber" autoCapitalize="characters" />
        )}
        {kind === 'payment' && <PaymentFields secrets={secrets} />}
        {kind === 'document' && (
          <>
            <TextField name="fullName" autoCapitalize="words" />
            <TextField mono name="docNumber" autoCapitalize="characters" />
            <CountryField />
            <DateField name="birthDate" />
            <DateField name="issueDate" />
          </>
        )}
      </View>
      {kind === 'loyalty' && barcode}
      <Part>
        {kind !== 'payment' && <DateField name="expiresOn" />}
        <LeadDaysField />
        <TextField optional name="issuer" autoCapitalize="words" />
        {kind === 'loyalty' && <TextField optional name="balanceNote" />}
        <TextField optional multiline name="notes" />
      </Part>
      {kind !== 'loyalty' && barcode}
      <Part>
        {!photosFirst && photos}
        <ColorField />
        <FavouriteField />
      </Part>
    </>
  );
}
