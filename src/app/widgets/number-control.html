@let field = quantity();
<div class="heading">
  <label [for]="id">{{ field.label }}</label>
  @if (hint(); as hintFor) {
    <span class="hint">{{ hintFor(shown()) }}</span>
  }
</div>
<div class="inputs">
  <input
    #slider
    type="range"
    [min]="field.min"
    [max]="field.max"
    [step]="field.step"
    [value]="shown()"
    [attr.aria-label]="field.label + ' slider'"
    [attr.aria-valuetext]="spoken()"
    (input)="shown.set(slider.valueAsNumber)"
    (change)="endDrag(slider)"
    (pointercancel)="resetSlider(slider)"
  />
  <div class="stepper">
    <button
      type="button"
      [attr.aria-label]="'Decrease ' + field.label"
      [attr.aria-disabled]="value() <= field.min"
      (click)="step(-1)"
    >
      −
    </button>
    <div class="value" [class.bare]="!unit()">
      <input
        #typed
        type="text"
        inputmode="decimal"
        enterkeyhint="done"
        autocomplete="off"
        [id]="id"
        [formControl]="text"
        [attr.aria-describedby]="id + '-unit'"
        (focus)="typed.select()"
        (change)="commitText()"
      />
      <span [id]="id + '-unit'">{{ unit() }}</span>
    </div>
    <button
      type="button"
      [attr.aria-label]="'Increase ' + field.label"
      [attr.aria-disabled]="value() >= field.max"
      (click)="step(1)"
    >
      +
    </button>
  </div>
</div>
@if (error(); as message) {
  <app-inline-error [message]="message" />
}
