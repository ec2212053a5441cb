import { countryName, findCountries } from '@tuckbox/core/items/countries';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useField } from '../../editor/useField';
import { type Close, useOverlay } from '../../feedback/overlays';
import { HOME_REGION } from '../../i18n/format';
import { PickField, SearchField } from '../kit/Field';
import { List } from '../kit/List';
import { ChoiceRow } from '../kit/Row';
import { Screen } from '../kit/Screen';
import { Txt } from '../kit/Txt';

interface ListProps {
  readonly current: string | null;
  readonly onClose: Close<string>;
}

function CountryList({ current, onClose }: ListProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen fixed title={t('fields.country')} onBack={onClose}>
      <View className="px-4 pb-3">
        <SearchField label={t('editor.findCountry')} value={query} onChange={setQuery} />
      </View>
      <List
        data={findCountries(query, HOME_REGION)}
        topic={query}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <View className="px-4 pb-2">
            <ChoiceRow title={name} checked={code === current} onPress={() => onClose(code)} />
          </View>
        )}
        ListEmptyComponent={
          <Txt tone="soft" className="p-6 text-center">
            {t('editor.noCountry')}
          </Txt>
        }
      />
    </Screen>
  );
}

export function CountryField(): ReactNode {
  const { t } = useTranslation();
  const open = useOverlay();
  const { value, set } = useField('country');

  async function choose(): Promise<void> {
    const code = await open<string>((close) => <CountryList current={value} onClose={close} />);
    if (code) set(code);
  }

  return (
    <PickField
      label={t('fields.country')}
      value={value && countryName(value)}
      placeholder={t('editor.optional')}
      onPress={choose}
      onClear={() => set(null)}
    />
  );
}
