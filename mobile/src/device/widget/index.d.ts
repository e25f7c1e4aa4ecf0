import type { HomeWidget } from './types';

/** Null in a browser. */
export const widget: HomeWidget | null;
