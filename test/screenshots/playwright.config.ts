import { defineConfig } from '@playwright/test';

import base from '../../playwright.config';

/** The folded control panel takes this much of the window. */
const HANDLE = 24;
const PHONES = [
  { width: 320, height: 548 + HANDLE },
  { width: 430, height: 860 + HANDLE },
];

const looks = ['light', 'dark'].flatMap((colorScheme) =>
  PHONES.map((viewport) => ({
    name: `${colorScheme}-${viewport.width}`,
    use: { colorScheme, viewport },
  })),
);

export default defineConfig({
  ...base,
  testDir: '.',
  projects: [...looks, { name: 'large-text', metadata: { textScale: 1.6 } }],
});
