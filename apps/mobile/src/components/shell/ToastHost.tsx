import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '../kit/Icon';
import { Spoken } from '../kit/Spoken';

/** Clear of the tab bar and of a footer button. */
const LIFT = 92;

/** Taps pass through it, as it may lie over the PIN pad. */
function renderToast({ isVisible, type, text1 = '' }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  return (
    <View
      className="mx-4 flex-row items-center gap-2 rounded-row bg-ink px-4 py-3"
      style={{ pointerEvents: 'none' }}>
      <Icon name={type === 'error' ? 'warning' : 'check'} size={18} tone="paper" />
      <Spoken tone="paper" className="shrink">
        {text1}
      </Spoken>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Toast
        config={{ success: renderToast, error: renderToast }}
        position="bottom"
        bottomOffset={bottom + LIFT}
      />
    </View>
  );
}
