import { expect, it } from 'vitest';
import { codeAfterReply, secondsUntilResend } from './pending-code';

it.each([
  [100_000, 60],
  [100_001, 60],
  [159_999, 1],
  [160_000, 0],
  [900_000, 0],
  // The clock was set back.
  [99_999, 0],
])('at %i ms, a code sent at 100 s can be sent again in %i s', (nowMs, waitS) => {
  expect(secondsUntilResend(codeAfterReply('a@example.com', null, 100_000), nowMs)).toBe(waitS);
});

it('expects a code after a request that timed out, and allows another at once', () => {
  const code = codeAfterReply('a@example.com', { status: 408, message: '' }, 100_000);
  expect(code).toEqual({ email: 'a@example.com', isSent: false, askedAtMs: 100_000, resendAtMs: 100_000 });
});
