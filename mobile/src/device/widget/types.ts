import type { WidgetSnapshot } from '@vocab/core/widget-snapshot';

export interface HomeWidget {
  /** Stores the snapshot where the widget reads it, or removes it, and redraws the widget. */
  show(snapshot: WidgetSnapshot | null): Promise<void>;
  /** Lets the system draw the widget while the app is closed, where that takes JavaScript. */
  register?(): void;
}
