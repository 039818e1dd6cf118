import { expect, it } from 'vitest';
import { device } from './testing/device';
import { UserKeys } from './user-keys';

it("names only its own user's values, though one id begins another", async () => {
  for (const key of ['a/draft', 'ab/draft', 'b/case/c1']) device.setKey(key, '{}');
  expect(await new UserKeys('a').names()).toEqual(['draft']);
});
