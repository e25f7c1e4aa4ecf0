import { withoutMarkup } from './markup';
import { remarks } from './remarks';
import { sample, share, type Row } from './rows';
import { splitGloss } from './split-gloss';
import { startsForeign } from './text-kinds';

export const SKIPPED = {
  title: 'Title',
  heading: 'Heading',
  header: 'Column names',
  divider: 'Divider',
  page: 'Page number',
  setting: 'Export setting',
  total: 'Total row',
  remark: 'Text around the list',
  noWord: 'Nothing in the column of words',
} as const;

const SECTION =
  'unit|lesson|chapter|day|week|part|section|module|level|list|word ?list|sublist|set|group|topic|test|book|stage|' +
  'grade|year|term|theme|band|passage|text|vocabulary|vocab|session|class|review|lektion|unidad|unité|lección|leçon|aula';
const COUNT = 'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve';
const NUMBERED_SECTION = new RegExp(
  `^[-=*~#[(【 ]{0,12}(?:${SECTION})[ _.#-]{0,2}\\d{1,4}[a-z]?(?![a-z\\d])`,
  'i',
);
const NAMED_SECTION = new RegExp(`^(?:${SECTION}) (?:${COUNT}|[a-h]|[ivx]{1,5})(?:$|[:：.]| [-–—])`, 'i');
const ENDS_IN_SECTION = new RegExp(` (?:${SECTION}) ?\\d{1,4}$`, 'i');
const LIST_TITLE = /\b(?:vocab(?:ulary)?|word ?list|words|glossary|(?:spelling|reading) list)\b/i;

const FURNITURE: [RegExp, string][] = [
  [/^#[a-z ]{3,20}:|^sep=.$/, SKIPPED.setting],
  [/^#{1,6} +[^\s|]|^#{2,6}[^\s#]|^\/\/ /, SKIPPED.heading],
  [/^[-–—―_=*~#+.·•|:,;"…─-╿\s]+$|^```/, SKIPPED.divider],
  [
    /^[-–—([ ]{0,3}(?:page |pp?\. ?|第 ?)?\d{1,4}(?: ?(?:of|\/) ?\d{1,4})?(?: ?页)?[-–—)\] ]{0,3}$/i,
    SKIPPED.page,
  ],
  [
    /^([-=*~—])\1+ ?[^-=*~—]{1,80} \1{2,}$|^([-=—])\2{2,}[^-=—]{1,80}\2{3,}$|^【[^【】]{1,40}】$/,
    SKIPPED.heading,
  ],
  [/^[-–—=*~]{1,3} [A-Z] [-–—=*~]{1,3}$/, SKIPPED.heading],
  [/^\d{1,5} (?:words|terms|cards)$|^Terms in this set \(\d{1,5}\)$/, SKIPPED.title],
  [/^\d{1,2}:\d\d.{1,80}:$/, SKIPPED.remark],
  [/^第.{1,6}[单單课課章天周组部节]/, SKIPPED.heading],
];

/** Why a line is not content, where the line alone shows it. */
export function furnitureReason(source: string): string | undefined {
  const line = source.trim();
  const reason = FURNITURE.find(([pattern]) => pattern.test(line))?.[1];
  if (reason !== undefined || line.length > 120) {
    return reason;
  }
  const text = withoutMarkup(line);
  // "Unit 1" with cells after it is a table's first column.
  if (/^[^,;|\t]{1,20}\d(?:\t|[,;|](?! )| \| )[^,;|\t]+[,;|\t]+[^,;|\t]/.test(text)) {
    return undefined;
  }
  const capitalised = /^[A-Z]/.test(text);
  const section = NUMBERED_SECTION.test(text) || (capitalised && NAMED_SECTION.test(text));
  return section || (capitalised && /^[^:：\t]{1,60}[:：]$/.test(text)) ? SKIPPED.heading : undefined;
}

function isLetter(row: Row): boolean {
  return /^[A-Za-z]$/.test(row.text) && !row.beside;
}

/** Single letters are headings only where they lead the words of an alphabetical list. */
function letterHeadings(rows: Row[], glossed: boolean): Row[] {
  const leading = rows.filter(
    (row, index) =>
      isLetter(row) &&
      /[A-Za-z]/.exec(rows[index + 1]?.text ?? '')?.[0].toLowerCase() === row.text.toLowerCase(),
  );
  const notWords = leading.filter((row) => !/[ai]/i.test(row.text));
  const capitals = leading.filter((row) => row.text < 'a').length * 2 >= leading.length;
  if (!(leading.length >= 2 && notWords.length > 0) && !(glossed && capitals && leading.length > 0)) {
    return [];
  }
  const letters = rows.filter((row) => isLetter(row) && row.text < 'a' === capitals);
  // In "I, I, ice" the second is the pronoun.
  return letters.filter((row, index) => row.text !== letters[index - 1]?.text);
}

/** Whether the text has a capital in a list that is written in lower case. */
export function standsOut(text: string, others: Row[]): boolean {
  const isCapitalised = (line: string) => /^[^A-Za-z]{0,8}[A-Z]/.test(line);
  return others.length >= 2 && isCapitalised(text) && share(others, (row) => isCapitalised(row.text)) <= 0.25;
}

/** The line of figures with which a spreadsheet ends. */
function totalRow(rows: Row[]): Row[] {
  const last = rows[rows.length - 1];
  const isTotal =
    last &&
    /^(?:grand )?totals?$/i.test(last.text) &&
    /^\d[\d., ·]*$/.test(last.beside ?? '') &&
    standsOut(last.text, sample(rows.slice(0, -1)));
  return isTotal ? [last] : [];
}

/** The lines above the first word that name the list. */
function titles(rows: Row[]): Row[] {
  const below = sample(rows.slice(1));
  const overTable = share(below, (row) => Boolean(row.beside)) >= 0.9;
  const isTitle = (row: Row, index: number) => {
    const { head, note } = splitGloss(row.text);
    const named =
      index === 0 && /^[A-Z][^,;]* /.test(head.slice(0, 80)) && LIST_TITLE.test(head) && !startsForeign(note);
    const foreign = startsForeign(row.text) && !/[A-Za-z]{3}/.test(row.text.replace(/[A-Z]{3,}/g, ''));
    const caption = index === 0 && overTable && note === '' && head.includes(' ') && standsOut(head, below);
    const endsInSection = ({ source }: Row) => ENDS_IN_SECTION.test(source.trim().slice(-40));
    const numbered = index === 0 && /^[A-Z]/.test(head) && endsInSection(row) && !below.some(endsInSection);
    return !row.beside && (named || foreign || caption || numbered);
  };
  const first = rows.slice(0, 4).findIndex((row, index) => !isTitle(row, index));
  return rows.slice(0, Math.max(first, 0));
}

/** Among words with meanings, a capitalised line with none that alone is bold, or alone opens with a picture. */
function decoratedHeadings(rows: Row[]): Row[] {
  const isBold = ({ source }: Row) => /^[^\w*-]{0,6}\*\*[A-Z][^*]{1,60}\*\*$/.test(source.trim());
  const hasPicture = ({ source }: Row) => /^[\ud83c-\ud83e]/.test(source);
  const others = sample(rows).filter((row) => !isBold(row));
  const picturesAreRare = share(others, (row) => hasPicture(row) && splitGloss(row.text).note !== '') === 0;
  const opensGroup = (row: Row, index: number) => (rows[index - 1]?.line ?? -1) < row.line - 1;
  return rows.filter(
    (row, index) =>
      !row.beside &&
      ((isBold(row) && standsOut(row.text, others)) ||
        (picturesAreRare &&
          hasPicture(row) &&
          opensGroup(row, index) &&
          /^[A-Z][A-Za-z &]*$/.test(row.text))),
  );
}

/** Marks the titles and headings that only the rest of the list gives away. */
export function markHeadings(rows: Row[]): Row[] {
  const content = rows.filter((row) => !row.skip);
  const others = sample(content).filter((row) => !isLetter(row));
  const glossed = share(others, (row) => Boolean(row.beside || splitGloss(row.text).note)) >= 0.6;
  const reasons = new Map<Row, string>();
  letterHeadings(content, glossed).forEach((row) => reasons.set(row, SKIPPED.heading));
  (glossed ? decoratedHeadings(content) : []).forEach((row) => reasons.set(row, SKIPPED.heading));
  remarks(content).forEach((row) => reasons.set(row, SKIPPED.remark));
  titles(content).forEach((row) => reasons.set(row, SKIPPED.title));
  totalRow(content).forEach((row) => reasons.set(row, SKIPPED.total));
  return rows.map((row) => (reasons.has(row) ? { ...row, skip: reasons.get(row) } : row));
}
