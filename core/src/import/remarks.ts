// What a teacher or a chatbot says before and after a list.
import { sample, share, type Row } from './rows';
import { splitGloss } from './split-gloss';
import { isSentence, wordCount } from './text-kinds';

const MOST_AT_AN_END = 4;

const markerOf = ({ source }: Row) => source.trim().replace(/^\d+/, '0').slice(0, 2);

/** A run of words may have a capital and a full stop too, but no long stretch between its commas. */
function isProse(text: string): boolean {
  const { head } = splitGloss(text);
  return (
    /^[A-Z]/.test(head) && isSentence(head) && head.split(/[,;]/, 20).some((part) => wordCount(part) > 4)
  );
}

/** The sentences that stand apart from the list at either end. */
export function remarks(rows: Row[]): Row[] {
  const body = sample(rows);
  const lacksMarker = (row: Row) =>
    body.some(
      (other, index) =>
        index < MOST_AT_AN_END &&
        /^[^A-Za-z][^A-Za-z]/.test(markerOf(other)) &&
        markerOf(other) !== markerOf(row) &&
        share(body, (item) => markerOf(item) === markerOf(other)) >= 0.6,
    );
  const isRemark = (row: Row) =>
    !row.beside && (isProse(row.text) || (isSentence(row.text) && lacksMarker(row)));

  function atStartOf(end: Row[]): Row[] {
    const count = end.findIndex((row) => !isRemark(row));
    const [last, next] = [end[count - 1], end[count]];
    return last && next && Math.abs(next.line - last.line) > 1 ? end.slice(0, count) : [];
  }
  return [...atStartOf(rows.slice(0, MOST_AT_AN_END)), ...atStartOf(rows.slice(-MOST_AT_AN_END).reverse())];
}
