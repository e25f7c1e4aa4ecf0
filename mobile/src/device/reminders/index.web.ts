import { offerCalendarFile } from '../calendar-file';
import { NO_PERMISSION_NEEDED } from '../permission';
import type { Reminders } from './types';

export const reminders: Reminders = {
  kind: 'file',
  destination: 'a reminders file',
  explanation:
    'A browser can’t reach your reminders, so you get an .ics file with one to-do for each due word. Open it in your to-do app.',
  permission: NO_PERMISSION_NEEDED,

  offer: (drafts) =>
    offerCalendarFile(
      `reviews-${drafts[0]?.day}.ics`,
      drafts.map(({ uid, title, notes, link, day }) => ({
        type: 'vtodo',
        properties: [
          ['uid', {}, 'text', uid],
          ['dtstamp', {}, 'date-time', `${day}T00:00:00Z`],
          ['due', {}, 'date', day],
          ['summary', {}, 'text', title],
          ['description', {}, 'text', notes],
          ['url', {}, 'uri', link],
        ],
      })),
    ),
};
