import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { type Press, Tap } from './Tap';
import { Txt } from './Txt';

const BLOCK = 'min-h-[52px] flex-row items-center gap-3 rounded-row bg-well px-3.5 py-3';

interface Content {
  readonly icon?: Glyph;
  readonly title: string;
  readonly detail?: string;
  readonly danger?: boolean;
}

function Body({ icon, title, detail, danger }: Content): ReactNode {
  const tone = danger ? 'danger' : 'ink';
  return (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      <View className="shrink grow gap-0.5">
        <Txt type="input" tone={tone}>
          {title}
        </Txt>
        {detail !== undefined && (
          <Txt type="small" tone="soft">
            {detail}
          </Txt>
        )}
      </View>
    </>
  );
}

interface RowProps extends Content {
  readonly value?: string;
  readonly onPress: Press;
}

export function Row({ value, onPress, ...content }: RowProps): ReactNode {
  return (
    <Tap onPress={onPress} feel={content.danger ? 'warning' : 'tap'} className={BLOCK}>
      <Body {...content} />
      {value !== undefined && (
        <Txt type="detail" tone="soft">
          {value}
        </Txt>
      )}
      {!content.danger && <Icon name="forward" size={16} tone="faint" />}
    </Tap>
  );
}

interface CheckedProps extends Content {
  readonly checked: boolean;
  readonly onPress: Press;
}

export function ToggleRow({ checked, onPress, ...content }: CheckedProps): ReactNode {
  return (
    <Tap role="switch" aria-checked={checked} onPress={onPress} className={BLOCK}>
      <Body {...content} />
      <View className={`w-12 rounded-full p-1 ${checked ? 'items-end bg-accent' : 'bg-faint'}`}>
        <View className="h-5 w-5 rounded-full bg-paper" />
      </View>
    </Tap>
  );
}

export function ChoiceRow({ checked, onPress, ...content }: CheckedProps): ReactNode {
  return (
    <Tap role="radio" aria-checked={checked} onPress={onPress} className={BLOCK}>
      <Body {...content} />
      {checked && <Icon name="check" tone="accent" />}
    </Tap>
  );
}

interface GroupProps {
  readonly title: string;
  readonly note?: string;
  readonly children: ReactNode;
}

export function Group({ title, note, children }: GroupProps): ReactNode {
  return (
    <View className="gap-2">
      <Txt role="heading" type="label" tone="soft">
        {title}
      </Txt>
      {children}
      {note !== undefined && (
        <Txt type="small" tone="faint">
          {note}
        </Txt>
      )}
    </View>
  );
}
