import { cleanPage, turnedPage } from './clean-page';
import { decodePhoto } from './decode';
import { pageLines } from './page-lines';
import { PhotoError } from './photo-error';
import type { Recogniser, Token } from './recogniser';
import { isEnglish } from './spell';

const UPRIGHT_SHARE = 0.15;
const MOST_TOKENS = 4000;

function countEnglish(lines: Token[][]): number {
  const isSure = ({ text, confidence }: Token) => {
    const word = /[A-Za-z]{4,}/.exec(text)?.[0];
    return confidence >= 75 && word !== undefined && isEnglish(word.toLowerCase());
  };
  return lines.flat().filter(isSure).length;
}

/** The list in a photo, as lines for the list parser. The page is turned until it reads as English. */
export async function readPhoto(file: Buffer, recogniser: Recogniser): Promise<string[]> {
  const photo = await decodePhoto(file);
  const page = photo && (await cleanPage(photo));
  if (!page) {
    return [];
  }
  let best = { lines: [] as Token[][], english: 0 };
  for (const turn of page.turns) {
    const lines = await recogniser.read(await turnedPage(page.image, turn));
    const english = countEnglish(lines);
    best = english > best.english ? { lines, english } : best;
    const scraps = lines.flat().filter(({ text }) => text.length >= 3).length;
    if (english >= Math.max(3, UPRIGHT_SHARE * scraps)) {
      break;
    }
  }
  if (best.lines.flat().length > MOST_TOKENS) {
    throw new PhotoError(413, 'There is too much text in this photo. Take one page at a time.');
  }
  return pageLines(best.lines);
}
