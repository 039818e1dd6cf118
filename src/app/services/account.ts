import { Injectable, signal } from '@angular/core';
import { Authenticator, type User } from '../../auth/authenticator';
import { BACKEND } from '../../auth/backend';

@Injectable({ providedIn: 'root' })
export class Account {
  private readonly current = signal<User | null>(null, { equal: (a, b) => a?.id === b?.id });

  readonly user = this.current.asReadonly();
  /** Set when the user deletes the account, for Sign-in to confirm it. */
  readonly wasDeleted = signal(false);
  readonly notice = BACKEND.notice;
  readonly authenticator = new Authenticator(BACKEND, localStorage, () => {
    this.refresh();
  });

  constructor() {
    this.refresh();
    // Another tab can change the account, also while this page sits in the browser's back-forward cache.
    for (const event of ['storage', 'pageshow']) {
      window.addEventListener(event, () => {
        this.refresh();
      });
    }
  }

  private refresh(): void {
    this.current.set(this.authenticator.user);
  }
}
