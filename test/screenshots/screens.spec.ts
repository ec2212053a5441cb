import { expect } from '@playwright/test';

import { test } from '../e2e/support/app';
import { settled, TOURS } from '../e2e/support/tour';

for (const [name, tour] of Object.entries(TOURS)) {
  test(name, async ({ app }, { project }) => {
    await tour(app, async (screen) => {
      await settled(app);
      await app.view.screenshot({ path: `screenshots/${project.name}/${screen}.png` });
      expect(await app.view.evaluate((view) => view.scrollWidth - view.clientWidth)).toBe(0);
    });
  });
}
