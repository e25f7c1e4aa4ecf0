import type { Row } from './rows';
import type { Reading } from './types';

export interface Layout extends Reading {
  rows(): Row[];
}

/** The ways in which a list can be read, the default first. */
export interface Shape {
  layouts: [Layout, ...Layout[]];
  question: string | null;
}

export const EVERY_ENTRY: Reading = { id: 'all', label: 'Every entry' };
export const WHICH_COLUMN = 'Which column holds the English words?';

export function columnReading(index: number): Reading {
  return { id: `column-${index + 1}`, label: `Column ${index + 1}` };
}
