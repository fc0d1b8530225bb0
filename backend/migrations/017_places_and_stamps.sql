-- When the place in the text was reached. Until it is set, that is occurred_at, which from now on dates only the place in the file.
ALTER TABLE lesson_progress ADD scrolled_at timestamptz;

-- Drawn anew at each edit. A version alone can't name a text, since restoring a backup makes versions repeat.
ALTER TABLE lessons ADD stamp integer NOT NULL DEFAULT 0;
