import { EDITABLE_FIELDS, type Card, type EditableField } from './card';

/** The generated card, but with the learner's own text in the fields that they edited. */
export function keepingEdits(generated: Card, current: Card, edited: EditableField[]): Card {
  return { ...generated, ...Object.fromEntries(edited.map((field) => [field, current[field]])) };
}

export function changedFields(before: Card, after: Card): EditableField[] {
  return EDITABLE_FIELDS.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
}
