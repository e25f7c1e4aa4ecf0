// Triggers keep the *_totals tables, so that Today, Lists and Stats never count rows, whichever path wrote them.

const tallyWord = (row: 'NEW' | 'OLD', sign: '+' | '-') => `
  UPDATE list_totals SET
    words = words ${sign} 1,
    learning = learning ${sign} (${row}.stage = 'learning'),
    mastered = mastered ${sign} (${row}.stage = 'mastered'),
    pending = pending ${sign} (${row}.enrich_status = 'pending'),
    failed = failed ${sign} (${row}.enrich_status = 'failed')
  WHERE list_id = ${row}.list_id;
  INSERT INTO due_totals SELECT ${row}.due_day, ${sign}1 WHERE ${row}.due_day IS NOT NULL
  ON CONFLICT DO UPDATE SET words = words + excluded.words;`;

const tallyReview = (row: 'NEW' | 'OLD', sign: '+' | '-') => `
  INSERT INTO day_totals (day, reviews, correct, introduced)
  VALUES (${row}.day, ${sign}1, ${sign}${row}.correct, ${sign}${row}.introduced)
  ON CONFLICT DO UPDATE SET
    reviews = reviews + excluded.reviews,
    correct = correct + excluded.correct,
    introduced = introduced + excluded.introduced;`;

const tallyAttempt = (row: 'NEW' | 'OLD', sign: '+' | '-') => `
  INSERT INTO day_totals (day, attempts, score_sum) VALUES (${row}.day, ${sign}1, ${sign}${row}.score)
  ON CONFLICT DO UPDATE SET attempts = attempts + excluded.attempts, score_sum = score_sum + excluded.score_sum;`;

export const firstRelease = `
CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT, updated_at INTEGER NOT NULL);
CREATE TABLE last_stamp (value INTEGER NOT NULL);
INSERT INTO last_stamp VALUES (0);

CREATE TABLE lists (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  source TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
);

CREATE TABLE words (
  id TEXT PRIMARY KEY,
  list_id TEXT NOT NULL REFERENCES lists ON DELETE CASCADE,
  headword TEXT NOT NULL,
  key TEXT NOT NULL,
  position INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  stage TEXT NOT NULL,
  step INTEGER NOT NULL,
  first_correct_at INTEGER,
  first_correct_day TEXT,
  due_day TEXT,
  mastered_day TEXT,
  lapses INTEGER NOT NULL,
  progress_at INTEGER NOT NULL,
  enrich_status TEXT NOT NULL,
  source TEXT,
  content_at INTEGER NOT NULL,
  failure TEXT,
  edited TEXT NOT NULL,
  note TEXT,
  card TEXT NOT NULL
);
CREATE INDEX words_in_list ON words (list_id, position);
CREATE INDEX words_by_key ON words (key, list_id);
CREATE INDEX words_new ON words (position) WHERE stage = 'new';
CREATE INDEX words_due ON words (due_day, position) WHERE due_day IS NOT NULL;
CREATE INDEX words_pending ON words (stage, position) WHERE enrich_status = 'pending';
CREATE INDEX words_basic ON words (position) WHERE source = 'dictionary';
CREATE INDEX words_lapsed ON words (lapses) WHERE lapses > 0;

-- History outlives its word, so that deleting a list leaves the streak and the charts alone.
CREATE TABLE reviews (
  id TEXT PRIMARY KEY,
  word_id TEXT NOT NULL,
  at INTEGER NOT NULL,
  day TEXT NOT NULL,
  correct INTEGER NOT NULL,
  step_before INTEGER NOT NULL,
  introduced INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX reviews_of_word ON reviews (word_id);

CREATE TABLE attempts (
  id TEXT PRIMARY KEY,
  word_id TEXT NOT NULL,
  at INTEGER NOT NULL,
  day TEXT NOT NULL,
  transcript TEXT NOT NULL,
  score INTEGER NOT NULL,
  phonemes TEXT,
  updated_at INTEGER NOT NULL
);
CREATE INDEX attempts_of_word ON attempts (word_id);

CREATE TABLE reminder_links (
  word_id TEXT NOT NULL REFERENCES words ON DELETE CASCADE,
  day TEXT NOT NULL,
  reminder_id TEXT NOT NULL,
  PRIMARY KEY (word_id, day)
) WITHOUT ROWID;

CREATE TABLE list_totals (
  list_id TEXT PRIMARY KEY REFERENCES lists ON DELETE CASCADE,
  words INTEGER NOT NULL DEFAULT 0,
  learning INTEGER NOT NULL DEFAULT 0,
  mastered INTEGER NOT NULL DEFAULT 0,
  pending INTEGER NOT NULL DEFAULT 0,
  failed INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;
CREATE TABLE due_totals (day TEXT PRIMARY KEY, words INTEGER NOT NULL) WITHOUT ROWID;
CREATE TABLE day_totals (
  day TEXT PRIMARY KEY,
  reviews INTEGER NOT NULL DEFAULT 0,
  correct INTEGER NOT NULL DEFAULT 0,
  introduced INTEGER NOT NULL DEFAULT 0,
  attempts INTEGER NOT NULL DEFAULT 0,
  score_sum INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;

CREATE TRIGGER tally_list AFTER INSERT ON lists BEGIN INSERT INTO list_totals (list_id) VALUES (NEW.id); END;
CREATE TRIGGER tally_word_added AFTER INSERT ON words BEGIN ${tallyWord('NEW', '+')} END;
CREATE TRIGGER tally_word_deleted AFTER DELETE ON words BEGIN ${tallyWord('OLD', '-')} END;
CREATE TRIGGER tally_word_changed AFTER UPDATE OF list_id, stage, due_day, enrich_status ON words
BEGIN ${tallyWord('OLD', '-')} ${tallyWord('NEW', '+')} END;
CREATE TRIGGER tally_review_added AFTER INSERT ON reviews BEGIN ${tallyReview('NEW', '+')} END;
CREATE TRIGGER tally_review_deleted AFTER DELETE ON reviews BEGIN ${tallyReview('OLD', '-')} END;
CREATE TRIGGER tally_attempt_added AFTER INSERT ON attempts BEGIN ${tallyAttempt('NEW', '+')} END;
CREATE TRIGGER tally_attempt_deleted AFTER DELETE ON attempts BEGIN ${tallyAttempt('OLD', '-')} END;
`;
