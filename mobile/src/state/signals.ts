// Lets a use case nudge the background work without importing it.
type Signal = 'cards-wanted' | 'sync-wanted';

const listeners = new Map<() => void, Signal>();

export function signal(name: Signal): void {
  listeners.forEach((wanted, listener) => wanted === name && listener());
}

export function onSignal(name: Signal, listener: () => void): () => void {
  listeners.set(listener, name);
  return () => listeners.delete(listener);
}
