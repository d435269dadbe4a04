CREATE TABLE translation_cache (
  -- Increases with each insert, so the oldest rows are a range of ids.
  id INTEGER PRIMARY KEY,
  cache_key TEXT NOT NULL UNIQUE,
  translated_text TEXT NOT NULL
) STRICT;
