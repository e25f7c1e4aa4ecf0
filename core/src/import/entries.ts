import { HEADWORD_FAULT_TEXT, headwordFault, headwordKey, normaliseHeadword } from '../headword';
import { MAX_NOTE_LENGTH } from '../limits';
import type { Candidate } from './candidates';
import { asHeadword } from './text-kinds';
import type { ListEntry } from './types';

const CUT_WORD = 'This may be half of a word that was split across two lines.';
const GARBLED_NOTE = 'This meaning could not be decoded. Save the file as UTF-8 to keep it.';

function tidy(text: string): string {
  return text.replace(/[\s\x00-\x1f\x7f-\x9f]+/g, ' ').trim();
}

function joinNotes(notes: string[]): string | null {
  const note = notes.map(tidy).filter(Boolean).join(' · ');
  if (note.length <= MAX_NOTE_LENGTH) {
    return note || null;
  }
  return `${note.slice(0, MAX_NOTE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The valid headword that the learner most likely meant. Abbreviations, markup and symbols get no guess. */
function suggestFix(text: string): string | null {
  if (text.length > 200 || /^(?:[A-Za-z]\.){2}|^etc\.|:\/\/|\w\.\w/.test(text)) {
    return null;
  }
  const fix = normaliseHeadword(
    text
      .replace(/(\S)\([a-z]{1,4}\)/g, '$1')
      .replace(/^([^ /]+(?: [^ /]+)*) ?\/ ?(.*)$/, (_, first: string, rest: string) => firstForm(first, rest))
      .replace(/[.…]{2,}|…/g, ' ')
      .replace(/[().!?"“”·¹²³。]/g, '')
      .replace(/ [\ud83c-\ud83e][^A-Za-z]*$/, '')
      .replace(/–/g, '-')
      .replace(/[`ˈ]/g, "'")
      .replace(/^[-' ]+/, ''),
  );
  return headwordFault(fix) === null ? fix : null;
}

/** "colour/color" gives its first form; in "let sb/sth down" only one word has two. */
function firstForm(first: string, rest: string): string {
  const tail = /^(?:sth|sb|something|somebody|someone)\.?( [^/]*)$/.exec(rest)?.[1] ?? '';
  return first + tail;
}

/** Holds each candidate to the entry rule and marks the repeats. */
export function judgeCandidates(candidates: Candidate[]): ListEntry[] {
  const seen = new Set<string>();
  const entries: ListEntry[] = [];
  for (const { line, text: written, notes, skip, cut } of candidates) {
    if (skip) {
      entries.push({ kind: 'skipped', line, text: tidy(written), note: null, reason: skip });
      continue;
    }
    const note = joinNotes(notes);
    const text = asHeadword(written);
    const fault = headwordFault(text);
    if (fault || cut) {
      const reason = fault ? HEADWORD_FAULT_TEXT[fault] : CUT_WORD;
      entries.push({
        kind: 'invalid',
        line,
        text: tidy(written),
        note,
        reason,
        fix: cut ? null : suggestFix(text),
      });
      continue;
    }
    const key = headwordKey(text);
    const garbled = note !== null && note.includes('\ufffd');
    entries.push({ kind: seen.has(key) ? 'duplicate' : 'word', line, text, note: garbled ? null : note });
    seen.add(key);
    if (garbled) {
      entries.push({ kind: 'skipped', line, text: note, note: null, reason: GARBLED_NOTE });
    }
  }
  return entries;
}
