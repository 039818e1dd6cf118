import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { modeLabel } from '../../sim/settings/field-text';
import { SCENARIOS, type Difficulty } from '../../sim/scenarios/scenarios';
import { Navigation } from '../services/navigation';

@Component({
  selector: 'app-scenarios-page',
  imports: [IonContent],
  template: `
    <header class="bar"><h1>Scenarios</h1></header>
    <ion-content>
      <div class="column">
        <p class="note">Each opens on settings for you to judge and improve. Its Patient panel says what to aim for.</p>
        <ul class="rows">
          @for (scenario of scenarios; track scenario.id) {
            <li>
              <button type="button" class="row" (click)="navigation.openSimulator('scenario', scenario.id)">
                <span class="title">{{ scenario.title }}</span>
                <span class="note">{{ scenario.summary }}</span>
                <span class="tags">
                  <span class="tag mode">{{ modeLabel(scenario.settings.mode) }}</span>
                  <span class="tag">{{ difficulties[scenario.difficulty] }}</span>
                </span>
              </button>
            </li>
          }
        </ul>
      </div>
    </ion-content>
  `,
  styles: 'ul { margin-top: 16px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ScenariosPage {
  protected readonly navigation = inject(Navigation);
  protected readonly scenarios = SCENARIOS;
  protected readonly modeLabel = modeLabel;
  protected readonly difficulties: Record<Difficulty, string> = {
    basic: 'Basic',
    intermediate: 'Intermediate',
    advanced: 'Advanced',
  };
}
