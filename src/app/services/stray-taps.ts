const DOUBLE_TAP_MS = 600;
const DOUBLE_TAP_PX = 32;
const CONTROLS = 'button, a, input, textarea, summary, [role="slider"], ion-tab-button';
const TAP_EVENTS = ['pointerdown', 'touchstart', 'mousedown', 'click'] as const;

/**
 * Swallows the second half of a double tap when the first half has put something else under the finger:
 * a screen, a dialog, a panel, or whatever one of those hid. A second tap on the same control still counts.
 */
export function ignoreStrayTaps(): void {
  let last: { x: number; y: number; timeMs: number; control: Element | null } | null = null;
  let isRepeat = false;

  const guard = (event: Event): void => {
    if (event instanceof PointerEvent && event.type === 'pointerdown') {
      isRepeat =
        last !== null &&
        event.timeStamp - last.timeMs < DOUBLE_TAP_MS &&
        Math.hypot(event.clientX - last.x, event.clientY - last.y) < DOUBLE_TAP_PX;
    }
    const isStray = isRepeat && last !== null && controlAt(last.x, last.y) !== last.control;
    if (isStray) {
      event.stopPropagation();
      // These two would move the focus, and submit a form.
      if (event.type === 'mousedown' || event.type === 'click') event.preventDefault();
    }
    if (!(event instanceof MouseEvent) || event.type !== 'click') return;
    isRepeat = false;
    const { clientX: x, clientY: y, timeStamp: timeMs } = event;
    last = isStray && last ? { ...last, timeMs } : { x, y, timeMs, control: controlAt(x, y) };
  };

  for (const type of TAP_EVENTS) window.addEventListener(type, guard, { capture: true });
  // Someone who has typed in between has seen what is on screen.
  for (const type of ['keydown', 'input']) window.addEventListener(type, () => (last = null), { capture: true });
}

function controlAt(x: number, y: number): Element | null {
  const element = document.elementFromPoint(x, y);
  return element?.closest(CONTROLS) ?? element;
}
