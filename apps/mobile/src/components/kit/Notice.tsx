import type { FaultCode } from '@tuckbox/core/faults';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showFault } from '../../i18n/format';
import type { Tone } from '../../theme/tokens';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Spoken } from './Spoken';
import { Surface } from './Surface';
import { type Press, Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  readonly text: string;
  readonly icon?: Glyph;
  readonly tone?: Tone;
  readonly actions?: readonly { readonly label: string; readonly onPress: Press }[];
}

export function Notice({ text, icon = 'warning', tone = 'warning', actions }: Props): ReactNode {
  return (
    <Surface className={`flex-row gap-3 px-3.5 pt-3 ${actions ? '' : 'pb-3'}`}>
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        <Spoken type="detail">{text}</Spoken>
        <View className="flex-row flex-wrap gap-x-6">
          {actions?.map(({ label, onPress }) => (
            <Tap key={label} onPress={onPress} className="min-h-11 min-w-11 justify-center">
              <Txt type="label" tone="accent">
                {label}
              </Txt>
            </Tap>
          ))}
        </View>
      </View>
    </Surface>
  );
}

export function FaultNotice({ fault }: { readonly fault: FaultCode | undefined }): ReactNode {
  const { t } = useTranslation();
  return fault && <Notice tone="danger" text={showFault(t, fault)} />;
}
