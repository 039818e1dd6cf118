import { ChangeDetectionStrategy, Component, input, model, viewChild } from '@angular/core';
import { IonModal } from '@ionic/angular/ion-modal';
import type { Session } from '../session/session';
import { ControlPanels, type Panel } from './control-panels';

/** Shares of the screen's height. At the working one the traces, readings and holds stay in view. */
const TUCKED_SHARE = 0.11;
export const WORKING_SHARE = 0.39;
const READING_SHARE = 0.8;

/** The bottom sheet. It never closes by itself, and leaves the page behind it in use. */
@Component({
  selector: 'app-control-sheet',
  imports: [ControlPanels, IonModal],
  template: `
    <ion-modal
      class="bedside sheet"
      aria-label="Controls"
      handleBehavior="cycle"
      [isOpen]="isOpen()"
      [breakpoints]="breakpoints"
      [initialBreakpoint]="share()"
      [backdropBreakpoint]="1"
      [backdropDismiss]="false"
      [showBackdrop]="false"
      [focusTrap]="false"
      [expandToScroll]="false"
      (ionBreakpointDidChange)="share.set($event.detail.breakpoint)"
      (ionModalWillPresent)="declareNotModal($event)"
    >
      <ng-template>
        <app-control-panels [session]="session()" [(panel)]="panel" (tabTapped)="untuck()" />
      </ng-template>
    </ion-modal>
  `,
  styles: 'app-control-panels { flex: 1; padding-top: 12px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ControlSheet {
  readonly session = input.required<Session>();
  readonly isOpen = input.required<boolean>();
  readonly share = model.required<number>();
  readonly panel = model.required<Panel>();

  private readonly modal = viewChild.required(IonModal);
  protected readonly breakpoints = [TUCKED_SHARE, WORKING_SHARE, READING_SHARE];

  protected untuck(): void {
    if (this.share() === TUCKED_SHARE) void this.modal().setCurrentBreakpoint(WORKING_SHARE);
  }

  /** Ionic marks every sheet as modal, which would hide the readings and alarms from a screen reader. */
  protected declareNotModal({ target }: Event): void {
    (target as HTMLElement).shadowRoot?.querySelector('[aria-modal]')?.setAttribute('aria-modal', 'false');
  }
}
