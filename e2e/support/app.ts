import { expect } from '@playwright/test';
import { MOCK_CODE } from './mock-supabase';
import { storeSession } from './release';

/** The app as a user drives it. */
export class App {
  constructor(page, release) {
    this.page = page;
    this.release = release;
  }

  button = (name) => this.page.getByRole('button', { name, exact: typeof name === 'string' });
  field = (name) => this.page.getByRole('textbox', { name, exact: true });
  heading = (name) => this.page.getByRole('heading', { name, exact: true });
  text = (text) => this.page.getByText(text).filter({ visible: true });
  banner = () => this.page.locator('app-alarm-banner').getByRole('alert');
  caseNames = () => this.page.locator('app-cases-page .title');
  summaryRows = () => this.page.locator('app-summary-page li');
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

  async signIn(email, code = MOCK_CODE) {
    await this.type('E-mail', email);
    await this.type('Code', code);
    await expect(this.heading('Scenarios')).toBeVisible();
  }

  async signOut() {
    await this.tab('Settings');
    await this.button('Sign out').click();
    await expect(this.field('E-mail')).toBeVisible();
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

  dialog = () => this.page.locator('app-save-dialog');
  dialogButton = (name) => this.dialog().getByRole('button', { name });

  async answer(name) {
    const alert = this.page.getByRole('alertdialog');
    await alert.getByRole('button', { name }).click();
    await expect(this.page.locator('ion-alert')).toHaveCount(0);
  }

  async submitDialog(name, notes) {
    await this.field('Name').fill(name);
    if (notes !== undefined) await this.field('Notes').fill(notes);
    await this.dialogButton('Save').click();
    await expect(this.dialog()).toHaveCount(0);
  }

  async saveAs(name, notes) {
    await this.button('Save').click();
    await this.submitDialog(name, notes);
  }

  async saveNewCase(name, notes) {
    await this.openNewCase();
    await this.saveAs(name, notes);
    await this.back();
    await expect(this.button('Menu')).toHaveCount(0);
    await expect(this.caseNames().first()).toHaveText(name);
  }

  async caseAction(name, action) {
    await this.button(`Actions for ${name}`).click();
    await this.button(action).click();
    await expect(this.page.locator('ion-action-sheet')).toHaveCount(0);
  }

  /** Stores rows in a table behind the app's back, and returns all that it then holds. */
  table(name, rows = []) {
    return this.page.evaluate(
      async ([name, rows]) => {
        const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const db = await result(indexedDB.open('ventilator-simulation'));
        const store = db.transaction(name, 'readwrite').objectStore(name);
        rows.forEach((row) => store.put(row));
        const all = await result(store.getAll());
        await new Promise((resolve) => (store.transaction.oncomplete = resolve));
        db.close();
        return all;
      },
      [name, rows],
    );
  }
}
