-- The daily media cleanup does not see a reference that is added and removed between two runs.
-- The trigger's argument is the name of the column with the media ids.
CREATE FUNCTION mark_referenced_media() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  media_ids uuid[] := ARRAY(SELECT jsonb_array_elements_text(to_jsonb(OLD) -> TG_ARGV[0])::uuid);
BEGIN
  UPDATE media_files SET was_referenced = true
  WHERE org_id = OLD.org_id AND id = ANY (media_ids) AND NOT was_referenced;
  RETURN NULL;
END $$;

CREATE PROCEDURE attach_media_triggers() LANGUAGE plpgsql AS $$
DECLARE
  media_column record;
BEGIN
  FOR media_column IN
    SELECT table_name, column_name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('photos', 'media')
  LOOP
    EXECUTE format(
      'CREATE OR REPLACE TRIGGER mark_referenced_media AFTER UPDATE OF %2$I OR DELETE ON %1$I
       FOR EACH ROW WHEN (cardinality(OLD.%2$I) > 0) EXECUTE FUNCTION mark_referenced_media(%2$L)',
      media_column.table_name,
      media_column.column_name
    );
  END LOOP;
END $$;

CALL attach_media_triggers();
