import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  ElementRef,
  input,
  linkedSignal,
  output,
  viewChild,
} from '@angular/core';
import { FormControl, ReactiveFormsModule } from '@angular/forms';
import {
  formatNumber,
  formatQuantity,
  parseTyped,
  stepFrom,
  unitOf,
  type TypedNumber,
  type VolumeUnit,
} from '../../sim/settings/field-text';
import type { Quantity } from '../../sim/settings/fields';
import { Keypad } from './keypad';
import { RepeatOnHold } from './repeat-on-hold';
import { Slider } from './slider';

/** A number as its owner has it. Taps can come faster than Angular updates an input, so the editor asks afresh. */
export interface EditedNumber {
  readonly quantity: Quantity;
  read(): number;
  /** The owner may refuse, and then says why itself. */
  write(value: number): void;
}

let nextId = 0;

/** Sets a number by stepper or slider, which act at once, or by typing, which is a marked draft until Set. */
@Component({
  selector: 'app-number-editor',
  imports: [Keypad, ReactiveFormsModule, RepeatOnHold, Slider],
  templateUrl: './number-editor.html',
  styleUrl: './number-editor.css',
  host: { '[class.typing]': 'isTyping()' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NumberEditor {
  readonly number = input.required<EditedNumber>();
  readonly volumeUnit = input<VolumeUnit>('mL');
  /** A few words beside the label. */
  readonly hint = input('');
  /** What was typed was no number in range. Carries the message that says so. */
  readonly mistyped = output<string>();

  private readonly keypad = viewChild.required<Keypad, ElementRef<HTMLElement>>(Keypad, { read: ElementRef });

  protected readonly id = `number-${nextId++}`;
  protected readonly text = new FormControl('', { nonNullable: true });
  protected readonly draft = linkedSignal<EditedNumber, string | null>({
    source: this.number,
    computation: () => null,
  });

  protected readonly isTyping = computed(() => this.draft() !== null);
  protected readonly quantity = computed(() => this.number().quantity);
  protected readonly value = computed(() => this.number().read());
  protected readonly valueText = computed(() => this.format(this.value()));
  protected readonly unit = computed(() => unitOf(this.quantity(), this.volumeUnit()));
  protected readonly spoken = computed(() => formatQuantity(this.quantity(), this.value(), this.volumeUnit()));
  protected readonly range = computed(
    () => `${this.format(this.quantity().min)} to ${this.format(this.quantity().max)}`,
  );

  private readonly typed = computed<TypedNumber | null>(() => {
    const draft = this.draft();
    return draft ? parseTyped(this.quantity(), draft, this.volumeUnit()) : null;
  });

  /** The number that stands in the field, set or only typed; null while that is no valid number. */
  readonly shown = computed(() => {
    const typed = this.typed() ?? { value: this.value() };
    return 'value' in typed ? typed.value : null;
  });

  constructor() {
    effect(() => {
      this.showText();
    });
    afterRenderEffect(() => {
      if (this.isTyping()) this.keypad().nativeElement.scrollIntoView({ block: 'nearest' });
    });
  }

  /** The field empties instead of selecting its text, since WebKit ignores one made on a tap or in `beforeinput`. */
  protected startTyping(): void {
    this.draft.update((draft) => draft ?? '');
    // At once, since a key or a paste can come before the next frame.
    this.showText();
  }

  protected type(key: string): void {
    this.draft.update((draft) => (draft ?? '') + key);
  }

  protected erase(): void {
    this.draft.update((draft) => (draft ?? '').slice(0, -1));
  }

  protected cancel(): void {
    this.draft.set(null);
    this.showText();
  }

  /** Says whether the field now holds what was typed, as it does if nothing was. */
  protected set(): boolean {
    const typed = this.typed();
    if (typed && 'error' in typed) this.mistyped.emit(typed.error);
    else if (typed) this.number().write(typed.value);
    this.cancel();
    return typed === null || ('value' in typed && typed.value === this.value());
  }

  protected step(direction: 1 | -1): void {
    if (this.set()) this.propose(stepFrom(this.quantity(), this.value(), direction));
  }

  protected propose(value: number): void {
    if (value !== this.value()) this.number().write(value);
  }

  private format(value: number): string {
    return formatNumber(this.quantity(), value, this.volumeUnit());
  }

  private showText(): void {
    const text = this.draft() ?? this.valueText();
    // Writing what is already there would move the caret.
    if (text !== this.text.value) this.text.setValue(text);
  }
}
