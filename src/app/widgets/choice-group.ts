import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';

/** A row of pills, one of them chosen. Unlike ion-segment it shows only what it is given, so a refusal never sticks. */
@Component({
  selector: 'app-choice-group',
  template: `
    @for (choice of choices(); track choice.value) {
      <button type="button" [attr.aria-pressed]="choice.value === value()" (click)="chosen.emit(choice.value)">
        {{ choice.label }}
      </button>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      border-radius: 22px;
      background: var(--surface);
      box-shadow: inset 0 0 0 1px var(--line);
    }
    button {
      flex: 1 1 auto;
      min-width: 44px;
      min-height: 44px;
      padding: 0 2px;
      border-radius: 999px;
      font-size: 0.875em;
      white-space: nowrap;
      font-weight: 650;
    }
    [aria-pressed='true'] {
      background: var(--accent);
      color: var(--on-accent);
    }
  `,
  host: { role: 'group', '[attr.aria-label]': 'label()' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ChoiceGroup<Value> {
  readonly label = input.required<string>();
  readonly choices = input.required<readonly { readonly value: Value; readonly label: string }[]>();
  readonly value = input.required<Value>();
  readonly chosen = output<Value>();
}
