// Ordered by headword, this index had an import rewrite a page for nearly every word. By list, they land together.
export const keysByList = `
DROP INDEX words_by_key;
CREATE INDEX words_by_key ON words (list_id, key);
`;
