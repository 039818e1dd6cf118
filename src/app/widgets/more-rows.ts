import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  ElementRef,
  inject,
  input,
  output,
} from '@angular/core';

/** How many rows a long list opens with: enough to fill a tablet. */
export const FIRST_ROWS = 20;

/** Stands at the end of a long list, and asks for more rows when that end comes near the screen. */
@Component({
  selector: 'app-more-rows',
  template: '',
  // It reaches up over the last rows, so that the next ones arrive before the user does.
  styles: ':host { display: block; height: 240px; margin-top: -240px; visibility: hidden; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MoreRows {
  readonly shownCount = input.required<number>();
  readonly needed = output();

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect((onCleanup) => {
      // A new observer reports at once, so a tall screen keeps asking until it is full.
      this.shownCount();
      const observer = new IntersectionObserver((entries) => {
        if (entries.some((entry) => entry.isIntersecting)) this.needed.emit();
      });
      observer.observe(host);
      onCleanup(() => {
        observer.disconnect();
      });
    });
  }
}
