import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { startReader } from '../../src/photo/reader';

test('a reader that ends in mid-photo fails that photo, and any later one', async () => {
  const page = readFileSync(new URL('two-columns.png', import.meta.url));
  const reader = await startReader();
  await Promise.all([expect(reader.read(page)).rejects.toThrow(), reader.close()]);
  await expect(reader.read(page)).rejects.toThrow();
});
