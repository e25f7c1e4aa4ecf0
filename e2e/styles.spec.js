// Jest leaves class names out, so this checks the stylesheet that the phones are given.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { expect, test } from '@playwright/test';

const fromApp = createRequire(new URL('../mobile/package.json', import.meta.url));
const palette = fromApp('./src/styles/palette.json');

test('on a phone, targets are 44 points and both themes have their colours', async () => {
  const from = fromApp.resolve('./src/styles/app.css');
  const { css } = await fromApp('postcss')([fromApp('@tailwindcss/postcss')()]).process(
    readFileSync(from, 'utf8'),
    { from },
  );
  const sheet = fromApp('react-native-css/compiler').compile(css, {}).stylesheet();
  const rules = new Map(sheet.s);

  expect(rules.get('min-h-11')[0].d).toEqual([{ minHeight: 44 }]);
  expect(rules.get('text-body')[0].d).toEqual([{ fontSize: 15 }]);
  expect(JSON.stringify(sheet.s)).not.toContain('lineHeight');
  expect(new Map(sheet.vr).get('card')).toEqual([
    [palette.dark.card, [['=', 'prefers-color-scheme', 'dark']]],
    [palette.light.card],
  ]);
});
