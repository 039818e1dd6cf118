import { Location } from '@angular/common';
import { inject, Injectable } from '@angular/core';
import { NavigationCancel, NavigationEnd, NavigationError, NavigationSkipped, Router } from '@angular/router';
import { App } from '@capacitor/app';
import { NavController } from '@ionic/angular/nav-controller';
import { Platform } from '@ionic/angular/platform';
import { HOME_URL, parentOf, SIGN_IN_URL, simulatorUrl, summaryUrl, type SessionSource } from '../paths';

/** Above Ionic's own navigation, and below its dialogs. */
const BACK_BUTTON_PRIORITY = 1;
const OUTCOMES = [NavigationEnd, NavigationCancel, NavigationError, NavigationSkipped];

/** Keeps the on-screen back button, browser Back and Android's Back on one history. */
@Injectable({ providedIn: 'root' })
export class Navigation {
  private readonly controller = inject(NavController);
  private readonly location = inject(Location);
  private readonly router = inject(Router);
  private isGoingBack = false;

  constructor() {
    this.router.events.subscribe((event) => {
      if (OUTCOMES.some((outcome) => event instanceof outcome)) this.isGoingBack = false;
    });
    inject(Platform).backButton.subscribeWithPriority(BACK_BUTTON_PRIORITY, () => {
      if (parentOf(this.router.url) === null) void App.exitApp();
      else this.back();
    });
  }

  openSimulator(source: SessionSource, id?: string): void {
    this.open(simulatorUrl(source, id));
  }

  openSummary(logId: string): void {
    this.open(summaryUrl(this.router.url, logId));
  }

  back(): void {
    // A double tap would go back twice.
    if (this.isGoingBack) return;
    this.isGoingBack = true;
    const state = this.location.getState() as { followsParent?: true } | null;
    if (state?.followsParent) this.controller.back();
    else void this.controller.navigateBack(parentOf(this.router.url) ?? HOME_URL, { replaceUrl: true });
  }

  /** Drops every page that Ionic keeps alive, so that none outlives its account. */
  restart(isSignedIn: boolean): void {
    void this.controller.navigateRoot(isSignedIn ? HOME_URL : SIGN_IN_URL, { replaceUrl: true });
  }

  private open(url: string): void {
    void this.controller.navigateForward(url, { state: { followsParent: true } });
  }
}
