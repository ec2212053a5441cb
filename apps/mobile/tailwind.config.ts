import type { Config } from 'tailwindcss';

import { FONTS, PALETTES, RADII } from './src/theme/tokens';

const mapValues = <From, To>(
  record: Record<string, From>,
  change: (value: From, name: string) => To,
): Record<string, To> =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value, name)]));

export default {
  // Absolute, as the dev entry uses this file from its own folder.
  content: [`${__dirname}/src/**/*.tsx`],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset') as Config],
  // The theme comes from variables, but with any other setting nativewind throws in a browser.
  darkMode: 'class',
  theme: {
    colors: mapValues(PALETTES.light, (_, name) => `var(--${name})`),
    // On phones the preset extends `mono` with a system font, which only another extension outranks.
    extend: { fontFamily: mapValues(FONTS, (family) => [family, 'sans-serif']) },
    // Each weight is a family of its own.
    fontWeight: {},
    borderRadius: mapValues(RADII, (radius) => `${radius}px`),
  },
} satisfies Config;
