import { Injectable } from '@angular/core';
import { App } from '@capacitor/app';
import { Subject } from 'rxjs';

@Injectable({ providedIn: 'root' })
export class AppState {
  readonly wentToBackground$ = new Subject<void>();

  /** Called at start: in a browser the plugin is fetched on first use, which fails once the network has gone. */
  listen(): void {
    void App.addListener('appStateChange', ({ isActive }) => {
      if (!isActive) this.wentToBackground$.next();
    });
  }
}
