import { effect, inject, Injectable, linkedSignal } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import type { Draft } from '../../storage/draft';
import { SaveDialogOpener } from '../cases/save-dialog';
import { isInSimulator } from '../paths';
import { Dialogs } from '../services/dialogs';
import { UserData } from '../services/user-data';
import type { Session } from './session';

/** The session that the Simulator and the summary show, its stored draft, and the questions asked about it. */
@Injectable({ providedIn: 'root' })
export class CurrentSession {
  private readonly dialogs = inject(Dialogs);
  private readonly saveDialog = inject(SaveDialogOpener);
  /** The log id of the session that stored a draft. Any other would end a draft that belongs to another tab. */
  private draftOwner: string | null = null;

  /** It ends with its account, which leaves its draft for the next sign-in. */
  readonly session = linkedSignal<unknown, Session | null>({ source: inject(UserData).store, computation: () => null });

  constructor() {
    // The system closes an app without warning, so each change is stored as it is made.
    effect(() => {
      const session = this.session();
      if (session) void this.storeDraft(session, session.draft());
    });
    inject(Router).events.subscribe((event) => {
      if (event instanceof NavigationEnd && !isInSimulator(event.urlAfterRedirects)) this.session.set(null);
    });
  }

  /** Resolves to whether it was saved. */
  async save(session: Session): Promise<boolean> {
    const isSaved = await this.saveDialog.open({
      title: 'Save case',
      text: session.text(),
      save: (text) => session.save(text),
      saveAsNew: session.hasCase() ? (text): Promise<void> => session.saveAsNew(text) : undefined,
    });
    if (isSaved) void this.dialogs.toast('Saved to My cases.');
    return isSaved;
  }

  /** Resolves to whether the user may leave, and if so ends the draft. */
  async confirmLeaving(): Promise<boolean> {
    const session = this.session();
    if (!session) return true;
    if (session.hasUnsavedChanges() && !(await this.saveOrDiscard(session))) return false;
    await this.storeDraft(session, null);
    return true;
  }

  private async saveOrDiscard(session: Session): Promise<boolean> {
    const answer = await this.dialogs.ask('Save your changes?', 'This case has unsaved changes.', [
      { answer: 'save', text: 'Save' },
      { answer: 'discard', text: 'Discard', isDestructive: true },
    ]);
    return answer === 'discard' || (answer === 'save' && (await this.save(session)));
  }

  private async storeDraft(session: Session, draft: Draft | null): Promise<void> {
    if (draft) this.draftOwner = session.logId;
    // A failure is not shown: the changes are still on screen and marked as unsaved, and the next one tries again.
    if (this.draftOwner === session.logId) await session.store.setDraft(draft).catch(console.warn);
  }
}
