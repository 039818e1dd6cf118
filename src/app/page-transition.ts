import type { AnimationBuilder } from '@ionic/angular';
import type { AnimationController } from '@ionic/angular/animation-controller';

const DURATION_MS = 220;

interface Pages {
  readonly enteringEl: HTMLElement;
  readonly leavingEl: HTMLElement;
  readonly direction: 'forward' | 'back';
}

/** Slides the upper page in or out. Ionic's own transitions are fetched on first use, which fails offline. */
export function pageTransition(animations: AnimationController): AnimationBuilder {
  return (_: unknown, { enteringEl, leavingEl, direction }: Pages) => {
    const isBack = direction === 'back';
    const reveal = animations.create().addElement(enteringEl).beforeRemoveClass('ion-page-invisible');
    const slide = animations
      .create()
      .addElement(isBack ? leavingEl : enteringEl)
      .fromTo('transform', isBack ? 'none' : 'translateX(100%)', isBack ? 'translateX(100%)' : 'none');
    return animations.create().duration(DURATION_MS).easing('ease-out').addAnimation([reveal, slide]);
  };
}
