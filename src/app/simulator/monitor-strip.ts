import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { COLOURS } from '../../plot/plot';
import { ALARMS } from '../../sim/monitor/alarms';
import { formatReading, READING_KEYS, READINGS, volumePerKg, type ReadingKey } from '../../sim/monitor/readings';
import { unitOf } from '../../sim/settings/field-text';
import { UserData } from '../services/user-data';
import type { LiveSimulation } from '../session/live-simulation';

const LARGE: readonly ReadingKey[] = ['pipCmH2O', 'vteMl', 'rrTotal', 'minuteVentLpm'];
const ROWS = [LARGE, READING_KEYS.filter((key) => !LARGE.includes(key))];
const AMBER_ABOVE_ML_PER_KG = 10;

const LABEL_COLOURS: Partial<Record<string, string>> = {
  'cmH₂O': COLOURS.pressureCmH2O,
  mL: COLOURS.volumeMl,
  'L/min': COLOURS.volumeMl,
};

@Component({
  selector: 'app-monitor-strip',
  template: `
    @for (row of rows(); track $index) {
      <dl [class.large]="$first">
        @for (cell of row; track cell.key) {
          <div [class]="cell.priority" [class.dimmed]="cell.isDimmed" [class.wide]="cell.key === 'vteMl'">
            <dt [style.--label]="cell.colour">
              <span>{{ cell.label }}</span>
              @if (cell.key === 'vteMl' && perKg(); as perKg) {
                <span class="per-kg" [class.amber]="perKg.isLarge">{{ perKg.text }} mL/kg</span>
              }
            </dt>
            <dd>
              <b class="figure">{{ cell.value }}</b><small>{{ cell.unit }}</small>
              <span class="unseen">{{ cell.isDimmed ? ', not current' : '' }}</span>
            </dd>
          </div>
        }
      </dl>
    }
  `,
  styleUrl: './monitor-strip.css',
  host: { role: 'region', 'aria-label': 'Readings' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MonitorStrip {
  readonly live = input.required<LiveSimulation>();

  private readonly volumeUnit = inject(UserData).volumeUnit;

  protected readonly rows = computed(() => {
    const { readings, dimmed } = this.live().observation();
    const alarms = this.live()
      .alarms()
      .map((id) => ALARMS[id]);
    return ROWS.map((row) =>
      row.map((key) => ({
        key,
        label: READINGS[key].label,
        value: formatReading(key, readings[key], this.volumeUnit()),
        unit: unitOf(READINGS[key], this.volumeUnit()),
        colour: LABEL_COLOURS[READINGS[key].unit],
        isDimmed: dimmed.includes(key),
        priority: alarms.find(({ reading }) => reading === key)?.priority,
      })),
    );
  });

  protected readonly perKg = computed(() => {
    const { vteMl } = this.live().observation().readings;
    if (vteMl === null) return null;
    const mlPerKg = volumePerKg(vteMl, this.live().settings().ibwKg);
    return { text: mlPerKg.toFixed(1), isLarge: mlPerKg > AMBER_ABOVE_ML_PER_KG };
  });
}
