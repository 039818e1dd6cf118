import type { AuthFailure } from './auth-client';

export const INVALID_EMAIL = 'Invalid e-mail address. Enter one like name@hospital.org.';

const BY_CODE: Partial<Record<string, string>> = {
  otp_expired: 'Wrong or expired code. Check it, or send a new one.',
  email_address_invalid: INVALID_EMAIL,
  email_address_not_authorized: 'The sign-in service is not set up to send mail to this address.',
  signup_disabled: 'This address has no account, and new accounts are switched off.',
};

export function failureMessage({ status, code, message }: AuthFailure): string {
  if (status === 0) return 'You are offline, or the sign-in service did not answer. Check the connection and retry.';
  if (status === 429) return 'Too many requests, wait and retry.';
  if (status === undefined) return 'The reply did not come from the sign-in service. The network may need a login.';
  if (status >= 500) return `The sign-in service has a fault (error ${status}). Try again later.`;
  if (code === 'validation_failed' && /email/i.test(message)) return INVALID_EMAIL;
  return BY_CODE[code ?? ''] ?? `The sign-in service refused the request (error ${status}): ${message}`;
}
