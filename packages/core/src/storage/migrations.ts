/**
 * Step N takes a vault from schema version N to N + 1. Released steps never change: add one.
 *
 * Items are JSON, which keeps NUL characters that iOS would cut from plain text. Summaries have
 * a table of their own, so that listing decrypts no page of card details or photos.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE items (
     id TEXT PRIMARY KEY,
     updated_at TEXT NOT NULL,
     item TEXT NOT NULL
   ) STRICT;
   CREATE TABLE summaries (
     item_id TEXT PRIMARY KEY REFERENCES items ON DELETE CASCADE,
     remind_on TEXT,
     summary TEXT NOT NULL
   ) STRICT;
   CREATE INDEX summaries_by_reminder ON summaries (remind_on, item_id) WHERE remind_on IS NOT NULL;
   CREATE TABLE photos (
     item_id TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
     side TEXT NOT NULL CHECK (side IN ('front', 'back')),
     bytes BLOB NOT NULL,
     PRIMARY KEY (item_id, side)
   ) STRICT;
   CREATE TABLE drafts (item_id TEXT PRIMARY KEY, changes TEXT NOT NULL) STRICT;
   CREATE TABLE vault (created_at TEXT NOT NULL, settings TEXT NOT NULL) STRICT;
   INSERT INTO vault VALUES (strftime('%Y-%m-%dT%H:%M:%fZ'), '{}');`,
];
