import { ChangeDetectionStrategy, Component, computed, input, model, output } from '@angular/core';
import { inverseRatio } from '../../sim/settings/conflicts';
import { formatReading } from '../../sim/monitor/readings';
import type { Session } from '../session/session';
import { FieldList } from './field-list';

export type Panel = 'ventilator' | 'patient';

@Component({
  selector: 'app-control-panels',
  imports: [FieldList],
  templateUrl: './control-panels.html',
  styleUrl: './control-panels.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ControlPanels {
  readonly session = input.required<Session>();
  readonly panel = model.required<Panel>();
  readonly tabTapped = output();

  protected readonly tabs = [
    { panel: 'ventilator', label: 'Ventilator' },
    { panel: 'patient', label: 'Patient' },
  ] as const;

  protected readonly inverseRatioText = computed(() => {
    const ratio = inverseRatio(this.session().live.settings());
    return ratio === null ? null : formatReading('inspToExpRatio', ratio);
  });
}
