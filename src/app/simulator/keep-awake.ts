import { effect } from '@angular/core';

/** Watching the traces takes no touch, so the phone would lock. Call it in an injection context. */
export function keepAwakeWhile(isWanted: () => boolean): void {
  effect((onCleanup) => {
    // iOS has no wake lock before 18.4, and a phone that is saving power refuses one.
    const { wakeLock } = navigator as Partial<Navigator>;
    const lock = isWanted() ? wakeLock?.request('screen').catch(() => null) : undefined;
    onCleanup(() => void lock?.then((held) => held?.release()));
  });
}
