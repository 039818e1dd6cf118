import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { modeLabel } from '../../sim/settings/field-text';
import { SCENARIOS, type Difficulty } from '../../sim/scenarios/scenarios';
import { Navigation } from '../services/navigation';

const DIFFICULTIES: Readonly<Record<Difficulty, string>> = {
  basic: 'Basic',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

@Component({
  selector: 'app-scenarios-page',
  imports: [IonContent],
  template: `
    <header class="bar"><h1>Scenarios</h1></header>
    <ion-content>
      <div class="column">
        <p class="note">
          Each opens on settings for you to judge and improve, and ticks off its aims as you meet them.
        </p>
        @for (group of groups; track group.label) {
          <h2 class="section-title">{{ group.label }}</h2>
          <ul class="rows">
            @for (scenario of group.scenarios; track scenario.id) {
              <li>
                <button type="button" class="row" (click)="navigation.openSimulator('scenario', scenario.id)">
                  <span class="title">{{ scenario.title }}</span>
                  <span class="note">{{ scenario.summary }}</span>
                  <span class="tags">
                    <span class="tag mode">{{ modeLabel(scenario.settings.mode) }}</span>
                    <span class="tag">{{ group.label }}</span>
                  </span>
                </button>
              </li>
            }
          </ul>
        }
      </div>
    </ion-content>
  `,
  styles: 'h2 { color: var(--accent); font-size: 0.875rem; letter-spacing: 0.06em; text-transform: uppercase; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ScenariosPage {
  protected readonly navigation = inject(Navigation);
  protected readonly modeLabel = modeLabel;
  protected readonly groups = Object.entries(DIFFICULTIES).map(([difficulty, label]) => ({
    label,
    scenarios: SCENARIOS.filter((scenario) => scenario.difficulty === difficulty),
  }));
}
