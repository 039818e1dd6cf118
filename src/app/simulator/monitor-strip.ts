import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { COLOURS } from '../../plot/plot';
import { unitOf } from '../../sim/settings/field-text';
import { formatReading, READINGS, type ReadingKey, type Readings } from '../../sim/monitor/readings';
import { UserData } from '../services/user-data';

const LABEL_COLOURS: Partial<Record<string, string>> = {
  'cmH₂O': COLOURS.pressureCmH2O,
  mL: COLOURS.volumeMl,
  'L/min': COLOURS.volumeMl,
};

@Component({
  selector: 'app-monitor-strip',
  template: `
    <dl>
      @for (cell of cells(); track cell.label) {
        <div>
          <dt [style.color]="cell.colour">{{ cell.label }}</dt>
          <dd>
            <b>{{ cell.value }}</b>
            &ngsp;<small>{{ cell.unit }}</small>
          </dd>
        </div>
      }
    </dl>
  `,
  styleUrl: './monitor-strip.css',
  host: { role: 'region', 'aria-label': 'Readings' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MonitorStrip {
  readonly readings = input.required<Readings>();

  private readonly volumeUnit = inject(UserData).volumeUnit;

  protected readonly cells = computed(() =>
    (Object.keys(READINGS) as ReadingKey[]).map((key) => ({
      label: READINGS[key].label,
      value: formatReading(key, this.readings()[key], this.volumeUnit()),
      unit: unitOf(READINGS[key], this.volumeUnit()),
      colour: LABEL_COLOURS[READINGS[key].unit],
    })),
  );
}
