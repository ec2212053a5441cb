import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from './Txt';

interface Props {
  readonly label: string;
  /** With no value, nothing is shown. */
  readonly value: string | null;
  readonly mono?: boolean;
}

/** A value under its caption. */
export function Fact({ label, value, mono }: Props): ReactNode {
  if (!value) return null;
  return (
    <View accessible className="gap-0.5">
      <Txt type="tag" tone="soft">
        {label}
      </Txt>
      <Txt type={mono ? 'number' : 'lead'} className="text-left">
        {value}
      </Txt>
    </View>
  );
}
