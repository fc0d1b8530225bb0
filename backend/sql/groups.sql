-- Owns groups.member_count.
CREATE FUNCTION count_group_members() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE groups SET member_count = member_count + CASE TG_OP WHEN 'INSERT' THEN people ELSE -people END
  FROM (SELECT group_id, count(*) AS people FROM changed GROUP BY 1) counted WHERE id = group_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_new_members AFTER INSERT ON group_members REFERENCING NEW TABLE AS changed FOR EACH STATEMENT
EXECUTE FUNCTION count_group_members();
CREATE TRIGGER count_lost_members AFTER DELETE ON group_members REFERENCING OLD TABLE AS changed FOR EACH STATEMENT
EXECUTE FUNCTION count_group_members();
