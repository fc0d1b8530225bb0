-- A link may have gone to the old address or number, whose holder is then someone else.
CREATE FUNCTION forget_old_contact() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM invitations WHERE user_id = OLD.user_id;
  NEW.disowned := OLD.disowned AND OLD.email IS NOT DISTINCT FROM NEW.email;
  RETURN NEW;
END $$;

CREATE TRIGGER readdressed BEFORE UPDATE OF email, phone ON people FOR EACH ROW
WHEN (OLD.email IS DISTINCT FROM NEW.email OR OLD.phone <> coalesce(NEW.phone, ''))
EXECUTE FUNCTION forget_old_contact();
