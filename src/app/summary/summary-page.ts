import { ChangeDetectionStrategy, Component, computed, inject, resource, signal } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { IonContent } from '@ionic/angular/ion-content';
import { chevronBack } from 'ionicons/icons';
import { CurrentSession } from '../session/current-session';
import { Icon } from '../widgets/icon';
import { FIRST_ROWS, MoreRows } from '../widgets/more-rows';
import { Navigation } from '../services/navigation';
import { UserData } from '../services/user-data';
import { countEvents, formatClock, rowOf } from './summary-rows';

@Component({
  selector: 'app-summary-page',
  imports: [IonContent, Icon, MoreRows],
  templateUrl: './summary-page.html',
  styleUrl: './summary-page.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SummaryPage {
  private readonly logId = inject(ActivatedRoute).snapshot.paramMap.get('logId') ?? '';
  private readonly volumeUnit = inject(UserData).volumeUnit;

  protected readonly navigation = inject(Navigation);
  protected readonly session = inject(CurrentSession).session;
  protected readonly backIcon = chevronBack;
  protected readonly limit = signal(FIRST_ROWS);

  /** The running session's own log, or after a reload the stored one. */
  protected readonly log = resource({
    params: this.session,
    loader: async ({ params: session }) =>
      (session?.logId === this.logId ? session.log : await session?.store.getLog(this.logId)) ?? null,
  });

  protected readonly totals = computed(() => {
    const { durationS, events } = this.log.value() ?? { durationS: 0, events: [] };
    return [
      { label: 'Time run', value: formatClock(durationS) },
      { label: 'Changes', value: countEvents(events, 'setting') },
      { label: 'Holds', value: countEvents(events, 'hold') },
      { label: 'Alarms', value: countEvents(events, 'alarm') },
    ];
  });

  protected readonly rows = computed(() =>
    (this.log.value()?.events ?? []).slice(0, this.limit()).map((event) => rowOf(event, this.volumeUnit())),
  );

  protected showMore(): void {
    this.limit.set(Math.max(this.limit(), 2 * this.rows().length));
  }
}
