import { offerCalendarFile } from '../calendar-file';
import { now } from '../clock';
import { EVENT_MINUTES, type Calendars } from './types';

export const calendars: Calendars = {
  kind: 'file',

  offer({ title, notes, firstDay, time }) {
    const { at } = now();
    return offerCalendarFile('daily-review.ics', [
      {
        type: 'vevent',
        properties: [
          // The same UID with a higher sequence lets a later file replace the event.
          ['uid', {}, 'text', 'daily-review@ai-vocabulary-learning'],
          ['sequence', {}, 'integer', Math.floor(at / 60_000)],
          ['dtstamp', {}, 'date-time', `${new Date(at).toISOString().slice(0, 19)}Z`],
          // A time with no zone is local time wherever the learner is.
          ['dtstart', {}, 'date-time', `${firstDay}T${time}:00`],
          ['duration', {}, 'duration', `PT${EVENT_MINUTES}M`],
          ['rrule', {}, 'recur', { freq: 'DAILY' }],
          ['summary', {}, 'text', title],
          ['description', {}, 'text', notes],
          ['transp', {}, 'text', 'TRANSPARENT'],
        ],
        // A browser has no daily notification, so this is what rings.
        parts: [
          {
            type: 'valarm',
            properties: [
              ['action', {}, 'text', 'DISPLAY'],
              ['trigger', {}, 'duration', 'PT0S'],
              ['description', {}, 'text', title],
            ],
          },
        ],
      },
    ]);
  },
};
