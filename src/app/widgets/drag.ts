import { DestroyRef, ElementRef, inject } from '@angular/core';
import { GestureController } from '@ionic/angular/gesture-controller';

/** A finger that moves less than this is tapping. */
const SLOP_PX = 8;

/** Distances count from where the finger landed, rightwards or downwards. */
export interface Drag {
  move(distancePx: number): void;
  end(distancePx: number, durationMs: number): void;
}

/** Follows drags along one axis of the component that calls it, or of its parts that match `handle`. */
export function onDrag(axis: 'x' | 'y', start: () => Drag, handle = '*'): void {
  const position = axis === 'x' ? 'currentX' : 'currentY';
  let landed = { px: 0, ms: 0 };
  let drag: Drag | null = null;
  const gesture = inject(GestureController).create({
    el: inject<ElementRef<HTMLElement>>(ElementRef).nativeElement,
    gestureName: `drag-${axis}`,
    direction: axis,
    threshold: SLOP_PX,
    canStart: (detail) => {
      landed = { px: detail[position], ms: detail.event.timeStamp };
      return (detail.event.target as Element).closest(handle) !== null;
    },
    onStart: () => void (drag = start()),
    onMove: (detail) => {
      drag?.move(detail[position] - landed.px);
    },
    onEnd: (detail) => {
      drag?.end(detail[position] - landed.px, detail.event.timeStamp - landed.ms);
    },
  });
  gesture.enable();
  inject(DestroyRef).onDestroy(() => {
    gesture.destroy();
  });
}
