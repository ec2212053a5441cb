import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  readonly label: string;
  readonly checked: boolean;
  readonly onPress: () => void;
}

export function Chip({ label, checked, onPress }: Props): ReactNode {
  const look = checked ? 'border-ink bg-ink' : 'border-rule bg-sheet';
  return (
    <Tap role="radio" aria-checked={checked} onPress={onPress} className="min-h-11 justify-center">
      <View className={`min-w-11 items-center rounded-chip border px-3 py-1.5 ${look}`}>
        <Txt type="label" tone={checked ? 'paper' : 'soft'}>
          {label}
        </Txt>
      </View>
    </Tap>
  );
}
