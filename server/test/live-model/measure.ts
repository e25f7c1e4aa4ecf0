// Runs a real model at MODEL_URL through the server's own prompt and checks: npm run test:model [-- WORD...]
import { dictionaryCard } from '../../src/enrichment/dictionary/dictionary-card';
import { Library } from '../../src/enrichment/library/library';
import { createChat } from '../../src/enrichment/model/client';
import { writeCard } from '../../src/enrichment/model/write-card';
import { readSettings } from '../../src/settings';

const WORDS = `limpet exculpate gusset interject oxbow perambulate scullery somnolent tureen winsome`.split(
  ' ',
);

const { MODEL_URL: url, MODEL_NAME: name, MODEL_API_KEY: apiKey } = readSettings(process.env);
if (!url) {
  console.error('Set MODEL_URL to a running model server. See docs/cards.md.');
  process.exit(2);
}

const words = process.argv.length > 2 ? process.argv.slice(2) : WORDS;
const chat = createChat({ url, name, apiKey });
const started = performance.now();
let accepted = 0;
let complete = 0;
for (const headword of words) {
  const senses = dictionaryCard(headword, null, new Library([]))?.definitions ?? [];
  const card = await writeCard(chat, { headword, senses, fresh: false });
  accepted += Number(card !== null);
  complete += Number(card !== null && card.examples.length > 0 && card.mnemonic !== null);
  console.log(headword, card ? JSON.stringify(card) : 'rejected');
}
const seconds = (performance.now() - started) / 1000 / words.length;
console.log(
  `${accepted} of ${words.length} accepted, ${complete} with examples and a mnemonic, ${seconds.toFixed(1)} s a word`,
);
process.exitCode = accepted > 0 ? 0 : 1;
