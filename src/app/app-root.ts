import { afterNextRender, ChangeDetectionStrategy, Component, effect, inject, untracked } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { StatusBar, Style } from '@capacitor/status-bar';
import { IonApp } from '@ionic/angular/ion-app';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { Account } from './shared/account';
import { Navigation } from './shared/navigation';

@Component({
  selector: 'app-root',
  imports: [IonApp, IonRouterOutlet],
  // The iOS swipe back finishes before a guard can ask about unsaved changes.
  template: '<ion-app><ion-router-outlet [swipeGesture]="false" /></ion-app>',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AppRoot {
  constructor() {
    const account = inject(Account);
    const navigation = inject(Navigation);

    let shownUser = account.user();
    effect(() => {
      const user = account.user();
      if (user !== shownUser)
        untracked(() => {
          navigation.restart(user !== null);
        });
      shownUser = user;
    });

    // Every header is dark. The plugin rejects on the web.
    if (Capacitor.isNativePlatform()) void StatusBar.setStyle({ style: Style.Dark });

    // Loaded once the first screen is up, so that they are at hand if the network then goes.
    afterNextRender(() => {
      setTimeout(() => {
        void account.authenticator.connect();
        void import('./signed-in-routes');
      });
    });
  }
}
