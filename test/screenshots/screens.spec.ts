import { expect } from '@playwright/test';

import { test } from '../e2e/support/app';
import { settled, TOURS } from '../e2e/support/tour';

/** Enlarges every size of the type scale, as a phone's text setting would. */
function scaledText(scale: number): string {
  return Array.from(
    { length: 41 },
    (_, px) =>
      `[class*="text-[${px}px]"] { font-size: ${px * scale}px !important }
     [class*="leading-[${px}px]"] { line-height: ${px * scale}px !important }`,
  ).join('');
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(name, async ({ app }, { project }) => {
    await tour(app, async (screen) => {
      const { textScale } = project.metadata;
      if (textScale) await app.page.addStyleTag({ content: scaledText(textScale) });
      await settled(app);
      await app.view.screenshot({ path: `screenshots/${project.name}/${screen}.png` });
      expect(await app.view.evaluate((view) => view.scrollWidth - view.clientWidth)).toBe(0);
    });
  });
}
