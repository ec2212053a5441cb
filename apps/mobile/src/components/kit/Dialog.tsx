import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { QUICK_FADE } from '../../feedback/animation';
import { useOverlay } from '../../feedback/overlays';
import { Button } from './Button';
import { Surface } from './Surface';
import { Txt } from './Txt';

interface Props {
  readonly title: string;
  readonly body?: string;
  readonly children: ReactNode;
}

export function Dialog({ title, body, children }: Props): ReactNode {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, QUICK_FADE)), [opacity]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      <View className="flex-1 items-center justify-center bg-shade px-4 py-12">
        <Surface role="dialog" aria-label={title} className="max-h-full w-full max-w-[360px]">
          <ScrollView contentContainerClassName="gap-2 p-5" alwaysBounceVertical={false}>
            <Txt role="heading" type="heading">
              {title}
            </Txt>
            {body !== undefined && <Txt tone="soft">{body}</Txt>}
            <View className="mt-3 gap-2">{children}</View>
          </ScrollView>
        </Surface>
      </View>
    </Animated.View>
  );
}

interface Question {
  readonly title: string;
  readonly body: string;
  readonly yes: string;
  readonly no?: string;
  /** Saying yes destroys nothing. */
  readonly harmless?: boolean;
}

/** Resolves to false on anything but a yes, a lock included. */
export function useAsk(): (question: Question) => Promise<boolean> {
  const { t } = useTranslation();
  const open = useOverlay();
  return async ({ title, body, yes, no, harmless }) =>
    (await open<boolean>((close) => (
      <Dialog title={title} body={body}>
        <Button label={yes} look={harmless ? 'ink' : 'danger'} onPress={() => close(true)} />
        <Button label={no ?? t('actions.cancel')} look="bordered" onPress={close} />
      </Dialog>
    ))) ?? false;
}
