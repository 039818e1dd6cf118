import { ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import { FIELD_KEYS, FIELDS, isChoiceKey, type Choice } from '../../sim/settings/fields';
import { mandatoryInspTimeS, MODES } from '../../sim/settings/modes';
import type { ChoiceKey, FieldKey, GroupedSettings, NumberKey } from '../../sim/settings/settings';
import type { Session } from '../session/session';
import { ChoiceGroup } from '../widgets/choice-group';
import { InlineError } from '../widgets/inline-error';
import { NumberControl } from '../widgets/number-control';

/** The controls of some groups of fields, as far as the present mode uses them. */
@Component({
  selector: 'app-field-list',
  imports: [ChoiceGroup, InlineError, NumberControl],
  template: `
    @let settings = session().live.settings();
    @for (key of keys(); track key) {
      @let error = refusal()?.key === key ? refusal()!.message : null;
      @if (isChoiceKey(key)) {
        <div>
          @if (key !== 'mode') {
            <p class="label">{{ fields[key].label }}</p>
          }
          <app-choice-group
            [label]="fields[key].label"
            [choices]="choicesOf(key)"
            [value]="settings[key]"
            (chosen)="change(key, $event)"
          />
          @if (error) {
            <app-inline-error [message]="error" />
          }
        </div>
      } @else {
        <app-number-control
          [quantity]="fields[key]"
          [value]="settings[key]"
          [hint]="hints[key]"
          [error]="error"
          (proposed)="change(key, $event)"
          (mistyped)="refusal.set({ key, message: $event })"
        />
      }
      @if (key === 'fio2') {
        <p class="note">No gas exchange is modelled: FiO₂ changes nothing and PEEP only shifts the pressures.</p>
      }
    }
  `,
  styles: `
    :host {
      display: grid;
      gap: 8px;
      grid-template-columns: minmax(0, 1fr);
    }
    .label {
      margin-bottom: 2px;
      font-size: 0.875rem;
      font-weight: 650;
    }
    .note {
      font-size: 0.8125rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FieldList {
  readonly session = input.required<Session>();
  readonly groups = input.required<readonly (keyof GroupedSettings)[]>();

  protected readonly fields = FIELDS;
  protected readonly isChoiceKey = isChoiceKey;
  protected readonly keys = computed(() => {
    const { mode } = this.session().live.settings();
    return FIELD_KEYS.filter(
      (key) =>
        this.groups().includes(FIELDS[key].group) &&
        (FIELDS[key].group !== 'vent' || key === 'mode' || MODES[mode].controls.includes(key)),
    );
  });

  /** Any change that goes through makes the last refusal out of date. */
  protected readonly refusal = linkedSignal<unknown, { key: FieldKey; message: string } | null>({
    source: () => this.session().live.settings(),
    computation: () => null,
  });

  protected readonly hints: Partial<Record<NumberKey, (value: number) => string>> = {
    tidalVolumeMl: (volumeMl) => `${(volumeMl / this.session().live.settings().ibwKg).toFixed(1)} mL/kg IBW`,
    peakFlowLpm: (peakFlowLpm) =>
      `Ti ${mandatoryInspTimeS({ ...this.session().live.settings(), peakFlowLpm }).toFixed(2)} s`,
    cycleOffPercent: () => 'of peak flow',
    muscleAmplitudeCmH2O: () => '0 is a passive patient',
    inspTimeFraction: () => "of the patient's cycle",
  };

  protected choicesOf(key: ChoiceKey): readonly Choice[] {
    return FIELDS[key].choices;
  }

  protected change(key: FieldKey, value: number | string): void {
    const message = this.session().live.change({ [key]: value });
    this.refusal.set(message === null ? null : { key, message });
  }
}
