import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import Tesseract from 'tesseract.js';

export interface Token {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Recogniser {
  /** The lines of text in a picture, each from left to right. */
  read(picture: Buffer): Promise<Token[][]>;
}

/** Starts Tesseract on a thread of its own, which lasts as long as the process. */
export async function startRecogniser(): Promise<Recogniser> {
  const data = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    // With no langPath it would download the model, and with a cache it would write to the working folder.
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed job already rejects its promise. Without a handler it would also end the process.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    // Its own search for columns loses some, so it reads straight across and the layout is worked out later.
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
    // A path in the engine's own in-memory file system, on every platform.
    debug_file: '/dev/null',
  });
  return {
    async read(picture) {
      const { data: page } = await worker.recognize(picture, {}, { text: false, blocks: true });
      const lines = (page.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines);
      return lines.map(({ words }) =>
        words.map(({ text, confidence, bbox }) => ({
          text,
          confidence,
          left: bbox.x0,
          right: bbox.x1,
          top: bbox.y0,
          bottom: bbox.y1,
        })),
      );
    },
  };
}
