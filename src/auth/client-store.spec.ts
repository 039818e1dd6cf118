import { expect, it, vi } from 'vitest';
import { ClientStore } from './client-store';
import { MemoryStorage } from './testing/memory-storage';

it("takes only the removal of the session for its end, and not of the client's other keys", () => {
  const storage = new MemoryStorage([['verifier', 'x']]);
  const endSession = vi.fn();
  const store = new ClientStore(storage, 'session', endSession);
  store.removeItem('verifier');
  expect(storage.size).toBe(0);
  expect(endSession).not.toHaveBeenCalled();
  store.removeItem('session');
  expect(endSession).toHaveBeenCalledOnce();
});
