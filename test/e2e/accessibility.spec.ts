import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './support/app';
import { settled, TOURS } from './support/tour';

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, deviceScaleFactor: 1 });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`axe finds nothing serious in: ${name}`, async ({ app, page }) => {
        await tour(app, async (screen) => {
          await settled(app);
          const axe = new AxeBuilder({ page }).include('main').setLegacyMode();
          // Only the colours differ in the dark.
          if (colorScheme === 'dark') axe.withRules('color-contrast');
          const serious = (await axe.analyze()).violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html}`);
          expect.soft(serious).toEqual([]);
        });
      });
    }
  });
}
