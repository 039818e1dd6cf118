import { inject, Injectable } from '@angular/core';
import { AlertController } from '@ionic/angular/alert-controller';
import type { UserStore } from '../../storage/user-store';
import { Account } from '../services/account';
import { Dialogs } from '../services/dialogs';
import { UserData } from '../services/user-data';

interface Problem {
  readonly header: string;
  readonly message: string;
}

@Injectable({ providedIn: 'root' })
export class AccountDeletion {
  private readonly account = inject(Account);
  private readonly alerts = inject(AlertController);
  private readonly data = inject(UserData);
  private readonly dialogs = inject(Dialogs);

  async offer(): Promise<void> {
    const user = this.account.user();
    const store = this.data.store();
    if (!user || !store) return;
    const answer = await this.dialogs.ask(
      'Delete account?',
      `This deletes the account ${user.email}, and its cases, logs and settings on this device. It cannot be undone.`,
      [{ answer: 'delete', text: 'Delete', isDestructive: true }],
    );
    if (!answer) return;

    // Covers the app, so that no new work is begun that would outlive the account.
    const cover = await this.alerts.create({ header: 'Deleting account…', backdropDismiss: false });
    await cover.present();
    const problem = await this.deleteEverywhere(store);
    await cover.dismiss();
    if (problem) await this.dialogs.tell(problem.header, problem.message);
  }

  /** Signs out last, so that whichever step fails can be tried again. */
  private async deleteEverywhere(store: UserStore): Promise<Problem | null> {
    const failure = await this.account.authenticator.deleteUser(store.userId);
    if (failure) return { header: 'Deletion failed', message: `${failure}\n\nNothing on this device was deleted.` };
    try {
      await store.eraseAll();
    } catch (error) {
      return {
        header: 'Data still on this device',
        message: `The account is deleted, but its data here is not. ${(error as Error).message}\n\nChoose Delete account again to finish.`,
      };
    }
    this.account.wasDeleted.set(true);
    this.account.authenticator.signOut();
    return null;
  }
}
