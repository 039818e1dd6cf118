import { expect, it } from 'vitest';
import { checkedText, nameOfCopy, nameProblem } from './case-text';

it.each(['\u200b', '\u200d\u2060 \u00ad', '\u3164', '\u2800', '\u202e\u0007', '\ufe0f', '\u0301'])(
  'refuses the name %j as invisible',
  (name) => expect(nameProblem(name)).toMatch('invisible'),
);

it.each(['7', '?', '喘息', 'می\u200cخواهم', '👩\u200d⚕\ufe0f', ` ${'🫁'.repeat(60)} `])('accepts the name %j', (name) =>
  expect(nameProblem(name)).toBeNull(),
);

it('holds a name to 1 to 60 characters, and notes to 500', () => {
  expect(() => checkedText({ name: ' \n', notes: '' })).toThrow('Enter a name of 1 to 60');
  expect(() => checkedText({ name: 'x'.repeat(61), notes: '' })).toThrow('has 61 characters; the limit is 60');
  expect(() => checkedText({ name: 'x', notes: 'x'.repeat(501) })).toThrow('have 501 characters; the limit is 500');
  expect(checkedText({ name: 'x', notes: 'x'.repeat(500) }).notes).toHaveLength(500);
});

it.each([
  ['ARDS', [], 'ARDS (copy)'],
  ['ARDS', ['ARDS (copy)', 'ARDS (copy 2)'], 'ARDS (copy 3)'],
  ['ARDS (copy)', ['ARDS (copy)'], 'ARDS (copy 2)'],
  ['ARDS (copy 2)', ['ARDS (copy)', 'ARDS (copy 2)'], 'ARDS (copy 3)'],
  [`${'x'.repeat(52)} severe`, [], `${'x'.repeat(52)} (copy)`],
  ['🫁'.repeat(60), [], `${'🫁'.repeat(53)} (copy)`],
  ['🫁'.repeat(60), [`${'🫁'.repeat(53)} (copy)`], `${'🫁'.repeat(51)} (copy 2)`],
])('names a copy of %j beside %j', (name, taken, expected) => {
  expect(nameOfCopy(name, new Set(taken))).toBe(expected);
});
