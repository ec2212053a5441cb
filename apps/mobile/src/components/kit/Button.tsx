import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/tokens';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { type Press, Tap } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  ink: { box: 'border border-ink bg-ink py-[14px]', tone: 'paper' },
  bordered: { box: 'border border-rule bg-sheet py-[14px]', tone: 'ink' },
  dashed: { box: 'border border-dashed border-accent py-[14px]', tone: 'accent' },
  danger: { box: 'border border-danger py-[14px]', tone: 'danger' },
  bare: { box: 'min-h-11', tone: 'accent' },
} as const satisfies Record<string, { box: string; tone: Tone }>;

interface ButtonProps {
  readonly label: string;
  readonly onPress: Press;
  readonly look?: keyof typeof LOOKS;
  readonly icon?: Glyph;
  readonly grow?: boolean;
}

export function Button({ label, onPress, look = 'ink', icon, grow }: ButtonProps): ReactNode {
  const { box, tone } = LOOKS[look];
  return (
    <Tap
      onPress={onPress}
      grow={grow}
      feel={look === 'danger' ? 'warning' : 'tap'}
      className={`flex-row items-center justify-center gap-2 ${grow ? 'px-2' : 'px-6'} ${box}`}>
      {icon && <Icon name={icon} tone={tone} />}
      <Txt type="action" tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Tap>
  );
}

interface IconButtonProps {
  readonly icon: Glyph;
  readonly label: string;
  readonly onPress: Press;
  readonly tone?: Tone;
  readonly filled?: boolean;
  /** The screen's main action. */
  readonly prominent?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  filled,
  prominent,
}: IconButtonProps): ReactNode {
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      className={`h-11 items-center justify-center ${prominent ? 'w-14' : 'w-11'}`}>
      <View className={prominent ? 'bg-ink p-[7px]' : ''}>
        <Icon name={icon} size={22} tone={prominent ? 'paper' : tone} filled={filled} />
      </View>
    </Tap>
  );
}
