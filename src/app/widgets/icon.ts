import {
  ChangeDetectionStrategy,
  Component,
  effect,
  ElementRef,
  inject,
  input,
  ViewEncapsulation,
} from '@angular/core';

/**
 * An Ionicon in the text's colour. ion-icon would bring a component runtime, and as an image each drawing would
 * load a document of its own.
 */
@Component({
  selector: 'app-icon',
  template: '',
  styles: `
    app-icon {
      display: block;
      flex: none;
      width: 1em;
      height: 1em;
    }
    .ionicon {
      display: block;
      fill: currentColor;
      pointer-events: none;
    }
    .ionicon-fill-none {
      fill: none;
      stroke: currentColor;
    }
    .ionicon-stroke-width {
      stroke-width: 32px;
    }
  `,
  host: { 'aria-hidden': 'true' },
  encapsulation: ViewEncapsulation.None,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Icon {
  /** A constant from `ionicons/icons`, and never a user's text: it becomes markup. */
  readonly icon = input.required<string>();

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    effect(() => {
      host.innerHTML = this.icon().slice(this.icon().indexOf('<svg'));
    });
  }
}
