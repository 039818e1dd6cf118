import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  inject,
  signal,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { FormControl, FormGroup, ReactiveFormsModule } from '@angular/forms';
import { isValidEmail, normaliseEmail, readCode } from '../../auth/email';
import { INVALID_EMAIL } from '../../auth/failure-message';
import { Account } from '../services/account';
import { InlineError } from '../widgets/inline-error';
import { problemOf, ruleValidator } from '../widgets/rule-validator';

@Component({
  selector: 'app-sign-in-page',
  imports: [InlineError, ReactiveFormsModule],
  templateUrl: './sign-in-page.html',
  styleUrl: './sign-in-page.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SignInPage {
  protected readonly account = inject(Account);

  protected readonly emailForm = new FormGroup({
    email: new FormControl('', {
      nonNullable: true,
      validators: ruleValidator((text) => (isValidEmail(text) ? null : INVALID_EMAIL)),
    }),
  });
  protected readonly codeForm = new FormGroup({
    code: new FormControl('', {
      nonNullable: true,
      validators: ruleValidator((text) => (readCode(text) === null ? 'Enter the 6-digit code.' : null)),
    }),
  });

  /** A new object for each code sent. */
  protected readonly sent = signal<{ readonly to: string; readonly isRepeat: boolean } | null>(null);
  protected readonly busyWith = signal<'email' | 'code' | null>(null);
  protected readonly emailError = signal<string | null>(null);
  protected readonly codeError = signal<string | null>(null);

  private readonly codeInput = viewChild<ElementRef<HTMLInputElement>>('codeInput');

  constructor() {
    afterRenderEffect(() => {
      if (this.sent()) this.codeInput()?.nativeElement.focus();
    });
  }

  protected async sendCode(): Promise<void> {
    if (this.busyWith()) return;
    const { email } = this.emailForm.controls;
    this.emailError.set(problemOf(email));
    if (email.invalid) return;

    const to = normaliseEmail(email.value);
    this.busyWith.set('email');
    const failure = await this.account.authenticator.sendCode(to);
    this.busyWith.set(null);
    this.emailError.set(failure);
    if (failure !== null) return;
    this.codeForm.reset();
    this.codeError.set(null);
    this.sent.update((before) => ({ to, isRepeat: before?.to === to }));
  }

  protected async verifyCode(sentTo: string): Promise<void> {
    if (this.busyWith()) return;
    const { code } = this.codeForm.controls;
    const token = readCode(code.value);
    this.codeError.set(problemOf(code));
    if (token === null) return;

    this.busyWith.set('code');
    const failure = await this.account.authenticator.verifyCode(sentTo, token);
    this.codeError.set(failure);
    // A code works once, so after success the form stays busy until Home replaces it.
    if (failure !== null) this.busyWith.set(null);
  }
}
