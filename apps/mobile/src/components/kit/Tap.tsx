import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESS_SPRING, PRESSED_SCALE } from '../../feedback/animation';
import { type Buzz, buzz } from '../../feedback/buzz';
import { useWallet } from '../../lock/useWallet';

/** While a returned promise is pending, further presses are ignored. */
export type Press = () => unknown;

interface Props extends Readonly<Omit<PressableProps, 'style' | 'onPress' | 'children'>> {
  readonly onPress: Press;
  readonly children?: ReactNode;
  /** Shares a row's width with its siblings. */
  readonly grow?: boolean;
  readonly feel?: Buzz;
}

/** Everything that can be tapped. */
export function Tap({ onPress, grow = false, feel = 'tap', disabled, ...rest }: Props): ReactNode {
  const { autoLock } = useWallet();
  const [busy, setBusy] = useState(false);
  const depth = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * 0.3,
    transform: [{ scale: 1 - depth.get() * (1 - PRESSED_SCALE) }],
  }));

  function press(): void {
    // A screen reader or a keyboard presses without any touch.
    autoLock.touch();
    if (busy) return;
    buzz(feel);
    const outcome = onPress();
    if (outcome instanceof Promise) {
      setBusy(true);
      void outcome.finally(() => setBusy(false));
    }
  }

  return (
    <Animated.View style={[grow && { flex: 1, minWidth: 0 }, motion]}>
      <Pressable
        role="button"
        disabled={disabled}
        style={disabled ? { opacity: 0.4 } : undefined}
        onPressIn={() => depth.set(withSpring(1, PRESS_SPRING))}
        onPressOut={() => depth.set(withSpring(0, PRESS_SPRING))}
        onPress={press}
        {...rest}
      />
    </Animated.View>
  );
}
