import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- all other text goes through this component
import { Text, type TextProps } from 'react-native';

import { usePalette } from '../../theme/Theme';
import type { Tone } from '../../theme/tokens';

const TYPE = {
  display: 'font-bold text-[32px] leading-[40px] tracking-[-0.6px]',
  title: 'font-bold text-[24px] leading-[32px] tracking-[-0.3px]',
  heading: 'font-semibold text-[20px] leading-[28px]',
  strong: 'font-semibold text-[17px] leading-[24px]',
  lead: 'font-regular text-[17px] leading-[24px]',
  action: 'font-medium text-[16px] leading-[22px]',
  input: 'font-regular text-[16px] leading-[22px]',
  body: 'font-regular text-[15px] leading-[22px]',
  detail: 'font-regular text-[14px] leading-[20px]',
  label: 'font-semibold text-[13px] leading-[18px]',
  small: 'font-regular text-[13px] leading-[18px]',
  tag: 'font-medium text-[12px] leading-[16px]',
  tab: 'font-medium text-[11px] leading-[14px]',
  number: 'font-mono text-[17px] leading-[24px]',
  bigNumber: 'font-mono text-[26px] leading-[34px]',
} as const;

export interface TxtProps extends Readonly<Omit<TextProps, 'style'>> {
  readonly type?: keyof typeof TYPE;
  readonly tone?: Tone;
  /** In place of a tone, on a card's own colour. */
  readonly color?: string;
}

export function Txt({
  type = 'body',
  tone = 'ink',
  color,
  className,
  ...rest
}: TxtProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      className={`${TYPE[type]} ${className ?? ''}`}
      style={{ color: color ?? palette[tone] }}
      {...rest}
    />
  );
}
