import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Scroller } from './Scroller';
import { Txt } from './Txt';

interface Props {
  readonly title?: string;
  readonly onBack?: () => void;
  /** Icon buttons at the end of the header. */
  readonly actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  /** A line above the footer, for content that runs on under it. */
  readonly ruled?: boolean;
  /** The children fill the screen and do their own scrolling. */
  readonly fixed?: boolean;
  /** The tab bar is below, and takes care of the bottom inset. */
  readonly tab?: boolean;
  /** The wider gutter of first run and the lock. */
  readonly roomy?: boolean;
  readonly children?: ReactNode;
}

function Header({ title, onBack, actions, tab }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={`min-h-14 flex-row items-center pr-1.5 ${onBack ? 'pl-1' : 'pl-4'}`}>
      {onBack && <IconButton icon="back" label={t('actions.back')} onPress={onBack} />}
      <View className="flex-1 pr-2.5">
        {title !== undefined && (
          <Txt role="heading" type={tab ? 'title' : 'strong'} numberOfLines={1}>
            {title}
          </Txt>
        )}
      </View>
      {actions}
    </View>
  );
}

export function Screen({ footer, ruled, fixed, roomy, children, ...header }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const gutter = roomy ? 'px-6' : 'px-4';
  return (
    <View
      className="flex-1 bg-paper"
      style={{ paddingTop: insets.top, paddingBottom: header.tab ? 0 : insets.bottom }}>
      {/* Drawn edge to edge, Android does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {(header.title ?? header.onBack) !== undefined && <Header {...header} />}
        {fixed ? (
          <View className="flex-1">{children}</View>
        ) : (
          <Scroller className={`gap-6 pb-4 pt-2 ${gutter}`}>{children}</Scroller>
        )}
        {footer ? (
          <View className={`gap-2 pb-4 pt-3 ${gutter} ${ruled ? 'border-t border-rule' : ''}`}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
