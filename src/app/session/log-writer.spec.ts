import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { LogWriter } from './log-writer';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startWriter() {
  const [events, stored] = [[], []];
  const writer = new LogWriter({ saveLog: async (log) => stored.push(log) }, () => events.join());
  const log = (event) => {
    events.push(event);
    writer.writeSoon();
  };
  return { writer, log, stored };
}

it('stores the events of one tap together, after it', async () => {
  const { log, stored } = startWriter();
  log('a');
  log('b');
  expect(stored).toEqual([]);
  await vi.runAllTimersAsync();
  log('c');
  await vi.runAllTimersAsync();
  expect(stored).toEqual(['a,b', 'a,b,c']);
});

it('takes the waiting events along in a write that cannot wait', async () => {
  const { writer, log, stored } = startWriter();
  log('a');
  writer.write();
  expect(stored).toEqual(['a']);
  await vi.runAllTimersAsync();
  expect(stored).toEqual(['a']);
});
