import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  output,
} from '@angular/core';
import { FormControl, ReactiveFormsModule } from '@angular/forms';
import { formatNumber, formatQuantity, parseTyped, stepFrom, unitOf } from '../../sim/settings/field-text';
import type { Quantity } from '../../sim/settings/fields';
import { InlineError } from './inline-error';
import { UserData } from '../services/user-data';

let nextId = 0;

/** A number set by slider, stepper or typing. It proposes a value, and goes on showing the one that it is given. */
@Component({
  selector: 'app-number-control',
  imports: [InlineError, ReactiveFormsModule],
  templateUrl: './number-control.html',
  styleUrl: './number-control.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class NumberControl {
  readonly quantity = input.required<Quantity>();
  readonly value = input.required<number>();
  /** A line beside the label, for the value on show. */
  readonly hint = input<(value: number) => string>();
  readonly error = input<string | null>(null);
  readonly proposed = output<number>();
  /** The typed text was no number in range; carries the message that says so. */
  readonly mistyped = output<string>();

  private readonly volumeUnit = inject(UserData).volumeUnit;

  protected readonly id = `number-${nextId++}`;
  protected readonly text = new FormControl('', { nonNullable: true });
  /** Follows the slider during a drag, which becomes a change only when it ends. */
  protected readonly shown = linkedSignal(() => this.value());
  protected readonly unit = computed(() => unitOf(this.quantity(), this.volumeUnit()));
  protected readonly spoken = computed(() => formatQuantity(this.quantity(), this.shown(), this.volumeUnit()));

  constructor() {
    effect(() => {
      this.resetText();
    });
  }

  protected step(direction: 1 | -1): void {
    this.proposed.emit(stepFrom(this.quantity(), this.value(), direction));
  }

  protected endDrag(slider: HTMLInputElement): void {
    const value = slider.valueAsNumber;
    this.resetSlider(slider);
    this.proposed.emit(value);
  }

  /** Also undoes a touch that turns out to be a scroll: Chromium moves the thumb as soon as a finger lands. */
  protected resetSlider(slider: HTMLInputElement): void {
    slider.valueAsNumber = this.value();
    this.shown.set(this.value());
  }

  protected commitText(): void {
    const typed = parseTyped(this.quantity(), this.text.value, this.volumeUnit());
    this.resetText();
    if ('error' in typed) this.mistyped.emit(typed.error);
    else this.proposed.emit(typed.value);
  }

  private resetText(): void {
    this.text.setValue(formatNumber(this.quantity(), this.shown(), this.volumeUnit()));
  }
}
