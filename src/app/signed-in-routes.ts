import type { Route, Routes } from '@angular/router';
import { CasesPage } from './cases/cases-page';
import { HomePage } from './home/home-page';
import { ScenariosPage } from './scenarios/scenarios-page';
import { leaveSession, openSession, type SessionSource } from './session/session-guards';
import { SettingsPage } from './settings/settings-page';
import { closeDialogFirst } from './services/dialogs';
import { SimulatorPage } from './simulator/simulator-page';
import { SummaryPage } from './summary/summary-page';

/** A session spans the Simulator and its summary, so its guards stand on their parent and stay quiet between them. */
function sessionRoute(path: string, source: SessionSource): Route {
  return {
    path,
    canActivate: [openSession(source)],
    canDeactivate: [leaveSession],
    children: [
      { path: '', component: SimulatorPage, canDeactivate: [closeDialogFirst] },
      { path: 'summary/:logId', component: SummaryPage, canDeactivate: [closeDialogFirst] },
    ],
  };
}

export const SIGNED_IN_ROUTES: Routes = [
  {
    path: 'home',
    component: HomePage,
    children: [
      { path: 'scenarios', component: ScenariosPage },
      { path: 'cases', component: CasesPage, canDeactivate: [closeDialogFirst] },
      { path: 'settings', component: SettingsPage },
      { path: '', pathMatch: 'full', redirectTo: 'scenarios' },
    ],
  },
  sessionRoute('simulator/scenario/:id', 'scenario'),
  sessionRoute('simulator/case/:id', 'case'),
  sessionRoute('simulator/new', 'new'),
  { path: '**', redirectTo: 'home' },
];
