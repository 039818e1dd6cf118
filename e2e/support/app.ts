import { expect } from '@playwright/test';
import { AccountSteps } from './account-steps';
import { CaseSteps } from './case-steps';
import { storeSession } from './release';

/** The app as a user drives it. */
export class App {
  constructor(page, release) {
    this.page = page;
    this.release = release;
  }

  account = new AccountSteps(this);
  cases = new CaseSteps(this);

  button = (name) => this.page.getByRole('button', { name, exact: typeof name === 'string' });
  field = (name) => this.page.getByRole('textbox', { name, exact: true });
  heading = (name) => this.page.getByRole('heading', { name, exact: true });
  text = (text) => this.page.getByText(text).filter({ visible: true });
  banner = () => this.page.locator('app-alarm-banner').getByRole('alert');
  goto = (route = '') => this.page.goto(`${this.release.appUrl}#/${route}`);
  tab = (name) => this.page.getByRole('tab', { name }).click();
  /** Needs `page.clock.install()` first. */
  run = (seconds) => this.page.clock.runFor(seconds * 1000);
  androidBack = () => this.page.evaluate(() => document.dispatchEvent(new Event('backbutton')));

  async startSignedIn(email = 'a@example.com', expiresInS = 3600) {
    await storeSession(this.page, this.release, email, expiresInS);
    await this.goto();
    await expect(this.heading('Scenarios')).toBeVisible();
  }

  async type(name, value) {
    await this.field(name).fill(String(value));
    await this.field(name).press('Enter');
  }

  /** Opens a panel of the Simulator, and taps or types each value in turn. */
  async set(panel, values) {
    await this.tab(panel);
    for (const [name, value] of Object.entries(values)) {
      if (name === 'Mode' || name === 'Flow pattern') await this.button(value).click();
      else await this.type(name, value);
    }
  }

  async expectSet(name, text) {
    await expect(this.field(name)).toHaveValue(text);
  }

  /** Every control of both panels, by name. */
  async settings() {
    const values = {};
    for (const panel of ['Patient', 'Ventilator']) {
      await this.tab(panel);
      const scope = this.page.getByRole('tabpanel', { name: panel });
      await expect(scope.getByRole('textbox').first()).toBeVisible();
      for (const box of await scope.getByRole('textbox').all()) {
        values[await box.evaluate((input) => input.labels[0].textContent)] = await box.inputValue();
      }
      values[panel] = await scope.getByRole('button', { pressed: true }).allInnerTexts();
    }
    return values;
  }

  readingCell = (label) =>
    this.page.locator('app-monitor-strip dl > div', { has: this.page.getByText(label, { exact: true }) }).locator('b');

  reading = async (label) => Number(await this.readingCell(label).innerText());

  async expectReading(label, value, tolerance) {
    await expect.poll(async () => Math.abs((await this.reading(label)) - value), label).toBeLessThanOrEqual(tolerance);
  }

  /** Waits out page transitions and sliding dialogs. */
  async settled() {
    await expect(this.page.locator('.ion-page-invisible')).toHaveCount(0);
    const isMoving = () => {
      const roots = [
        document,
        ...[...document.querySelectorAll('ion-modal, ion-toast')].map((host) => host.shadowRoot),
      ];
      return roots
        .flatMap((root) => root.getAnimations())
        .some(({ playState, effect }) => playState === 'running' && !effect.target.closest('app-plot-view'));
    };
    await expect.poll(() => this.page.evaluate(isMoving)).toBe(false);
  }

  async openRow(name) {
    await this.page.locator('button.row', { hasText: name }).filter({ visible: true }).first().click();
    await this.expectSimulator();
  }

  async openNewCase() {
    await this.tab('My cases');
    await this.button('New case').click();
    await this.expectSimulator();
  }

  async expectSimulator() {
    await expect(this.page.getByRole('tab', { name: 'Ventilator' })).toBeVisible();
    await this.settled();
  }

  async openSummary() {
    await this.button('Menu').click();
    await this.button('Session summary').click();
    await expect(this.text('Time run')).toBeVisible();
    await expect(this.button('Menu')).toBeHidden();
  }

  async back() {
    await expect(this.button('Back')).toHaveCount(1);
    await this.button('Back').click();
  }

  async answer(name) {
    const alert = this.page.getByRole('alertdialog');
    await alert.getByRole('button', { name }).click();
    await expect(this.page.locator('ion-alert')).toHaveCount(0);
  }
}
