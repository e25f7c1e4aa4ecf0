import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { MAX_IMPORT_BYTES } from '../limits';
import { TOO_LARGE_TEXT, UnreadableListError } from './unreadable-list-error';

// The first match wins. Signatures come last, for a file that was only renamed to .txt or .csv.
const OTHER_FORMATS: { extension?: RegExp; signature?: string; advice: string }[] = [
  {
    extension: /\.(xls[xmb]?|ods|numbers)$/i,
    advice:
      'This is a workbook. Copy its cells and paste them here, or save it as CSV (UTF-8) and open that.',
  },
  {
    extension: /\.(docx?|odt|rtf|pages)$/i,
    signature: '{\\rtf',
    advice: 'This is a Word or similar document. Copy the list and paste it here, or save it as plain text.',
  },
  {
    extension: /\.pdf$/i,
    signature: '%PDF-',
    advice: 'This is a PDF. Copy its text and paste it here, or take a screenshot and use the Photo tab.',
  },
  {
    extension: /\.(apkg|colpkg)$/i,
    advice: 'This is an Anki package. In Anki, export the deck as "Notes in Plain Text" and open that file.',
  },
  { extension: /\.(jpe?g|png|heic|webp)$/i, advice: 'This is a picture. Use the Photo tab to read it.' },
  ...['PK\x03\x04', '\xd0\xcf\x11\xe0'].map((signature) => ({
    signature,
    advice:
      'This is a workbook, document or archive. Copy the list and paste it here, or save it as CSV (UTF-8).',
  })),
];

/** The text of a list file: UTF-8, or UTF-16 with a byte-order mark. */
export function readListFile(bytes: Uint8Array, fileName: string): string {
  const opening = String.fromCharCode(...bytes.subarray(0, 8));
  const other = OTHER_FORMATS.find(
    ({ extension, signature }) => extension?.test(fileName) || (signature && opening.startsWith(signature)),
  );
  if (other) {
    throw new UnreadableListError(other.advice);
  }
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new UnreadableListError(TOO_LARGE_TEXT);
  }
  return legacyHookDecode(bytes, 'utf-8');
}
