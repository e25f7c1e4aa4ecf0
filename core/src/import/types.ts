interface Located {
  /** The 1-based line of the input on which the entry starts. */
  line: number;
  /** A normalised headword for words and duplicates; what the learner wrote for the rest. */
  text: string;
  /** The meaning that stood beside or below the entry. */
  note: string | null;
}

export type ListEntry =
  | (Located & { kind: 'word' | 'duplicate' })
  | (Located & { kind: 'invalid'; reason: string; fix: string | null })
  | (Located & { kind: 'skipped'; reason: string });

/** One way to read a list whose shape allows several. */
export interface Reading {
  id: string;
  /** Short enough for a chip: "Every entry", "Column 2", "Split on spaces". */
  label: string;
}

export interface ParsedList {
  /** In input order, with no cap on their number. */
  entries: ListEntry[];
  /** Empty where the shape has one reading. */
  readings: Reading[];
  /** The id of the reading that gave these entries. */
  reading: string | null;
  /** Set where the default reading may well be wrong, so the learner has to look at the choice. */
  question: string | null;
  /** A title found in the list, to suggest as its name. */
  title: string | null;
}
