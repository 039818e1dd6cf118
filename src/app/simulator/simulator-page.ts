import {
  ChangeDetectionStrategy,
  ChangeDetectorRef,
  Component,
  computed,
  DestroyRef,
  inject,
  signal,
} from '@angular/core';
import { takeUntilDestroyed, toSignal } from '@angular/core/rxjs-interop';
import { chevronBack, ellipsisVertical, saveOutline } from 'ionicons/icons';
import { fromEvent, map } from 'rxjs';
import { modeLabel } from '../../sim/settings/field-text';
import { CurrentSession } from '../session/current-session';
import type { Session } from '../session/session';
import { AppState } from '../services/app-state';
import { Dialogs } from '../services/dialogs';
import { Icon } from '../widgets/icon';
import { Navigation } from '../services/navigation';
import { AlarmBanner } from './alarm-banner';
import { ControlPanels, type Panel } from './control-panels';
import { ControlSheet, WORKING_SHARE } from './control-sheet';
import { HoldBar } from './hold-bar';
import { MonitorStrip } from './monitor-strip';
import { PlotView } from './plot-view';

/** The width keeps an upright phone upright when its keyboard takes half of the height. */
const WIDE_SCREEN = '(orientation: landscape) and (min-width: 640px)';

@Component({
  selector: 'app-simulator-page',
  imports: [AlarmBanner, ControlPanels, ControlSheet, HoldBar, Icon, MonitorStrip, PlotView],
  templateUrl: './simulator-page.html',
  styleUrl: './simulator-page.css',
  host: { class: 'bedside', '(window:beforeunload)': 'warnIfUnsaved($event)' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SimulatorPage {
  private readonly dialogs = inject(Dialogs);
  private readonly changeDetector = inject(ChangeDetectorRef);
  private readonly wideQuery = matchMedia(WIDE_SCREEN);
  private shownSession: Session | null = null;

  protected readonly current = inject(CurrentSession);
  protected readonly navigation = inject(Navigation);
  protected readonly icons = { chevronBack, ellipsisVertical, saveOutline };
  protected readonly modeLabel = modeLabel;

  /** Ionic keeps this page alive under the summary. */
  protected readonly isOnScreen = signal(false);
  protected readonly showsLoops = signal(false);
  protected readonly panel = signal<Panel>('ventilator');
  protected readonly sheetShare = signal(WORKING_SHARE);
  /** Above its working height the sheet covers the traces instead of squeezing them. */
  protected readonly reservedShare = computed(() => Math.min(this.sheetShare(), WORKING_SHARE));
  protected readonly isWide = toSignal(fromEvent(this.wideQuery, 'change').pipe(map(() => this.wideQuery.matches)), {
    initialValue: this.wideQuery.matches,
  });

  constructor() {
    inject(DestroyRef).onDestroy(() => this.shownSession?.live.setOnScreen(false));
    const { wentToBackground$ } = inject(AppState);
    wentToBackground$.pipe(takeUntilDestroyed()).subscribe(() => {
      const session = this.current.session();
      if (session?.live.runState() === 'running') session.live.setRunState('paused');
    });
  }

  ionViewWillEnter(): void {
    this.shownSession = this.current.session();
    this.shownSession?.live.setOnScreen(true);
    this.isOnScreen.set(true);
  }

  ionViewWillLeave(): void {
    this.shownSession?.live.setOnScreen(false);
    this.isOnScreen.set(false);
    // Ionic has already detached this page, so nothing else would close the sheet and stop the tone.
    this.changeDetector.detectChanges();
  }

  protected warnIfUnsaved(event: BeforeUnloadEvent): void {
    if (this.current.session()?.hasUnsavedChanges()) event.preventDefault();
  }

  protected async showMenu(session: Session): Promise<void> {
    const choice = await this.dialogs.menu(session.title(), [{ answer: 'summary', text: 'Session summary' }]);
    if (choice) this.navigation.openSummary(session.logId);
  }
}
