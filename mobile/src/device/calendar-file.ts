import ICAL from 'ical.js';

import { offerFile } from './files';

export interface CalendarItem {
  type: 'vtodo' | 'vevent';
  /** jCal properties (RFC 7265): name, parameters, value type, value. */
  properties: [string, object, string, unknown][];
}

/** Offers the items as an .ics file. */
export async function offerCalendarFile(name: string, items: CalendarItem[]): Promise<void> {
  const header = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//AI Vocabulary Learning//EN'],
  ];
  const text = ICAL.stringify([
    'vcalendar',
    header,
    items.map(({ type, properties }) => [type, properties, []]),
  ]);
  await offerFile(name, 'text/calendar', text);
}
