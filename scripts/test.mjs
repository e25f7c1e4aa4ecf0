import { run } from './shell.mjs';
import { systemChromium } from './system-chromium.mjs';

if (!systemChromium) {
  run('npx playwright install chromium');
}
for (const script of ['lint', 'typecheck', 'test:unit', 'test:app', 'test:browser']) {
  run(`npm run ${script}`);
}
