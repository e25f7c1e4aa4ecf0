// A card as the text of an edit form, and back.
import type { Card, EditableField } from './card';
import { MAX_CARD_ITEMS, MAX_CARD_TEXT_LENGTH } from './limits';

const SHORT_ITEMS = /[,，\n]/;

export function fieldText(card: Card, field: EditableField): string {
  const value = card[field];
  if (!Array.isArray(value)) {
    return value ?? '';
  }
  return value.join(field === 'synonyms' || field === 'antonyms' ? ', ' : '\n');
}

function itemsOf(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function fieldValue(field: EditableField, text: string): string | string[] | null {
  switch (field) {
    case 'definitions':
    case 'examples':
      return itemsOf(text, /\n/);
    case 'synonyms':
    case 'antonyms':
      return itemsOf(text, SHORT_ITEMS);
    default:
      return text.trim() || null;
  }
}

export function fieldFault(field: EditableField, text: string): string | null {
  const items = [fieldValue(field, text) ?? []].flat();
  if (items.length > MAX_CARD_ITEMS) {
    return `Keep at most ${MAX_CARD_ITEMS}.`;
  }
  return items.some((item) => item.length > MAX_CARD_TEXT_LENGTH)
    ? `Use at most ${MAX_CARD_TEXT_LENGTH} characters for each.`
    : null;
}
