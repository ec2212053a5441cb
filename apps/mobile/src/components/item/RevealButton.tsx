import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../kit/Button';
import type { Press } from '../kit/Tap';
import { Txt } from '../kit/Txt';

export function RevealButton(props: {
  readonly label: string;
  readonly onPress: Press;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Button look="bordered" icon="reveal" {...props} />
      <Txt type="small" tone="soft" className="text-center">
        {t('item.hidden')}
      </Txt>
    </View>
  );
}
