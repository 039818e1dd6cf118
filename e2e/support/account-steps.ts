import { expect } from '@playwright/test';
import { MOCK_CODE } from './mock-supabase';
import { sessionKey } from './release';

/** Signing in and out, and deleting the account. */
export class AccountSteps {
  constructor(app) {
    this.app = app;
  }

  async signIn(email, code = MOCK_CODE) {
    await this.app.type('E-mail', email);
    await this.app.type('Code', code);
    await expect(this.app.heading('Scenarios')).toBeVisible();
  }

  async signOut() {
    await this.choose('Sign out', 'Sign out');
    await expect(this.app.field('E-mail')).toBeVisible();
    await expect(this.app.page.locator('ion-alert')).toHaveCount(0);
    await this.app.settled();
  }

  /** Taps a button in Settings, and answers its question. */
  async choose(button, answer) {
    await this.app.tab('Settings');
    await this.app.tap(button);
    await expect(this.dialog()).toContainText(`${button}?`);
    await this.app.settled();
    await this.app.tap(this.dialog().getByRole('button', { name: answer }));
    await expect(this.app.text(`${button}?`)).toHaveCount(0);
  }

  dialog = () => this.app.page.getByRole('alertdialog');

  storedSession = () =>
    this.app.page.evaluate((key) => JSON.parse(localStorage.getItem(key)), sessionKey(this.app.release.mockUrl));

  storedUserId = async () => (await this.storedSession())?.user.id;
}
