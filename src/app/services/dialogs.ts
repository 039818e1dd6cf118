import { effect, inject, Injectable } from '@angular/core';
import type { CanDeactivateFn } from '@angular/router';
import { ActionSheetController } from '@ionic/angular/action-sheet-controller';
import { AlertController } from '@ionic/angular/alert-controller';
import { ToastController } from '@ionic/angular/toast-controller';
import { Account } from './account';

const TOAST_MS = 2000;
const TOAST_MS_PER_CHARACTER = 30;
/** A dialog dismissed with this role must go without asking. */
export const FORCED = 'forced';

interface Overlay {
  present(): Promise<void>;
  dismiss(data?: unknown, role?: string): Promise<boolean>;
  onDidDismiss(): Promise<{ data?: unknown; role?: string }>;
}

export interface Option<Answer extends string> {
  readonly answer: Answer;
  readonly text: string;
  readonly isDestructive?: true;
}

/** Questions, menus and toasts. Ionic shows their texts as plain text, so users' own words are safe in them. */
@Injectable({ providedIn: 'root' })
export class Dialogs {
  private readonly alerts = inject(AlertController);
  private readonly menus = inject(ActionSheetController);
  private readonly toasts = inject(ToastController);
  private open: Overlay[] = [];
  private isOpening = false;
  private lastToast?: Overlay;

  constructor() {
    const { user } = inject(Account);
    effect(() => {
      user();
      for (const overlay of [...this.open, this.lastToast]) void overlay?.dismiss(undefined, FORCED);
      this.open = [];
    });
  }

  /** Resolves to the chosen answer, or to null on Cancel. */
  async ask<Answer extends string>(header: string, message: string, options: Option<Answer>[]): Promise<Answer | null> {
    let chosen: Answer | null = null;
    const buttons = buttonsFor(options, (answer) => (chosen = answer));
    // Side by side, Cancel comes first; stacked, it comes last.
    await this.show(() =>
      this.alerts.create({ header, message, buttons: options.length > 1 ? buttons : buttons.reverse() }),
    );
    return chosen;
  }

  /** Resolves to the chosen answer, or to null on Cancel. */
  async menu<Answer extends string>(header: string, options: Option<Answer>[]): Promise<Answer | null> {
    let chosen: Answer | null = null;
    await this.show(() => this.menus.create({ header, buttons: buttonsFor(options, (answer) => (chosen = answer)) }));
    return chosen;
  }

  async tell(header: string, message: string): Promise<void> {
    await this.show(() => this.alerts.create({ header, message, buttons: ['OK'] }));
  }

  async toast(message: string): Promise<void> {
    void this.lastToast?.dismiss();
    const duration = TOAST_MS + TOAST_MS_PER_CHARACTER * message.length;
    // Lifted clear of the tab bar where there is one.
    const tabBar = document.querySelector<HTMLElement>('app-home-page:not(.ion-page-hidden) ion-tab-bar');
    this.lastToast = await this.toasts.create({ message, duration, positionAnchor: tabBar ?? undefined });
    await this.lastToast.present();
  }

  toastFailure(whatFailed: string, error: unknown): Promise<void> {
    return this.toast(`${whatFailed} ${(error as Error).message}`);
  }

  /** Presents an overlay, and resolves to its data once it has gone. A double tap opens only one. */
  async show(create: () => Promise<Overlay>): Promise<unknown> {
    if (this.isOpening) return undefined;
    this.isOpening = true;
    const overlay = await create();
    const dismissed = overlay.onDidDismiss();
    void this.lastToast?.dismiss();
    this.open.push(overlay);
    await overlay.present().finally(() => (this.isOpening = false));
    const { data } = await dismissed;
    this.open = this.open.filter((other) => other !== overlay);
    return data;
  }

  /** Cancels the topmost dialog, and says whether there was one. */
  cancelTop(): boolean {
    void this.open.at(-1)?.dismiss(undefined, 'cancel');
    return this.open.length > 0;
  }
}

/** Browser Back closes an open dialog instead of the screen, as Android's Back does. */
export const closeDialogFirst: CanDeactivateFn<unknown> = () =>
  inject(Account).user() === null || !inject(Dialogs).cancelTop();

function buttonsFor<Answer extends string>(
  options: Option<Answer>[],
  choose: (answer: Answer) => unknown,
): { text: string; role?: string; handler?: () => void }[] {
  const buttons = options.map(({ answer, text, isDestructive }) => ({
    text,
    role: isDestructive && 'destructive',
    handler: (): void => void choose(answer),
  }));
  return [...buttons, { text: 'Cancel', role: 'cancel' }];
}
