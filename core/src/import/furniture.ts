import { withoutWordLabels } from './fields';
import { isNamePair } from './header';
import { furnitureReason, SKIPPED } from './headings';
import { markWrapping } from './messages';
import { rewritten, sample, share, type Row } from './rows';
import { splitGloss } from './split-gloss';

const LABELLED_RUN =
  /^([^:：;\t]{1,120})[:：] ?([a-z][a-z' -]{0,49}(?:\([^()]{1,40}\)|[-–—=] [^,;]{1,40})?[,;，、] ?[a-z].*)$/;
const NAMES_A_LIST = /^(?:[A-Z][a-z']{1,12} (?:words|vocabulary|vocab)|Words|Vocabulary|Vocab)$/;
const SPEAKS_OF_WORDS =
  /(?:^| )(?:words|vocab(?:ulary)?|verbs|phrases|palabras|palavras|parole|mots|wörter|kelimeler|từ mới|слова)(?: |$)|单词|単語|단어/i;
const NOTE_PROPERTY = /^(?:title|tags|aliases|date|created):/;
const MOST_PROPERTY_LINES = 40;

/** A spreadsheet that opened a CSV as one column saves each of its lines in quotes. */
function unwrapped(rows: Row[]): Row[] {
  const isWrapped = ({ source }: Row) =>
    /^".*[,;].*"$/.test(source.slice(0, 200) + source.slice(200).slice(-1)) &&
    !source.slice(1, -1).replace(/""/g, '').includes('"');
  if (rows.length < 2 || !sample(rows).every(isWrapped)) {
    return rows;
  }
  return rows.map((row) => {
    const source = isWrapped(row) ? row.source.slice(1, -1).replace(/""/g, '"') : row.source;
    return rewritten(row, source);
  });
}

/** How many rows the properties at the top of a Markdown note take. */
function frontMatterLength(rows: Row[]): number {
  const [first, ...rest] = rows.slice(0, MOST_PROPERTY_LINES).map((row) => row.source.trim());
  const end = rest.indexOf('---');
  const isFrontMatter =
    first === '---' && end > 0 && rest.slice(0, end).some((line) => NOTE_PROPERTY.test(line));
  return isFrontMatter ? end + 2 : 0;
}

const namesList = (label: string) => NAMES_A_LIST.test(label) || furnitureReason(label) === SKIPPED.heading;

/** "Unit 1: oak, elm" is a heading and its words. So is "Words for Monday: oak, elm", where no meanings stand around it. */
function partHeading(row: Row, glossed: boolean): Row[] {
  const [, label, run] = LABELLED_RUN.exec(row.source) ?? [];
  if (
    label &&
    run &&
    (namesList(label) || (!glossed && label.includes(' ') && SPEAKS_OF_WORDS.test(label)))
  ) {
    return [{ ...rewritten(row, label), skip: SKIPPED.heading }, rewritten(row, run)];
  }
  return [
    { line: row.line, source: row.source, text: row.text, skip: row.skip ?? furnitureReason(row.source) },
  ];
}

/** Marks the rows that hold no words, whatever the shape of the list turns out to be. */
export function markFurniture(lines: Row[]): Row[] {
  const properties = frontMatterLength(lines);
  const rows = markWrapping(withoutWordLabels(unwrapped(lines)));
  const others = sample(rows).filter(({ source }) => !SPEAKS_OF_WORDS.test(source.slice(0, 120)));
  const glossed = share(others, ({ source }) => splitGloss(source.slice(0, 200)).note !== '') >= 0.5;
  return rows.flatMap((row, index) =>
    index < properties ? [{ ...row, skip: SKIPPED.setting }] : partHeading(row, glossed),
  );
}

/** Skips "Word - Meaning" at the top of a list that has no columns. */
export function markNamePair(rows: Row[]): Row[] {
  const first = rows.find((row) => !row.skip);
  const { head, note } = splitGloss(first?.source ?? '');
  return isNamePair(head, note)
    ? rows.map((row) => (row === first ? { ...row, skip: SKIPPED.header } : row))
    : rows;
}
