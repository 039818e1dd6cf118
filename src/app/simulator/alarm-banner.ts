import { ChangeDetectionStrategy, Component, computed, effect, inject, input } from '@angular/core';
import { notifications, notificationsOff } from 'ionicons/icons';
import { SILENCE_S } from '../../sim/monitor/alarm-episodes';
import { ALARMS, type Priority } from '../../sim/monitor/alarms';
import type { Session } from '../session/session';
import { Icon } from '../widgets/icon';
import { AlarmTone } from './alarm-tone';

@Component({
  selector: 'app-alarm-banner',
  imports: [Icon],
  template: `
    @let leftS = session().live.silenceLeftS();
    <div class="banner" [class]="priority()">
      <p role="alert" [class.crowded]="session().live.alarms().length > 2">
        @if (priority(); as priority) {
          <b>{{ priorityLabels[priority] }}</b> {{ text() }}
        }
      </p>
      @if (!priority()) {
        <p class="quiet">No alarms</p>
      } @else if (priority() !== 'advisory') {
        <button
          type="button"
          [attr.aria-label]="leftS ? 'Silenced for ' + leftS + ' s: tap to end' : 'Silence for ' + silenceS + ' s'"
          (click)="session().live.toggleSilence()"
        >
          <app-icon [icon]="leftS ? icons.notificationsOff : icons.notifications" />
          {{ leftS ? leftS + ' s' : 'Silence' }}
        </button>
      }
    </div>
  `,
  styleUrl: './alarm-banner.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AlarmBanner {
  readonly session = input.required<Session>();

  protected readonly icons = { notifications, notificationsOff };
  protected readonly silenceS = SILENCE_S;
  protected readonly priorityLabels: Record<Priority, string> = {
    high: 'High',
    medium: 'Medium',
    advisory: 'Advisory',
  };

  private readonly alarms = computed(() =>
    this.session()
      .live.alarms()
      .map((id) => ALARMS[id]),
  );
  protected readonly priority = computed(() => this.alarms().at(0)?.priority);
  protected readonly text = computed(() =>
    this.alarms()
      .map(({ label }) => label)
      .join(' · '),
  );

  private readonly audiblePriority = computed(() => {
    const priority = this.priority();
    const isAudible = this.session().live.isRunning() && this.session().live.silenceLeftS() === 0;
    return isAudible && priority !== 'advisory' ? priority : undefined;
  });

  constructor() {
    const tone = inject(AlarmTone);
    effect((onCleanup) => {
      const priority = this.audiblePriority();
      if (priority) onCleanup(tone.start(priority));
    });
  }
}
