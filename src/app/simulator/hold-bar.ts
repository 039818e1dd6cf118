import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { hourglassOutline, pause, play, stopCircleOutline } from 'ionicons/icons';
import type { HoldKind, HoldResult, HoldStatus } from '../../sim/engine/hold';
import { describeHold, HOLD_NAMES } from '../session/hold-text';
import type { Session } from '../session/session';
import { Icon } from '../widgets/icon';

/** The two holds, each with its result, and pause. */
@Component({
  selector: 'app-hold-bar',
  imports: [Icon],
  template: `
    @for (hold of session().live.holds; track hold.kind) {
      @let isIdle = hold.state() === 'idle';
      <button type="button" class="hold" [attr.aria-pressed]="!isIdle" (click)="session().live.toggleHold(hold.kind)">
        <span class="name">
          <app-icon [icon]="isIdle ? icons.stopCircleOutline : icons.hourglassOutline" />
          {{ names[hold.kind] }}
        </span>
        <span class="status" aria-live="polite">{{ statusOf(hold.kind, hold.state(), hold.result()) }}</span>
      </button>
    }
    @let isRunning = session().live.runState() === 'running';
    <button
      type="button"
      class="icon-button"
      [class.resume]="!isRunning"
      [attr.aria-label]="isRunning ? 'Pause' : 'Resume'"
      (click)="session().live.setRunState(isRunning ? 'paused' : 'running')"
    >
      <app-icon [icon]="isRunning ? icons.pause : icons.play" />
    </button>
  `,
  styleUrl: './hold-bar.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class HoldBar {
  readonly session = input.required<Session>();

  protected readonly icons = { hourglassOutline, pause, play, stopCircleOutline };
  protected readonly names = HOLD_NAMES;

  protected statusOf(kind: HoldKind, state: HoldStatus['state'], result: HoldResult | null): string {
    if (state === 'waiting') return 'Waiting… tap to cancel';
    if (state === 'holding') return 'Holding…';
    return result === null ? '' : describeHold(kind, result);
  }
}
