import type { Token } from './recogniser';

/** Words on one line with no wide gap between them. */
export interface Fragment {
  tokens: Token[];
  left: number;
  /** The height on the page of its first word. */
  y: number;
  /** Which of the recogniser's lines it is part of. */
  line: number;
}

export interface Layout {
  /** From left to right, each from top to bottom. */
  columns: Fragment[][];
  /** The usual height of a word, which is the unit for every distance. */
  unit: number;
}

const WIDE_GAP = 1.9;
const NUMBER = /^\(?\d{1,4}[.,)]?$/;

export function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

function middle(token: Token): number {
  return (token.top + token.bottom) / 2;
}

function toFragment(tokens: Token[], line: number): Fragment[] {
  const [first] = tokens;
  return first ? [{ tokens, left: first.left, y: middle(first), line }] : [];
}

function cutWhere(
  tokens: Token[],
  line: number,
  startsNew: (token: Token, before: Token) => boolean,
): Fragment[] {
  const groups: Token[][] = [];
  tokens.forEach((token, index) => {
    const before = tokens[index - 1];
    if (!before || startsNew(token, before)) {
      groups.push([]);
    }
    groups.at(-1)?.push(token);
  });
  return groups.flatMap((group) => toFragment(group, line));
}

/** Where a column's left edge is at this height. It drifts, since a page is seldom square to the camera. */
function edgeAt(column: Fragment[], y: number): number {
  const nearest = [...column].sort((a, b) => Math.abs(a.y - y) - Math.abs(b.y - y)).slice(0, 3);
  return median(nearest.map(({ left }) => left));
}

function stack(fragments: Fragment[], unit: number): Fragment[][] {
  const columns: Fragment[][] = [];
  for (const fragment of [...fragments].sort((a, b) => a.y - b.y)) {
    const offset = (column: Fragment[]) => Math.abs(edgeAt(column.slice(-3), fragment.y) - fragment.left);
    const [closest] = columns
      .filter((column) => offset(column) < 3 * unit)
      .sort((a, b) => offset(a) - offset(b));
    if (closest) {
      closest.push(fragment);
    } else {
      columns.push([fragment]);
    }
  }
  const edge = (column: Fragment[]) => median(column.map(({ left }) => left));
  return columns.sort((a, b) => edge(a) - edge(b));
}

/** Finds the columns of a page from the gaps in its lines. */
export function findLayout(recognised: Token[][]): Layout {
  // Table rules, the edge of the sheet and specks come back as bars or as unsure scraps.
  const lines = recognised.map((line) => line.filter(({ text }) => !/^[|_\\[\]{}]+$/.test(text)));
  const sure = lines.flat().filter(({ text, confidence }) => confidence > 70 && /[a-z]{3}/i.test(text));
  const unit = median(sure.map(({ top, bottom }) => bottom - top));
  const isWide = (token: Token, before: Token) => token.left - before.right > WIDE_GAP * unit;
  const clear = stack(
    lines.flatMap((tokens, line) => cutWhere(tokens, line, isWide)),
    unit,
  );

  // A long entry can run up to the next column, so lines are cut again at the edges that the other lines show.
  const strong = clear.filter((column) => column.length >= Math.max(3, lines.length / 4));
  const onEdge = (token: Token, before: Token) =>
    token.left - before.right > (NUMBER.test(token.text) ? 0 : 0.7 * unit) &&
    !NUMBER.test(before.text) &&
    strong.some((column) => Math.abs(edgeAt(column, middle(token)) - token.left) < 0.6 * unit);
  const fragments = lines.flatMap((tokens, line) =>
    cutWhere(tokens, line, (token, before) => isWide(token, before) || onEdge(token, before)),
  );
  return { columns: stack(fragments, unit), unit };
}
