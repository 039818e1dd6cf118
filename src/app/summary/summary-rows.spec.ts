import { expect, it } from 'vitest';
import { entriesOf } from './log-entries';
import { describeRun, formatClock, rowOf } from './summary-rows';

const set = (tS, field, from, to) => ({ tS, kind: 'setting', field, from: String(from), to: String(to) });
const volume = (tS, from, to) => [
  set(tS, 'tidalVolumeMl', from, to),
  { ...set(tS, 'lowVteMl', from / 2, to / 2), isAutomatic: true },
];
const peep = (tS, from, to) => set(tS, 'peepCmH2O', from, to);
const alarm = (tS) => ({ tS, kind: 'alarm', field: 'lowVte', from: 'off', to: 'on' });
const hold = (tS) => ({ tS, kind: 'hold', field: 'inspiratory', from: '5', to: '15' });

const rowsOf = (events, volumeUnit = 'mL') => entriesOf(events).map((entry) => rowOf(entry, volumeUnit));
const titlesOf = (events) => rowsOf(events).map(({ title }) => title);

it('makes one change of ten steps, with the limit that followed it', () => {
  const steps = Array.from({ length: 10 }, (_, n) => volume(61 + n, 500 - 10 * n, 490 - 10 * n)).flat();
  expect(rowsOf(steps)).toEqual([
    {
      time: '1:01',
      title: 'Tidal volume',
      detail: '500 mL → 400 mL',
      sideEffect: 'Low Vte limit followed: 250 mL → 200 mL',
    },
  ]);
  expect(rowsOf(steps, 'L')[0].sideEffect).toBe('Low Vte limit followed: 0.250 L → 0.200 L');
});

it('carries a run past an alarm, which comes after it', () => {
  expect(rowsOf([peep(1, 5, 6), alarm(2), peep(3, 6, 7)])).toMatchObject([
    { detail: '5 cmH₂O → 7 cmH₂O' },
    { title: 'Low Vte', priority: 'medium' },
  ]);
});

it('ends a run at a hold, another setting or more than 5 s', () => {
  expect(titlesOf([peep(1, 5, 6), hold(2), peep(3, 6, 7)])).toEqual(['PEEP', 'Inspiratory hold', 'PEEP']);
  expect(titlesOf([peep(1, 5, 6), set(2, 'setRate', 15, 16), peep(3, 6, 7)])).toEqual(['PEEP', 'Set rate', 'PEEP']);
  expect(titlesOf([peep(1, 5, 6), peep(6, 6, 7)])).toEqual(['PEEP']);
  expect(titlesOf([peep(1, 5, 6), peep(6.1, 6, 7)])).toEqual(['PEEP', 'PEEP']);
});

it('shows how far a change went that was taken back', () => {
  const [row] = rowsOf([...volume(1, 500, 600), ...volume(2, 600, 1000), ...volume(3, 1000, 500)]);
  expect(row).toEqual({ time: '0:01', title: 'Tidal volume', detail: '500 mL → 1000 mL → 500 mL' });
  expect(rowsOf([set(1, 'mode', 'PSV', 'CPAP'), set(2, 'mode', 'CPAP', 'PSV')])[0].detail).toBe('PSV → CPAP → PSV');
});

it("counts a limit that the user set as the user's own change", () => {
  expect(titlesOf([...volume(1, 500, 400), set(2, 'lowVteMl', 200, 300)])).toEqual(['Tidal volume', 'Low Vte limit']);
});

it('outlines a run in a line', () => {
  const events = [...volume(1, 500, 490), ...volume(2, 490, 480), peep(3, 5, 6), hold(4)];
  expect(describeRun({ durationS: 125, events }).replace(/\s/g, ' ')).toBe('2:05 · 2 changes · 1 hold · no alarms');
});

it('shows hours only from an hour on', () => {
  expect([59.99, 3599, 3661].map(formatClock)).toEqual(['0:59', '59:59', '1:01:01']);
});
