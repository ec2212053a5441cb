import { test as base, expect } from '@playwright/test';

import { MAIN_PIN, WRONG_PIN } from '../../../dev/secrets';

/** The app as its owner uses it: by role and name. */
export class App {
  constructor(page) {
    this.page = page;
    this.view = page.getByRole('main');
    this.panel = page.getByLabel('Control panel');
  }

  role(role, name) {
    return this.view.getByRole(role, { name, exact: typeof name === 'string' });
  }

  button(name) {
    return this.role('button', name);
  }

  field(name) {
    return this.role('textbox', name);
  }

  text(text) {
    return this.view.getByText(text).filter({ visible: true });
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).last()).toBeVisible();
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  async tab(name) {
    await this.role('tab', name).click();
  }

  async fill(fields) {
    for (const [name, value] of Object.entries(fields)) await this.field(name).fill(value);
  }

  async choose(field, option) {
    await this.tap(new RegExp(`^${field}`));
    await this.role('radio', option).click();
  }

  async setDate(label, day) {
    await this.tap(new RegExp(`^${label}:`));
    await this.field(label).fill(day);
    await this.tap('Done');
  }

  async enterPin(pin) {
    const [first, ...rest] = pin;
    await this.tap(first);
    // The pad is known to be still and enabled by now.
    for (const digit of rest) await this.button(digit).click({ force: true });
  }

  async failPin(times) {
    for (let attempt = 0; attempt < times; attempt += 1) await this.enterPin(WRONG_PIN);
  }

  async choosePin(pin) {
    await expect(this.role('heading', /^Choose a/)).toBeVisible();
    await this.enterPin(pin);
    await this.enterPin(pin);
  }

  async confirmPin(pin = MAIN_PIN) {
    await this.sees('Confirm it’s you');
    await this.enterPin(pin);
    await expect(this.text('Confirm it’s you')).toBeHidden();
  }

  async unlock(pin = MAIN_PIN) {
    await this.isLocked();
    await this.enterPin(pin);
    await expect(this.button('Forgot PIN?')).toBeHidden();
  }

  async isLocked() {
    await expect(this.button('Forgot PIN?')).toBeVisible();
  }

  async firstRun() {
    await this.tap('Get started');
    await this.choosePin(MAIN_PIN);
    await this.tap('Open my vault');
    await this.sees('No cards yet');
  }

  async newItem(category = null) {
    await this.tap('Add', 'Enter manually');
    if (category) await this.choose('Category', category);
  }

  async openItem(name) {
    await this.tap(new RegExp(`^${name}`));
    await expect(this.button('Edit')).toBeVisible();
  }

  async pickFile(button, file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(file);
  }

  /** Presses a control of the folded panel. */
  async control(label) {
    await this.panel.getByText(label, { exact: true }).first().dispatchEvent('click');
  }

  async setPhone(label, option) {
    await this.panel.getByLabel(label).selectOption(option, { force: true });
  }

  async supplyScan(format, value) {
    const handle = this.page.getByRole('button', { name: 'Control panel' });
    await handle.click();
    await this.setPhone('Scan format', format);
    await this.panel.getByLabel('Scan value').fill(value);
    await this.control('Supply scan');
    await handle.click();
  }

  async switchAway() {
    await this.control('Open app switcher');
    await this.control('Return to app');
  }

  /** Presses a panel control that launches the app again. */
  async relaunchBy(label) {
    await Promise.all([this.page.waitForEvent('load'), this.control(label)]);
  }

  /** Installs a vault of these cards, given as Editor fields, with a decoy. */
  async install(cards) {
    const file = {
      name: 'cards.json',
      mimeType: 'application/json',
      buffer: Buffer.from(JSON.stringify(cards)),
    };
    await Promise.all([
      this.page.waitForEvent('load'),
      this.panel.getByLabel('Load cards from JSON').setInputFiles(file),
    ]);
  }

  async openWith(cards) {
    await this.install(cards);
    await this.unlock();
  }

  async openSample() {
    await this.setPhone('Permission', 'granted');
    await this.relaunchBy('Load sample vault');
    await this.unlock();
  }

  pending() {
    return this.panel.getByTestId('pending');
  }

  /** All of the app's markup, hidden screens and typed values included, and its address. */
  async everything() {
    const values = await this.view
      .locator('input, textarea')
      .evaluateAll((all) => all.map(({ value }) => value));
    return [await this.view.innerHTML(), ...values, this.page.url()].join('\n');
  }
}

/** Opens a fresh install. `problems` collects uncaught errors and requests to any other host. */
export async function launch(page, baseURL, problems) {
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  await page.context().route(
    (url) => url.origin !== baseURL,
    (route) => {
      problems.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );
  await page.goto(baseURL);
  const app = new App(page);
  await app.sees('Get started');
  return app;
}

export const test = base.extend({
  /** With a time, the test controls the clock, which starts there. */
  now: [null, { option: true }],
  app: async ({ page, baseURL, now }, use) => {
    const problems = [];
    if (now) await page.clock.install({ time: now });
    await use(await launch(page, baseURL, problems));
    expect(problems).toEqual([]);
  },
  /** A second phone. */
  other: async ({ browser, baseURL }, use) => {
    const problems = [];
    const context = await browser.newContext();
    await use(await launch(await context.newPage(), baseURL, problems));
    await context.close();
    expect(problems).toEqual([]);
  },
});
