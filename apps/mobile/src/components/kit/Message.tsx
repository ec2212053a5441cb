import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/tokens';
import { BoxArt } from './BoxArt';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Txt } from './Txt';

interface Props {
  /** Without one, the tuck box is drawn. */
  readonly icon?: Glyph;
  readonly tone?: Tone;
  readonly title: string;
  readonly body: string;
  /** What to do next. */
  readonly children?: ReactNode;
}

/** A whole screen's empty, error or finished state. */
export function Message({ icon, tone = 'accent', title, body, children }: Props): ReactNode {
  return (
    <View className="grow justify-center gap-6 px-2">
      <View className="items-center gap-2">
        {icon ? (
          <View className="mb-2 rounded-full bg-well p-5">
            <Icon name={icon} size={32} tone={tone} />
          </View>
        ) : (
          <BoxArt />
        )}
        <Txt role="heading" type="heading" className="text-center">
          {title}
        </Txt>
        <Txt tone="soft" className="text-center">
          {body}
        </Txt>
      </View>
      {children ? <View className="gap-2">{children}</View> : null}
    </View>
  );
}
