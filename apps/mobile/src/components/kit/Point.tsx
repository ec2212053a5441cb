import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Txt } from './Txt';

/** One entry of a short list of facts. */
export function Point({ icon, text }: { readonly icon: Glyph; readonly text: string }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={22} tone="accent" />
      <Txt tone="soft" className="flex-1">
        {text}
      </Txt>
    </View>
  );
}
