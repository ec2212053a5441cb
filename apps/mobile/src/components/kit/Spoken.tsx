import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Txt, type TxtProps } from './Txt';

/** Text that a screen reader says when it appears or changes. */
export function Spoken(props: TxtProps & { readonly children: string }): ReactNode {
  const text = props.children;
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
  return <Txt role="alert" aria-live="polite" accessibilityLiveRegion="polite" {...props} />;
}
