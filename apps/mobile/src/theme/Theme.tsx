import { vars } from 'nativewind';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { type Palette, PALETTES, type Scheme } from './tokens';

const PaletteContext = createContext<Palette>(PALETTES.light);

/** For what class names cannot colour, such as icons and drawings. */
export function usePalette(): Palette {
  return use(PaletteContext);
}

interface Props {
  readonly scheme: Scheme;
  readonly children: ReactNode;
}

export function Theme({ scheme, children }: Props): ReactNode {
  const palette = PALETTES[scheme];
  return (
    <PaletteContext value={palette}>
      <View className="flex-1" style={vars(palette)}>
        {children}
      </View>
    </PaletteContext>
  );
}
