import type { Route, Routes } from '@angular/router';
import { CasesPage } from './cases/cases-page';
import { HomePage } from './home/home-page';
import { SEGMENTS, simulatorPath, summaryPath, type SessionSource } from './paths';
import { ScenariosPage } from './scenarios/scenarios-page';
import { leaveSession, openSession, resumeDraft } from './session/session-guards';
import { SettingsPage } from './settings/settings-page';
import { closeDialogFirst } from './services/dialogs';
import { SimulatorPage } from './simulator/simulator-page';
import { SummaryPage } from './summary/summary-page';

/** A session spans the Simulator and its summary, so its guards stand on their parent and stay quiet between them. */
function sessionRoute(source: SessionSource, id?: string): Route {
  return {
    path: simulatorPath(source, id),
    canActivate: [openSession(source)],
    canDeactivate: [leaveSession],
    children: [
      { path: '', component: SimulatorPage, canDeactivate: [closeDialogFirst] },
      { path: summaryPath(':logId'), component: SummaryPage, canDeactivate: [closeDialogFirst] },
    ],
  };
}

const SCREENS: Routes = [
  {
    path: SEGMENTS.home,
    component: HomePage,
    children: [
      { path: SEGMENTS.scenarios, component: ScenariosPage },
      { path: SEGMENTS.cases, component: CasesPage, canDeactivate: [closeDialogFirst] },
      { path: SEGMENTS.settings, component: SettingsPage, canDeactivate: [closeDialogFirst] },
      { path: '', pathMatch: 'full', redirectTo: SEGMENTS.scenarios },
    ],
  },
  sessionRoute('scenario', ':id'),
  sessionRoute('case', ':id'),
  sessionRoute('new'),
  { path: '**', redirectTo: SEGMENTS.home },
];

/** Their parent is entered once, at the start or on signing in, which is when a draft is looked for. */
export const SIGNED_IN_ROUTES: Routes = [{ path: '', canActivate: [resumeDraft], children: SCREENS }];
