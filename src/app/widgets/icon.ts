import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';

/** What Ionicons' outline drawings expect from the element that shows them. */
const OUTLINE_STYLE =
  '<style>.ionicon-fill-none{fill:none;stroke:black}.ionicon-stroke-width{stroke-width:32px}</style>';

/** An Ionicon in the text's colour. As a CSS mask it needs none of the component runtime that ion-icon brings. */
@Component({
  selector: 'app-icon',
  template: '',
  styles: ':host { display: block; flex: none; width: 1em; height: 1em; background: currentColor; }',
  host: { '[style.-webkit-mask-image]': 'mask()' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Icon {
  readonly icon = input.required<string>();

  protected readonly mask = computed(() => `url("${this.icon().replace('</svg>', `${OUTLINE_STYLE}</svg>`)}")`);
}
