// Writing the same cards as JSON again and again was two fifths of the work of a request.
import type { EnrichedWord } from '@vocab/core/api/ai';

const OPENING = Buffer.from('{"words":[');
const COMMA = Buffer.from(',');
const CLOSING = Buffer.from(']}');

const encodings = new WeakMap<EnrichedWord, Buffer>();

/** The word as JSON, kept for as long as the word is. */
export function encodeWord(word: EnrichedWord): Buffer {
  const bytes = encodings.get(word) ?? Buffer.from(JSON.stringify(word));
  encodings.set(word, bytes);
  return bytes;
}

export function encodeReply(words: EnrichedWord[]): Buffer<ArrayBuffer> {
  const parts = words.flatMap((word) => [COMMA, encodeWord(word)]).slice(1);
  return Buffer.concat([OPENING, ...parts, CLOSING]);
}
