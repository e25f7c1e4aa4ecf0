import { parseList } from './parse-list';
import { sizeFault } from './size';
import { VERBATIM_HEADING } from './verbatim';

interface NotedWord {
  text: string;
  note: string | null;
}

function readsBack(text: string, words: NotedWord[]): boolean {
  const { entries, question } = parseList(text);
  return (
    question === null &&
    entries.length === words.length &&
    entries.every(
      (entry, index) =>
        entry.kind === 'word' && entry.text === words[index]?.text && entry.note === words[index].note,
    )
  );
}

/**
 * Words that parseList offered, as text that it reads back to the same words and notes, with no question asked.
 * A heading is added only where the bare lines would be read another way.
 */
export function writeList(words: NotedWord[]): string {
  const plain = words.map(({ text, note }) => (note ? `${text}\t${note}` : text)).join('\n');
  return !sizeFault(plain) && readsBack(plain, words) ? plain : `${VERBATIM_HEADING}\n${plain}`;
}
