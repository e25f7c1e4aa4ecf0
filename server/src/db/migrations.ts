/** Migration N is entry N - 1, a list of statements. Add to the end, and never change one that has shipped. */
export const MIGRATIONS: string[][] = [
  ['CREATE TABLE model_cards (headword text PRIMARY KEY, card jsonb NOT NULL)'],
];
