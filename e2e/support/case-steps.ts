import { expect } from '@playwright/test';

/** Saving, My cases, the summary and the database behind them. */
export class CaseSteps {
  constructor(app) {
    this.app = app;
  }

  caseNames = () => this.app.page.locator('app-cases-page .title');
  summaryRows = () => this.app.page.locator('app-summary-page li');

  dialog = () => this.app.page.locator('app-save-dialog');
  dialogButton = (name) => this.dialog().getByRole('button', { name });

  async submitDialog(name, notes) {
    await this.app.field('Name').fill(name);
    if (notes !== undefined) await this.app.field('Notes').fill(notes);
    await this.dialogButton('Save').click();
    await expect(this.dialog()).toHaveCount(0);
  }

  async saveAs(name, notes) {
    await this.app.button('Save').click();
    await this.submitDialog(name, notes);
  }

  async saveNewCase(name, notes) {
    await this.app.openNewCase();
    await this.saveAs(name, notes);
    await this.app.back();
    await expect(this.app.button('Menu')).toHaveCount(0);
    await expect(this.caseNames().first()).toHaveText(name);
  }

  async caseAction(name, action) {
    await this.app.button(`Actions for ${name}`).click();
    await this.app.button(action).click();
    await expect(this.app.page.locator('ion-action-sheet')).toHaveCount(0);
  }

  /** Stores rows in a table behind the app's back, and returns all that it then holds. */
  table(name, rows = []) {
    return this.app.page.evaluate(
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
