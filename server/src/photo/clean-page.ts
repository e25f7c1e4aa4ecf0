import { edit, toGrey, type GreyImage } from './decode';
import { eraseRules } from './erase-rules';

const PAPER_SAMPLE_SIDE = 300;
const PAPER_WINDOW = 13;
const INK_SAMPLE_SIDE = 900;
const GRAIN_LEVEL = 232;
const INK_LEVEL = 205;
const MOST_INK_POINTS = 8000;
const MOST_TILT = 25;
const SMALL_SIDE = 1600;

interface CleanPage {
  image: GreyImage;
  /** The clockwise turns that may set the text upright, the likeliest first. */
  turns: number[];
}

function shrink(image: GreyImage, side: number): Promise<GreyImage> {
  return toGrey(edit(image).resize(side, side, { fit: 'inside', withoutEnlargement: true }));
}

/** The page without its text. A median keeps the edges of shadows and of the sheet, where a blur would smear them. */
async function paperOf(image: GreyImage, size: GreyImage): Promise<GreyImage> {
  const small = await shrink(image, PAPER_SAMPLE_SIDE);
  const window = Math.min(PAPER_WINDOW, small.width, small.height);
  const paper = await toGrey(edit(small).median(window));
  return toGrey(edit(paper).resize(size.width, size.height, { fit: 'fill', kernel: 'linear' }));
}

/** True for a blackboard or a screen in dark mode. */
async function hasLightText(image: GreyImage): Promise<boolean> {
  const small = await shrink(image, INK_SAMPLE_SIDE / 2);
  const paper = await paperOf(small, small);
  let balance = 0;
  small.pixels.forEach((value, index) => {
    const difference = value - (paper.pixels[index] ?? value);
    balance += Math.abs(difference) > 12 ? difference : 0;
  });
  return balance > 0;
}

/** Divides the page by its paper, which lifts shadows and dim light. */
async function evenlyLit(image: GreyImage): Promise<GreyImage> {
  const { pixels, width, height } = await toGrey(edit(await paperOf(image, image)).negate());
  const overlay = { input: pixels, raw: { width, height, channels: 1 }, blend: 'colour-dodge' } as const;
  const lit = await toGrey(edit(image).composite([overlay]));
  // The paper's grain goes white, or on a near-empty page the recogniser would take it for print.
  return toGrey(edit(lit).linear(255 / GRAIN_LEVEL));
}

function inkPoints({ pixels, width }: GreyImage): [number, number][] {
  const dark: number[] = [];
  pixels.forEach((value, index) => {
    if (value < INK_LEVEL) {
      dark.push(index);
    }
  });
  const step = Math.ceil(dark.length / MOST_INK_POINTS);
  return dark
    .filter((_, order) => order % step === 0)
    .map((index) => [index % width, Math.floor(index / width)]);
}

/** How sharply the ink falls into horizontal lines once the page is turned by this angle. */
function lineContrast(points: [number, number][], degrees: number): number {
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  const rows = new Int32Array(4 * INK_SAMPLE_SIDE);
  for (const point of points) {
    const row = Math.round(point[0] * sin + point[1] * cos) + 2 * INK_SAMPLE_SIDE;
    rows[row] = (rows[row] ?? 0) + 1;
  }
  // Roots, so that one long rule or the edge of the sheet can't outweigh many lines of text.
  return rows.reduce((sum, count, row) => sum + (Math.sqrt(count) - Math.sqrt(rows[row - 4] ?? 0)) ** 2, 0);
}

function bestTurn(points: [number, number][], around: number): { turn: number; contrast: number } {
  const best = (turns: number[]) =>
    turns
      .map((turn) => ({ turn, contrast: lineContrast(points, turn) }))
      .reduce((a, b) => (b.contrast > a.contrast ? b : a));
  const rough = best(Array.from({ length: 2 * MOST_TILT + 1 }, (_, index) => around + index - MOST_TILT));
  return best([0, -0.5, -0.25, 0.25, 0.5].map((offset) => rough.turn + offset));
}

/** Dark text on white, with the ways in which it may lie. Null for a blank page. */
export async function cleanPage(photo: GreyImage): Promise<CleanPage | null> {
  const positive = (await hasLightText(photo)) ? await toGrey(edit(photo).negate()) : photo;
  const image = eraseRules(await evenlyLit(positive));
  const points = inkPoints(await shrink(image, INK_SAMPLE_SIDE));
  if (points.length === 0) {
    return null;
  }
  const level = bestTurn(points, 0);
  const sideways = bestTurn(points, 90);
  const turns =
    level.contrast >= sideways.contrast
      ? [level.turn, level.turn + 180, sideways.turn + 180, sideways.turn]
      : [sideways.turn + 180, sideways.turn, level.turn, level.turn + 180];
  return { image, turns };
}

/** The page as a file for the recogniser, which reads small print better when it is enlarged. */
export async function turnedPage(image: GreyImage, turn: number): Promise<Buffer> {
  const scale = Math.min(2, Math.max(1, SMALL_SIDE / Math.max(image.width, image.height)));
  const enlarged = await toGrey(edit(image).resize(Math.round(image.width * scale)));
  return edit(enlarged)
    .rotate(turn, { background: 'white' })
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}
