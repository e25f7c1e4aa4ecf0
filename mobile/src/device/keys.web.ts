import type * as Native from './keys';

export const HAS_KEYBOARD = window.matchMedia('(hover: hover)').matches;

export const onKeys: typeof Native.onKeys = (handlers) => {
  const listener = (event: KeyboardEvent) => {
    const handler = handlers[event.key];
    if (!handler || event.metaKey || event.ctrlKey || event.altKey) {
      return;
    }
    // Otherwise the space bar would also scroll the page and press whichever button has the focus.
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) {
      handler();
    }
  };
  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
};
