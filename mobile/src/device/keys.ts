export const HAS_KEYBOARD: boolean = false;

/** Calls the handler named by each key pressed. Phones have no keys to listen to. */
export function onKeys(_handlers: Record<string, () => void>): () => void {
  return () => undefined;
}
