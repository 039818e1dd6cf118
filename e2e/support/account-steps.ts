import { expect } from '@playwright/test';
import { MOCK_CODE } from './mock-supabase';

/** Signing in and out. */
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
    await this.app.tab('Settings');
    await this.app.button('Sign out').click();
    await expect(this.app.field('E-mail')).toBeVisible();
  }
}
