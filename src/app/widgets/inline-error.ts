import { afterRenderEffect, ChangeDetectionStrategy, Component, ElementRef, inject, input } from '@angular/core';

/** An error beside its field. It is announced, and scrolls into view. */
@Component({
  selector: 'app-inline-error',
  template: '{{ message() }}',
  styles: ':host { display: block; scroll-margin: 8px; overflow-wrap: anywhere; }',
  host: { role: 'alert', class: 'error' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class InlineError {
  readonly message = input.required<string>();

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect(() => {
      this.message();
      host.scrollIntoView({ block: 'nearest' });
    });
  }
}
