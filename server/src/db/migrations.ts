/** Migration N is entry N - 1, a list of statements. Add to the end, and never change one that has shipped. */
export const MIGRATIONS: string[][] = [
  ['CREATE TABLE model_cards (headword text PRIMARY KEY, card jsonb NOT NULL)'],
  [
    `CREATE TABLE sign_in_codes (
      email_hash text PRIMARY KEY,
      code_hash text,
      expires_at bigint NOT NULL,
      guesses integer NOT NULL,
      counted_from bigint NOT NULL,
      requests integer NOT NULL
    )`,
    'CREATE INDEX sign_in_codes_by_expiry ON sign_in_codes (expires_at)',
    `CREATE TABLE accounts (
      id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      email_hash text NOT NULL UNIQUE,
      pro_expires_at bigint,
      generation bigint NOT NULL,
      last_wipe uuid,
      follow_wipe boolean NOT NULL DEFAULT false,
      last_push_at bigint NOT NULL DEFAULT 0,
      clock bigint NOT NULL DEFAULT 0,
      stored_size bigint NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE sessions (
      id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      token_hash text NOT NULL UNIQUE,
      account_id integer NOT NULL REFERENCES accounts ON DELETE CASCADE
    )`,
    `CREATE TABLE records (
      account_id integer NOT NULL REFERENCES accounts ON DELETE CASCADE,
      key text COLLATE "C" NOT NULL,
      list_key text COLLATE "C",
      json text,
      last_restore text,
      received_at bigint NOT NULL,
      known_to integer,
      PRIMARY KEY (account_id, key)
    )`,
    'CREATE INDEX records_in_order ON records (account_id, received_at)',
    'CREATE INDEX records_in_list ON records (account_id, list_key) WHERE list_key IS NOT NULL',
  ],
];
