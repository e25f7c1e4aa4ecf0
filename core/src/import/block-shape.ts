// Lists that give each word a paragraph or a heading of its own, as dictionaries and chatbots do.
import { fieldKindsOf } from './fields';
import { SKIPPED } from './headings';
import { isNumbered, plainText } from './markup';
import { sample, share, type Row } from './rows';
import { EVERY_ENTRY, type Shape } from './shape';
import { splitGloss } from './split-gloss';
import { isHeadword, isSentence, wordCount } from './text-kinds';

type Block = [Row, ...Row[]];
type KindOf = ReturnType<typeof fieldKindsOf>;

const HASHES = /^ ?#{1,6} /;
const MOST_LINES_OF_A_DEFINITION = 3;

const rankOf = (row: Row) => HASHES.exec(row.source)?.[0].trim().length ?? 0;
const isHeading = (row: Row) => rankOf(row) > 0;
const isIndented = (row: Row) => /^(?: {2}|\t)/.test(row.source);
const textOf = (row: Row) => (row.skip ? plainText(row.source.replace(HASHES, '')) : row.text);

function splitBlocks(rows: Row[], kindOf: KindOf): Block[] {
  const blocks: Block[] = [];
  rows.forEach((row, index) => {
    const open = blocks[blocks.length - 1];
    const belongs = ([first, second]: Block) =>
      (row.line <= (rows[index - 1]?.line ?? 0) + 1 &&
        (isIndented(row) || !isIndented(rows[index + 1] ?? row))) ||
      kindOf(textOf(row)) !== null ||
      (isIndented(row) && !isIndented(first)) ||
      (isHeading(first) && !second && !isIndented(rows[index + 1] ?? row));
    if (
      open &&
      !isHeading(row) &&
      ![row, open[0]].some(({ skip }) => skip === SKIPPED.divider) &&
      belongs(open)
    ) {
      open.push(row);
    } else {
      blocks.push([row]);
    }
  });
  return blocks;
}

/** How sure it is that the block is one word and its description. Any later line that may be a word rules that out. */
function evidence([first, ...rest]: Block, kindOf: KindOf): 'plain' | 'likely' | null {
  const { head } = splitGloss(textOf(first));
  const texts = rest.map(textOf);
  const [opening] = texts;
  if (opening === undefined || !isHeadword(head) || (first.skip && !isHeading(first))) {
    return null;
  }
  const openingKind = kindOf(opening);
  const mayBeWord = (row: Row, index: number) => {
    const text = texts[index] ?? '';
    const own = splitGloss(text);
    const describedAlike = openingKind !== null && kindOf(texts[index + 1] ?? '') === openingKind;
    const marked = isNumbered(row.source) || (row.source !== row.text && row.source[0] === first.source[0]);
    return (
      kindOf(text) === null &&
      isHeadword(own.head) &&
      (own.note !== '' || wordCount(own.head) <= 2 || describedAlike || marked)
    );
  };
  const isRun = (text: string) =>
    kindOf(text) === null && !isSentence(text) && text.split(/[,;]/, 3).length > 2;
  if (rest.some(mayBeWord) || texts.some(isRun)) {
    return null;
  }
  if (openingKind !== null) {
    return 'plain';
  }
  if (rest.length > MOST_LINES_OF_A_DEFINITION) {
    return null;
  }
  if (texts.every((text) => isSentence(text) || kindOf(text) !== null)) {
    return 'plain';
  }
  const headsPhrases = isHeading(first) || (/^[A-Z]/.test(head) && /^[a-z]/.test(opening));
  return !headsPhrases && wordCount(opening) > wordCount(head) ? 'likely' : null;
}

function folded([first, ...rest]: Block): Row {
  return {
    line: first.line,
    source: first.source,
    text: textOf(first),
    beside: rest.map(textOf).join(' · '),
  };
}

export function blockShape(rows: Row[]): Shape | null {
  const kindOf = fieldKindsOf(rows.filter((row) => !row.skip));
  const sampled = sample(rows);
  const described = splitBlocks(sampled, kindOf).filter((block) => evidence(block, kindOf));
  // A heading is a word only where most words are headings of its rank.
  const ranks = described.map(([first]) => rankOf(first)).sort();
  const usualRank = ranks[ranks.length >> 1];
  const isEntry = (block: Block) => rankOf(block[0]) === usualRank && evidence(block, kindOf) !== null;
  const entries = described.filter(isEntry);
  if (entries.length < 2 || entries.flat().length < 0.6 * sampled.filter((row) => !row.skip).length) {
    return null;
  }
  const byBlock = {
    id: 'blocks',
    label: 'First line of each group',
    rows: () => splitBlocks(rows, kindOf).flatMap((block) => (isEntry(block) ? [folded(block)] : block)),
  };
  const sure = share(entries, (block) => evidence(block, kindOf) === 'plain') >= 0.5;
  return {
    layouts: [byBlock, { ...EVERY_ENTRY, rows: () => rows }],
    question: sure ? null : 'The lines seem to come in groups. Is only the first line of a group a word?',
  };
}
