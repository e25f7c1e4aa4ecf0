// Triggers note each change for sync, whichever path made it. A device that has never signed in notes nothing.

const TRACKING = '(SELECT tracking FROM outbox_switch)';

const note = (kind: string, id: string, deleted: 0 | 1, restore: string, update: string) => `
  BEGIN
    INSERT INTO outbox VALUES ('${kind}', ${id}, 0, ${deleted}, ${restore})
    ON CONFLICT DO UPDATE SET version = version + 1${update};
  END;`;

const RESET = ', deleted = excluded.deleted, restore = excluded.restore';

const trackPresence = (table: string) => `
CREATE TRIGGER track_${table}_added AFTER INSERT ON ${table} WHEN ${TRACKING}
${note(table, 'NEW.id', 0, '(SELECT restore FROM outbox_switch)', RESET)}
CREATE TRIGGER track_${table}_deleted AFTER DELETE ON ${table} WHEN ${TRACKING}
${note(table, 'OLD.id', 1, 'NULL', RESET)}`;

const trackSetting = (event: string) => `
CREATE TRIGGER track_settings_${event} AFTER ${event} ON settings
WHEN ${TRACKING} AND NEW.key IN ('theme', 'hapticsOn', 'dailyGoal', 'reminderTime')
${note('settings', 'NEW.key', 0, 'NULL', '')}`;

export const outbox = `
CREATE TABLE outbox (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  version INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  restore TEXT,
  PRIMARY KEY (kind, id)
) WITHOUT ROWID;
CREATE TABLE outbox_switch (tracking INTEGER NOT NULL, restore TEXT);
INSERT INTO outbox_switch VALUES (0, NULL);

${['lists', 'words', 'reviews', 'attempts'].map(trackPresence).join('')}
${['insert', 'update'].map(trackSetting).join('')}
CREATE TRIGGER track_lists_changed AFTER UPDATE ON lists WHEN ${TRACKING}
${note('lists', 'NEW.id', 0, 'NULL', '')}
CREATE TRIGGER track_words_changed AFTER UPDATE ON words
WHEN ${TRACKING} AND (NEW.content_at <> OLD.content_at OR NEW.progress_at <> OLD.progress_at)
${note('words', 'NEW.id', 0, 'NULL', '')}
`;
