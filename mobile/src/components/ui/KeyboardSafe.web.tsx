// A browser resizes the page for its keyboard by itself.
export { Fragment as KeyboardRoot, Fragment as KeyboardSafe } from 'react';
