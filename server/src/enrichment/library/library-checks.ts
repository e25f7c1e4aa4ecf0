import { basename } from 'node:path';

import { HEADWORD_FAULT_TEXT, headwordFault, normaliseHeadword } from '@vocab/core/headword';

import { ipaFault } from '../../english/ipa';
import { pronounce } from '../../english/pronounce';
import { wordsOf } from '../../english/words';
import { cardFaults } from '../card-checks';
import { type CardFile, compareLines, headwordOfLine, type LibraryCard, parseCardLine } from './card-file';

interface LibraryFault {
  path: string;
  line: number;
  headword: string;
  message: string;
}

const RUN_LENGTH = 5;
const MAX_RUN_SHARE = 0.01;
/** In a single file, 1% is one card, and two cards may share a turn of phrase by chance. */
const ALWAYS_ALLOWED_RUNS = 3;

function runsOf(text: string): Set<string> {
  const words = wordsOf(text);
  return new Set(
    words.slice(RUN_LENGTH - 1).map((_, index) => words.slice(index, index + RUN_LENGTH).join(' ')),
  );
}

/** Runs of words so common among the texts that they betray a template. */
function stockRuns(texts: string[]): string[] {
  const counts = new Map<string, number>();
  for (const run of texts.flatMap((text) => [...runsOf(text)])) {
    counts.set(run, (counts.get(run) ?? 0) + 1);
  }
  const limit = Math.max(ALWAYS_ALLOWED_RUNS, texts.length * MAX_RUN_SHARE);
  return [...counts].filter(([, count]) => count > limit).map(([run]) => run);
}

function entryFaults({ headword, ipa }: LibraryCard): string[] {
  const broken = headwordFault(headword);
  if (broken || headword !== normaliseHeadword(headword)) {
    return [`headword: ${HEADWORD_FAULT_TEXT[broken ?? 'characters']}`];
  }
  if (headword.includes(' ') && !ipa?.includes('ˈ')) {
    return ['IPA: a phrase must give its own, with its main stress'];
  }
  if (ipa === null) {
    return pronounce(headword, null) === null ? ['IPA: not in CMUdict, so the card must give its own'] : [];
  }
  const fault = ipaFault(ipa);
  return fault ? [`IPA: ${fault}`] : [];
}

/** Checks `files`. Their headwords must not stand in `otherFiles` either. May and may are two headwords. */
export function libraryFaults(files: CardFile[], otherFiles: CardFile[] = []): LibraryFault[] {
  const firstPlaces = new Map<string, string>(
    otherFiles.flatMap(({ path, lines }) =>
      lines.map((text, index) => [headwordOfLine(text), `${basename(path)}:${index + 1}`]),
    ),
  );
  const cards = files.flatMap(({ lines }) => lines.flatMap((line) => parseCardLine(line) ?? []));
  const stock = {
    mnemonic: stockRuns(cards.map((card) => card.mnemonic ?? '')),
    examples: stockRuns(cards.flatMap((card) => card.examples)),
  };
  const stockFaults = (field: keyof typeof stock, texts: string[]) =>
    stock[field]
      .filter((run) => texts.some((text) => runsOf(text).has(run)))
      .map((run) => `${field}: "${run}" stands in too many cards`);

  function lineFaults(text: string, previous: string | undefined): string[] {
    const card = parseCardLine(text);
    if (!card) {
      return ['a card has 7 or 8 fields, separated by " | "'];
    }
    const earlier = firstPlaces.get(card.headword);
    return [
      ...(earlier ? [`headword: also at ${earlier}`] : []),
      ...(previous !== undefined && compareLines(previous, text) > 0
        ? ['out of order: run with --sort']
        : []),
      ...entryFaults(card),
      ...cardFaults(card.headword, card).map(({ field, message }) => `${field}: ${message}`),
      ...stockFaults('mnemonic', [card.mnemonic ?? '']),
      ...stockFaults('examples', card.examples),
    ];
  }

  return files.flatMap(({ path, lines }) =>
    lines.flatMap((text, index) => {
      const place = { path, line: index + 1, headword: headwordOfLine(text) };
      const messages = lineFaults(text, lines[index - 1]);
      firstPlaces.set(place.headword, `${basename(path)}:${place.line}`);
      return messages.map((message) => ({ ...place, message }));
    }),
  );
}
