import { inject, Injectable, linkedSignal } from '@angular/core';
import { SaveDialogOpener } from '../cases/save-dialog';
import { Dialogs } from '../services/dialogs';
import { UserData } from '../services/user-data';
import type { Session } from './session';

/** The session that the Simulator and the summary show, and the questions asked about it. */
@Injectable({ providedIn: 'root' })
export class CurrentSession {
  private readonly dialogs = inject(Dialogs);
  private readonly saveDialog = inject(SaveDialogOpener);

  /** It ends with its account. */
  readonly session = linkedSignal<unknown, Session | null>({ source: inject(UserData).store, computation: () => null });

  /** Resolves to whether it was saved. */
  async save(session: Session): Promise<boolean> {
    const isSaved = await this.saveDialog.open({
      title: 'Save case',
      text: session.text(),
      save: (text) => session.save(text),
    });
    if (isSaved) void this.dialogs.toast('Saved to My cases.');
    return isSaved;
  }

  /** Resolves to whether the user may leave. */
  async confirmLeaving(): Promise<boolean> {
    // A number that is still being typed counts as a change.
    (document.activeElement as HTMLElement | null)?.blur();
    const session = this.session();
    if (!session?.hasUnsavedChanges()) return true;

    const answer = await this.dialogs.ask('Save your changes?', 'This case has unsaved changes.', [
      { answer: 'save', text: 'Save' },
      { answer: 'discard', text: 'Discard', isDestructive: true },
    ]);
    return answer === 'discard' || (answer === 'save' && (await this.save(session)));
  }
}
