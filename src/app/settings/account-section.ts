import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Account } from '../services/account';

@Component({
  selector: 'app-account-section',
  template: `
    <h2 class="section-title">Account</h2>
    <p class="note">Signed in as {{ account.user()?.email }}. Your cases stay on this device when you sign out.</p>
    <button type="button" class="pill outlined" (click)="account.authenticator.signOut()">Sign out</button>
  `,
  styles: `
    :host {
      display: grid;
      gap: 10px;
      overflow-wrap: anywhere;
    }
    .section-title {
      margin: 0;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AccountSection {
  protected readonly account = inject(Account);
}
