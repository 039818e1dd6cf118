import { inject, Injectable } from '@angular/core';
import { ActionSheetController } from '@ionic/angular/action-sheet-controller';
import { ModalController } from '@ionic/angular/modal-controller';

/** Ionic sets up each kind of overlay at its first use. Building one unseen spares Menu and Save that wait. */
@Injectable({ providedIn: 'root' })
export class OverlayWarmUp {
  private readonly menus = inject(ActionSheetController);
  private readonly modals = inject(ModalController);
  private hasRun = false;

  async runOnce(): Promise<void> {
    if (this.hasRun) return;
    this.hasRun = true;
    (await this.menus.create({ header: 'Menu', buttons: ['OK', { text: 'Cancel', role: 'cancel' }] })).remove();
    (await this.modals.create({ component: 'div' })).remove();
  }
}
