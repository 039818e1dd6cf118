import { expect, it } from 'vitest';
import { isValidEmail, readCode } from './email';

it.each(['user@example.com', '  A.b-c_d+tag@Mail.Example.CO.uk ', '1@2.io', 'a@xn--mller-kva.de'])(
  'accepts "%s"',
  (text) => {
    expect(isValidEmail(text)).toBe(true);
  },
);

it.each(['', 'abc@host', 'a@b.', 'a@.b', 'a@b..c', '@b.c', 'a b@c.d', 'a@b@c.d', '.a@b.c', 'a..b@c.d', 'a@-b.c'])(
  'rejects "%s"',
  (text) => expect(isValidEmail(text)).toBe(false),
);

it('rejects an address longer than mail allows', () => {
  expect(isValidEmail(`${'a'.repeat(1e6)}@example.com`)).toBe(false);
});

it('reads a code as it is pasted', () => {
  for (const text of ['123456', ' 123 456\n', '123-456', '１２３４５６']) expect(readCode(text)).toBe('123456');
  for (const text of ['', '12345', '12345678', '12345a']) expect(readCode(text)).toBeNull();
});
