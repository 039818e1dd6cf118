import { inject } from '@angular/core';
import { Router, type CanActivateFn, type CanDeactivateFn } from '@angular/router';
import { NEW_CASE } from '../../sim/settings/fields';
import { findScenario } from '../../sim/scenarios/scenarios';
import type { CaseDraft } from '../../storage/saved-case';
import type { UserStore } from '../../storage/user-store';
import { listUrlOf, type SessionSource } from '../paths';
import { Dialogs } from '../services/dialogs';
import { UserData } from '../services/user-data';
import { CurrentSession } from './current-session';
import { Session } from './session';

export function openSession(source: SessionSource): CanActivateFn {
  return async (route) => {
    const [current, dialogs, router] = [inject(CurrentSession), inject(Dialogs), inject(Router)];
    const { store: currentStore } = inject(UserData);
    const store = currentStore();
    if (!store) return false;
    const id = route.paramMap.get('id') ?? '';
    try {
      const draft = await loadDraft(store, source, id);
      if (store !== currentStore()) return false;
      current.session.set(new Session(store, draft, id ? `${source}:${id}` : source));
      return true;
    } catch (error) {
      void dialogs.toastFailure('Not opened.', error);
      return router.parseUrl(listUrlOf(source));
    }
  };
}

export const leaveSession: CanDeactivateFn<unknown> = () => inject(CurrentSession).confirmLeaving();

async function loadDraft(store: UserStore, source: SessionSource, id: string): Promise<CaseDraft> {
  const blank = { id: crypto.randomUUID(), name: '', notes: '', sourceScenarioId: null, settings: NEW_CASE };
  if (source === 'new') return blank;
  if (source === 'scenario') {
    const scenario = findScenario(id);
    if (!scenario) throw new Error('There is no such scenario.');
    return { ...blank, name: scenario.title, sourceScenarioId: id, settings: scenario.settings };
  }
  const saved = await store.getCase(id);
  if (!saved) throw new Error('That case is not among your saved cases.');
  if (!saved.settings) throw new Error('That case is damaged.');
  return saved;
}
