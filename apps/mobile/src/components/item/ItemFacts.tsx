import { FORMATS } from '@tuckbox/core/barcodes/formats';
import { countryName } from '@tuckbox/core/items/countries';
import type { Details, Item } from '@tuckbox/core/items/item';
import { MASKED_CVV, printedCardExpiry } from '@tuckbox/core/items/payment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showDay } from '../../i18n/format';
import { useReminderLine } from '../../reminders/useReminderLine';
import { Fact } from '../kit/Fact';
import { Txt } from '../kit/Txt';
import { ExpiryBadge } from './ItemRow';

interface DetailProps {
  readonly details: Details;
  readonly masked: boolean;
}

function DetailFacts({ details, masked }: DetailProps): ReactNode {
  const { t } = useTranslation();
  switch (details.kind) {
    case 'loyalty':
      return <Fact label={t('fields.balanceNote')} value={details.balanceNote} />;
    case 'payment':
      return (
        <>
          <Fact label={t('fields.holder')} value={details.holder} />
          <View className="flex-row flex-wrap gap-x-10 gap-y-4">
            <Fact mono label={t('fields.cardExpiry')} value={printedCardExpiry(details)} />
            <Fact
              mono
              label={t('fields.cvv')}
              value={details.cvv && masked ? MASKED_CVV : details.cvv}
            />
            <Fact label={t('fields.network')} value={t(`networks.${details.network}`)} />
          </View>
        </>
      );
    case 'document': {
      const { fullName, country, birthDate, issueDate } = details;
      return (
        <>
          <Fact label={t('fields.fullName')} value={fullName} />
          <Fact label={t('fields.country')} value={country && countryName(country)} />
          <Fact label={t('fields.birthDate')} value={birthDate && showDay(birthDate)} />
          <Fact label={t('fields.issueDate')} value={issueDate && showDay(issueDate)} />
        </>
      );
    }
  }
}

/** Every field that the hero card does not show. */
export function ItemFacts({
  item,
  masked,
}: {
  readonly item: Item;
  readonly masked: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const reminderLine = useReminderLine();
  const { expiry, barcode } = item;
  return (
    <>
      <DetailFacts details={item.details} masked={masked} />
      <Fact label={t('fields.issuer')} value={item.issuer} />
      {expiry && (
        <View className="gap-1">
          {item.details.kind !== 'payment' && (
            <Fact label={t('fields.expiresOn')} value={showDay(expiry.expiresOn)} />
          )}
          <View className="flex-row flex-wrap items-center gap-2">
            <ExpiryBadge expiry={expiry} always />
            <Txt type="small" tone="soft">
              {reminderLine(expiry)}
            </Txt>
          </View>
        </View>
      )}
      <Fact label={t('fields.barcodeFormat')} value={barcode && FORMATS[barcode.format].label} />
      <Fact label={t('fields.notes')} value={item.notes} />
    </>
  );
}
