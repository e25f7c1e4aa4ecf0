// NetInfo listens to `navigator.connection` where there is one, which doesn't fire on every reconnect.
export function onReconnect(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
