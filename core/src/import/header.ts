import { withoutMarkup } from './markup';
import type { TableRow } from './table';
import { isPlainlyGloss, wordCount } from './text-kinds';

const ENGLISH =
  'english|en|eng|englisch|inglés|ingles|inglês|anglais|inglese|engels|angielski|i̇ngilizce|tiếng anh|английский|英文|英语|英語|영어';
const WORD =
  'head ?words?|words?|terms?|vocab(?:ulary)?|phrases?|expressions?|idioms?|phrasal verbs?|lemma|stem|entry|front|spelling|' +
  'base form|infinitive|wort|vokabel|palabra|palavra|parola|mot|kelime|từ|từ vựng|слово|单词|單詞|單字|单字|词汇|詞彙|生词|词组|短语|英単語|単語|단어';
const OTHER =
  'meanings?|definitions?|def|translations?|gloss|explanation|description|examples?|sentences?|usage|context|notes?|back|' +
  'pos|parts? of speech|word class|type|class|ipa|phonetics?|pronunciation|transcription|synonyms?|antonyms?|level|cefr|' +
  'name|learnable|status|created|tags?|topic|category|unit|book|title|source|date|rank|freq(?:uency)?|count|id|no|nr|number|index|#|№|past|' +
  'chinese|spanish|french|german|russian|japanese|korean|italian|portuguese|vietnamese|turkish|polish|arabic|' +
  'deutsch|español|français|italiano|português|polski|türkçe|nederlands|русский|tiếng việt|' +
  'bedeutung|übersetzung|significado|traducción|tradução|traduction|anlam|nghĩa|phiên âm|перевод|значение|транскрипция|' +
  '(?:中文)?(?:释义|釋義|解释|解釋|意思|含义|词义|翻译|翻譯)|中文|汉语|音标|音標|词性|詞性|例句|序号|编号|笔记|备注|意味|日本語|品詞|뜻|의미';

const named = (names: string) =>
  new RegExp(`^(?:(?:new|target|key|the|example) )?(?:${names})(?:$|[ (/.:]|\\d)`);
const NAMES_ENGLISH = new RegExp(`^(?:${ENGLISH})(?: ?\\(?(?:${WORD})\\)?)?$`);
const NAMES_WORDS = new RegExp(
  `^(?:(?:new|target|key|vocabulary) )?(?:${WORD})(?: ?(?:[/(]|or ).*|:| \\d)?$`,
);
const NAMES_OTHER = named(OTHER);
const MARKDOWN_RULE = /^[|: ]{0,4}-[-|: ]*$/;
const MOST_ROWS_ABOVE_HEADER = 6;

export interface Header {
  row: TableRow;
  /** The columns whose names promise English words, the likeliest first. */
  wordColumns: number[];
  /** False where the row might as well be the first of the data. */
  certain: boolean;
}

/** Whether the line is the rule under the column names of a Markdown table. */
export function isTableRule(source: string | undefined): boolean {
  return source !== undefined && source.includes('|') && MARKDOWN_RULE.test(source.trim());
}

export function namesEnglish(text: string): boolean {
  return NAMES_ENGLISH.test(text.trim().toLowerCase());
}

export function namesWords(text: string): boolean {
  return namesEnglish(text) || NAMES_WORDS.test(text.trim().toLowerCase());
}

/** Whether the two texts are the names of a word and of its meaning. */
export function isNamePair(first: string, second: string): boolean {
  return namesWords(first) && wordCount(second) === 1 && NAMES_OTHER.test(second.toLowerCase());
}

function readHeader(row: TableRow, below: TableRow | undefined): Header | null {
  const names = row.cells
    .slice(0, 100)
    .map((cell) => withoutMarkup(cell.slice(0, 60)).toLowerCase().replace(/_/g, ' '));
  const columnsNamed = (pattern: RegExp) =>
    names.flatMap((name, index) => (wordCount(name) <= 4 && pattern.test(name) ? [index] : []));
  const wordColumns = [...columnsNamed(NAMES_ENGLISH), ...columnsNamed(NAMES_WORDS)];
  const known = new Set([...wordColumns, ...columnsNamed(NAMES_OTHER)]);
  const filled = names.filter(Boolean);
  // "word, 单词" is an entry with its translation, not two names for one column.
  const translated =
    filled.length === 2 &&
    wordColumns.length === 2 &&
    /^[a-z]/.test(row.cells[0] ?? '') &&
    columnsNamed(NAMES_ENGLISH).length === 0;
  // A name that stands in the next row too is data, like the languages in a Google Translate export.
  const repeated = [...known].some((column) => row.cells[column] === below?.cells[column]);
  // A typed run such as "word, meaning, oak, elm" only looks like column names.
  const run =
    row.source.includes(', ') && known.size < filled.length && below?.cells.length !== row.cells.length;
  if (repeated || run || (translated && !isTableRule(below?.source))) {
    return null;
  }
  const certain = known.size >= 2 && known.size * (wordColumns.length > 0 ? 3 : 1.3) >= filled.length;
  if (isTableRule(below?.source) || certain) {
    return { row, wordColumns, certain: true };
  }
  const capitalised = wordColumns.some((column) => /^[^a-z]/.test(row.cells[column] ?? ''));
  const plausible = wordColumns.length > 0 && filled.length > 1 && (capitalised || filled.length > 2);
  const describes = (name: string, index: number) =>
    !known.has(index) && (isPlainlyGloss(name) || wordCount(name) > 3);
  return plausible && !names.some(describes) ? { row, wordColumns, certain: false } : null;
}

/** The row of column names. Only rows narrower than it, such as a title, may stand above it. */
export function findHeader(rows: TableRow[]): Header | null {
  let widest = 0;
  let seen = 0;
  for (const [index, row] of rows.entries()) {
    const width = row.cells.filter(Boolean).length;
    const header = width > Math.max(widest, 1) ? readHeader(row, rows[index + 1]) : null;
    if (header && (header.certain || widest <= 1)) {
      return header;
    }
    widest = Math.max(widest, width);
    seen += row.skip ? 0 : 1;
    if (seen > MOST_ROWS_ABOVE_HEADER) {
      break;
    }
  }
  return null;
}
