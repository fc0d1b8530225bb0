-- Earlier releases took a recording's length from its header, which can be wrong. A job measures these again.
CREATE TABLE unmeasured_recordings (key text PRIMARY KEY REFERENCES media ON DELETE CASCADE);
INSERT INTO unmeasured_recordings SELECT key FROM media WHERE media_type IN ('audio', 'video');
