import type { GreyImage } from './decode';
import { median } from './layout';

const INK_LEVEL = 220;
const SMALLEST_LETTER = 6;
const LETTERS_IN_A_RULE = 10;

interface Blot {
  /** Its stretch of the list of ink pixels. */
  from: number;
  to: number;
  /** The longer side of its box. */
  extent: number;
}

/** Whitens the lines of a table and the edges of the sheet: joined ink that is far longer than any letter. */
export function eraseRules({ pixels, width, height }: GreyImage): GreyImage {
  const unseen = Buffer.from(pixels);
  const ink = new Int32Array(pixels.length);
  const neighbours = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const blots: Blot[] = [];
  let count = 0;
  const collect = (index: number) => {
    if (index >= 0 && index < unseen.length && (unseen[index] ?? 255) < INK_LEVEL) {
      unseen[index] = 255;
      ink[count++] = index;
    }
  };

  for (let start = 0; start < pixels.length; start += 1) {
    if ((unseen[start] ?? 255) >= INK_LEVEL) {
      continue;
    }
    const from = count;
    collect(start);
    let [left, right, bottom] = [width, 0, start];
    for (let next = from; next < count; next += 1) {
      const index = ink[next] ?? start;
      left = Math.min(left, index % width);
      right = Math.max(right, index % width);
      bottom = Math.max(bottom, index);
      neighbours.forEach((offset) => collect(index + offset));
    }
    const extent = Math.max(right - left, (bottom - start) / width);
    if (extent >= SMALLEST_LETTER) {
      blots.push({ from, to: count, extent });
    }
  }

  const longest = Math.max(
    LETTERS_IN_A_RULE * median(blots.map(({ extent }) => extent)),
    Math.max(width, height) / 12,
  );
  const erased = Buffer.from(pixels);
  for (const { from, to } of blots.filter(({ extent }) => extent > longest)) {
    ink.subarray(from, to).forEach((index) => (erased[index] = 255));
  }
  return { pixels: erased, width, height };
}
