import ICAL from 'ical.js';

import { offerFile } from './files';

interface CalendarItem {
  type: 'vtodo' | 'vevent' | 'valarm';
  /** jCal properties (RFC 7265): name, parameters, value type, value. */
  properties: [string, object, string, unknown][];
  parts?: CalendarItem[];
}

function toJCal({ type, properties, parts = [] }: CalendarItem): unknown[] {
  return [type, properties, parts.map(toJCal)];
}

/** Offers the items as an .ics file. */
export async function offerCalendarFile(name: string, items: CalendarItem[]): Promise<void> {
  const header = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//AI Vocabulary Learning//EN'],
  ];
  const text = ICAL.stringify(['vcalendar', header, items.map(toJCal)]);
  await offerFile(name, 'text/calendar', (append) => append(text));
}
