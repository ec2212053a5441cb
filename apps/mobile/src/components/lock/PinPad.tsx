import { PIN_LENGTH } from '@tuckbox/core/keys/wrapping';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShortScreen } from '../../theme/useShortScreen';
import type { Glyph } from '../kit/glyphs';
import { Icon } from '../kit/Icon';
import { Spoken } from '../kit/Spoken';
import { type Press, Tap } from '../kit/Tap';
import { Txt } from '../kit/Txt';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeyProps {
  readonly label: string;
  /** Without one, the label is shown. */
  readonly icon?: Glyph;
  readonly onPress: Press;
  readonly disabled?: boolean;
}

function Key({ label, icon, onPress, disabled }: KeyProps): ReactNode {
  const height = useShortScreen() ? 'min-h-[52px]' : 'min-h-[68px]';
  const face = icon ? '' : 'border border-rule bg-sheet';
  return (
    <Tap
      grow
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`items-center justify-center ${height} ${face}`}>
      {icon ? <Icon name={icon} size={26} /> : <Txt type="bigNumber">{label}</Txt>}
    </Tap>
  );
}

function Dots({ count }: { readonly count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-4 py-3">
      {Array.from({ length: PIN_LENGTH }, (_, place) => (
        <View
          key={place}
          className={`h-3.5 w-3.5 rounded-full border-2 ${place < count ? 'border-accent bg-accent' : 'border-faint'}`}
        />
      ))}
      <Spoken role="status" className="absolute h-px w-px overflow-hidden">
        {t('pin.entered', { count, length: PIN_LENGTH })}
      </Spoken>
    </View>
  );
}

interface Props {
  /** What stands above the dots. */
  readonly heading: ReactNode;
  /** What stands below them. */
  readonly status: ReactNode;
  readonly onPin: (pin: string) => Promise<void>;
  readonly disabled?: boolean;
  /** The key to the left of 0. */
  readonly extraKey?: KeyProps;
}

export function PinPad({ heading, status, onPin, disabled, extraKey }: Props): ReactNode {
  const { t } = useTranslation();
  // In a ref, so that presses which come faster than renders all count.
  const digits = useRef('');
  const [count, setCount] = useState(0);

  function change(next: string): void {
    const complete = next.length === PIN_LENGTH;
    digits.current = complete ? '' : next;
    setCount(next.length);
    if (complete) void onPin(next).then(() => setCount(digits.current.length));
  }

  const digitKey = (digit: string): ReactNode => (
    <Key
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => change(digits.current + digit)}
    />
  );

  return (
    <View className="w-full max-w-[380px] grow gap-2 self-center">
      <View className="grow items-center justify-center gap-2">
        {heading}
        <Dots count={count} />
        <View className="min-h-11 items-center">{status}</View>
      </View>
      {DIGIT_ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map(digitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        {extraKey ? <Key {...extraKey} disabled={disabled} /> : <View className="flex-1" />}
        {digitKey('0')}
        <Key
          icon="deleteDigit"
          label={t('pin.deleteDigit')}
          disabled={disabled}
          onPress={() => change(digits.current.slice(0, -1))}
        />
      </View>
    </View>
  );
}

interface HeadingProps {
  readonly title: string;
  readonly hint?: string;
}

export function PinHeading({ title, hint }: HeadingProps): ReactNode {
  return (
    <>
      <Spoken role="heading" type="title" className="text-center">
        {title}
      </Spoken>
      {hint !== undefined && (
        <Txt tone="soft" className="text-center">
          {hint}
        </Txt>
      )}
    </>
  );
}

export function PinError({ text }: { readonly text: string | undefined }): ReactNode {
  if (text === undefined) return null;
  return (
    <Spoken tone="danger" className="text-center">
      {text}
    </Spoken>
  );
}
