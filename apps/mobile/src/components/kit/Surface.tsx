import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Surface({ className, ...rest }: Readonly<ViewProps>): ReactNode {
  return (
    <View className={`rounded-surface border border-rule bg-sheet ${className ?? ''}`} {...rest} />
  );
}
