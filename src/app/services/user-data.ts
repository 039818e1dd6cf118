import { computed, effect, inject, Injectable, linkedSignal, signal, type Signal } from '@angular/core';
import { rxResource } from '@angular/core/rxjs-interop';
import { liveQuery } from 'dexie';
import { catchError, concat, defer, map, of, switchMap, timeout, timer, type Observable } from 'rxjs';
import { BLOCKED_AFTER_MS, Database } from '../../storage/database';
import { DEFAULT_PREFERENCES, type Preferences } from '../../storage/records';
import { purgeDeletedCases } from '../../storage/user-rows';
import { UserStore } from '../../storage/user-store';
import { Account } from './account';
import { Dialogs } from './dialogs';

const RETRY_AFTER_MS = 2000;

export type Live<Value> = { readonly value: Value } | 'loading' | 'failed';

/** The signed-in user's stored data. Everything read through it changes with the account. */
@Injectable({ providedIn: 'root' })
export class UserData {
  private readonly user = inject(Account).user;
  private readonly dialogs = inject(Dialogs);
  private readonly db = new Database();

  readonly store = computed(() => {
    const user = this.user();
    return user && new UserStore(this.db, user.id);
  });

  private readonly livePreferences = this.watch(of(null), (store) => store.getPreferences());
  private readonly storedPreferences = linkedSignal(() => {
    const live = this.livePreferences();
    return typeof live === 'string' ? DEFAULT_PREFERENCES : live.value;
  });
  /** Changes that are still being written, oldest first. They end with their account. */
  private readonly pendingChanges = linkedSignal<unknown, readonly Partial<Preferences>[]>({
    source: this.store,
    computation: () => [],
  });
  readonly preferences = computed(() =>
    this.pendingChanges().reduce<Preferences>((shown, change) => ({ ...shown, ...change }), this.storedPreferences()),
  );
  readonly volumeUnit = computed(() => this.preferences().volumeUnit);

  constructor() {
    // If this fails, the next start tries again.
    purgeDeletedCases(this.db).catch(console.warn);

    // The database can come back empty whenever it is opened, also after a connection is lost in mid-use.
    const openings = signal(0);
    const countOpening = (): void => {
      openings.update((count) => count + 1);
    };
    this.db.on('ready', countOpening, true);
    effect(() => {
      openings();
      void this.store()?.recovery.run();
    });
  }

  /** Shows the change at once. If it cannot be stored, it is taken back and a toast says why. */
  async updatePreferences(change: Partial<Preferences>): Promise<void> {
    const store = this.store();
    const pending = { ...change };
    this.pendingChanges.update((changes) => [...changes, pending]);
    try {
      await store?.updatePreferences(change);
      // The live query reports a moment later, and the old value must not show in between.
      if (store === this.store()) this.storedPreferences.update((stored) => ({ ...stored, ...change }));
    } catch (error) {
      void this.dialogs.toastFailure('Not changed.', error);
    } finally {
      this.pendingChanges.update((changes) => changes.filter((other) => other !== pending));
    }
  }

  /** Follows a query as its argument and the data change, and retries a failure. Call it in an injection context. */
  watch<Argument, Value>(
    argument$: Observable<Argument>,
    query: (store: UserStore, argument: Argument) => Promise<Value>,
  ): Signal<Live<Value>> {
    const follow = (store: UserStore, argument: Argument): Observable<Live<Value>> =>
      defer(() => store.recovery.restored).pipe(
        switchMap(() => liveQuery(() => query(store, argument))),
        timeout({ first: BLOCKED_AFTER_MS }),
        map((value) => ({ value })),
        catchError((_, again) => {
          this.db.reconnect();
          return concat(of('failed' as const), timer(RETRY_AFTER_MS).pipe(switchMap(() => again)));
        }),
      );
    return rxResource({
      params: () => this.store() ?? undefined,
      stream: ({ params: store }) => argument$.pipe(switchMap((argument) => follow(store, argument))),
      defaultValue: 'loading',
    }).value;
  }
}
