import { MAX_LIST_NAME_LENGTH } from './limits';

export function tidyListName(name: string): string {
  return name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** What is wrong with a tidied name, or null. */
export function listNameFault(name: string): string | null {
  if (name === '') {
    return 'Give the list a name.';
  }
  return [...name].length > MAX_LIST_NAME_LENGTH ? `Use at most ${MAX_LIST_NAME_LENGTH} characters.` : null;
}

/** The wanted name, shortened to fit and numbered where a list already has it. */
export function suggestListName(wanted: string, taken: string[]): string {
  const base = [...tidyListName(wanted)]
    .slice(0, MAX_LIST_NAME_LENGTH - ' (999)'.length)
    .join('')
    .trim();
  let name = base;
  for (let number = 2; taken.includes(name); number++) {
    name = `${base} (${number})`;
  }
  return name;
}
