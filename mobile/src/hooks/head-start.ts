/** A phone needs none: its database opens at once, and this code also runs for a widget, which doesn't want it. */
export function afterHeadStart(loadApp: () => void): void {
  loadApp();
}
