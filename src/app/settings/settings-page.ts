import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { IonContent } from '@ionic/angular/ion-content';
import { HEIGHT, idealBodyWeightKg, type Sex } from '../../sim/settings/body-weight';
import type { VolumeUnit } from '../../sim/settings/field-text';
import type { Choice } from '../../sim/settings/fields';
import { SWEEPS_S, type Preferences } from '../../storage/records';
import { ChoiceGroup } from '../widgets/choice-group';
import { Dialogs } from '../services/dialogs';
import { NumberControl } from '../widgets/number-control';
import { UserData } from '../services/user-data';
import { AccountSection } from './account-section';

@Component({
  selector: 'app-settings-page',
  imports: [AccountSection, ChoiceGroup, IonContent, NumberControl],
  templateUrl: './settings-page.html',
  styleUrl: './settings-page.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SettingsPage {
  private readonly data = inject(UserData);
  private readonly dialogs = inject(Dialogs);

  protected readonly preferences = this.data.preferences;
  protected readonly height = HEIGHT;
  protected readonly heightError = signal<string | null>(null);
  protected readonly sweeps = SWEEPS_S.map((value) => ({ value, label: `${value} s` }));
  protected readonly volumeUnits: Choice<VolumeUnit>[] = [
    { value: 'mL', label: 'mL' },
    { value: 'L', label: 'L' },
  ];
  protected readonly sexes: Choice<Sex>[] = [
    { value: 'male', label: 'Male' },
    { value: 'female', label: 'Female' },
  ];
  protected readonly ibwKg = computed(() => {
    const { heightCm, sex } = this.preferences();
    return idealBodyWeightKg(heightCm, sex).toFixed(1);
  });

  protected async update(change: Partial<Preferences>): Promise<void> {
    this.heightError.set(null);
    await this.data
      .store()
      ?.updatePreferences(change)
      .catch((error: unknown) => this.dialogs.toastFailure('Not changed.', error));
  }
}
