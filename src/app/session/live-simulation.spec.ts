import { afterEach, expect, it, vi } from 'vitest';
import { NEW_CASE } from '../../sim/settings/fields';
import { LiveSimulation } from './live-simulation';

afterEach(() => vi.unstubAllGlobals());

it('runs while any page shows it, in whatever order they come and go', () => {
  vi.stubGlobal('requestAnimationFrame', vi.fn());
  vi.stubGlobal('cancelAnimationFrame', vi.fn());
  const live = new LiveSimulation(NEW_CASE, { eventLogged: vi.fn(), timePassed: vi.fn(), stopped: vi.fn() });
  const [newPage, oldPage] = [{}, {}];
  live.setOnScreen(newPage, true);
  live.setOnScreen(oldPage, true);
  live.setOnScreen(oldPage, false);
  expect(live.isRunning()).toBe(true);
  live.setOnScreen(newPage, false);
  expect(live.isRunning()).toBe(false);
});
