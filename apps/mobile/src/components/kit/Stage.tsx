import type { Size } from '@tuckbox/core/ports';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

export const NO_SIZE: Size = { width: 0, height: 0 };

interface Props {
  readonly className: string;
  /** Called before the first paint, and on every change. */
  readonly onSize: (size: Size) => void;
  readonly children: ReactNode;
}

/** A box whose content is made to fit it, and so has no say in its size. */
export function Stage({ className, onSize, children }: Props): ReactNode {
  const box = useRef<View>(null);
  useLayoutEffect(() => {
    const { width, height } = box.current?.getBoundingClientRect() ?? NO_SIZE;
    onSize({ width, height });
  }, [onSize]);
  return (
    <View
      ref={box}
      className={`overflow-hidden ${className}`}
      onLayout={({ nativeEvent }) => onSize(nativeEvent.layout)}>
      <View className="absolute inset-0">{children}</View>
    </View>
  );
}
