import { BARE_POS, labelTest, LEVEL } from './fields';
import { markHeadings } from './headings';
import { unquoted } from './markup';
import { sample, share, type Row } from './rows';
import { wordsInRun } from './runs';
import { glossSplitterFor, splitGloss } from './split-gloss';
import { isHeadword, isSentence, opensWithGrammar, startsForeign } from './text-kinds';

/** A would-be entry that has not yet met the entry rule. */
export interface Candidate {
  line: number;
  text: string;
  notes: string[];
  skip?: string;
  /** Half of a word that a line break may have cut. */
  cut?: boolean;
}

const STARS = /^[*★☆△▲†+^]{1,4} ?(?=[A-Za-z])|^-(?=[A-Za-z]{3})|[*★☆△▲†]{1,4}$/g;
const OPTIONAL_LEAD = /^\((?:to|an?|the|be|to be)\) ?(?=[A-Za-z])/i;

/** Which lines of this list describe the word above them. */
function continuationTest(content: Row[]): (row: Row) => boolean {
  const texts = sample(content).map((row) => row.text);
  const describes = (text: string) => startsForeign(text) || opensWithGrammar(text) || isSentence(text);
  const isLabelled = labelTest(content);
  const levelsBelow = share(texts, (text) => LEVEL.test(text)) >= 0.2;
  const followers = texts.flatMap((text, index) => (describes(text) ? [] : [texts[index + 1] ?? '']));
  const glossesBelow = share(followers, describes) >= 0.4;
  const posLines = texts.filter((text) => BARE_POS.test(text)).length;
  const labelsBelow =
    posLines >= 2 && texts.some((text, index) => BARE_POS.test(text) && isSentence(texts[index + 1] ?? ''));
  const glossed = share(sample(content), (row) => Boolean(row.beside || splitGloss(row.text).note)) >= 0.5;
  return ({ text, beside }) => {
    if (beside) {
      return false;
    }
    if (opensWithGrammar(text) || /^e\.g\.[ ,:]+[A-Za-z]/.test(text) || isLabelled(text)) {
      return true;
    }
    if ((labelsBelow && BARE_POS.test(text)) || (levelsBelow && LEVEL.test(text))) {
      return true;
    }
    const { head, note } = splitGloss(text);
    return (
      (glossesBelow || glossed) &&
      (startsForeign(text) || (isSentence(head) && (glossesBelow || note === '')))
    );
  };
}

function bareWord(head: string): string {
  return unquoted(head.replace(STARS, '').trim()).replace(OPTIONAL_LEAD, '') || head;
}

function markCutWords(candidates: Candidate[]): void {
  candidates.forEach((first, index) => {
    const second = candidates[index + 1];
    const broken =
      /[a-z][-\u00ad\u2010]$/.test(first.text) && first.notes.every((note) => note.trim() === '');
    if (broken && second?.line === first.line + 1 && /^[a-z]+$/.test(second.text) && isHeadword(first.text)) {
      first.cut = true;
      second.cut = true;
    }
  });
}

/** Cuts the rows into words and notes, and hands each line that only describes a word to that word. */
export function findCandidates(unmarked: Row[]): Candidate[] {
  const rows = markHeadings(unmarked);
  const content = rows.filter((row) => !row.skip);
  const continues = continuationTest(content);
  const split = glossSplitterFor(sample(content).flatMap((row) => (continues(row) ? [] : row.text)));
  const candidates: Candidate[] = [];
  for (const row of rows) {
    const { line, source, text, beside = '', skip } = row;
    const previous = candidates[candidates.length - 1];
    if (skip || text === '') {
      candidates.push({ line, text: source, notes: [], skip });
    } else if (previous && !previous.skip && continues(row)) {
      previous.notes.push(text);
    } else {
      for (const { head, note } of wordsInRun(split(unquoted(text)))) {
        candidates.push({ line, text: bareWord(head), notes: [note, beside] });
      }
    }
  }
  markCutWords(candidates);
  return candidates;
}
