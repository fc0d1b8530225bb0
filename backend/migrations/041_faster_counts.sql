-- The same for all who made the same first choices, and far quicker to group by than the choices themselves.
ALTER TABLE worksheets ADD first_choices_digest bigint NOT NULL
  GENERATED ALWAYS AS (hashtextextended(first_choices::text, 0)) STORED;

CREATE INDEX memberships_to_check_again ON memberships (church_id, check_again_at) WHERE check_again_at IS NOT NULL;
