CREATE TABLE "edit_conflicts" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"table_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	"row_name" text,
	"order_id" uuid,
	"winner_id" uuid,
	"loser_id" uuid,
	"winning_values" jsonb NOT NULL,
	"losing_values" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "edit_conflicts_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
-- Records that a table without synced rows changed, so that phones fetch its queries again.
CREATE FUNCTION stamp_table() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  write_org_id uuid := nullif(current_setting('domkrat.org_id', true), '');
BEGIN
  IF write_org_id IS NOT NULL THEN
    PERFORM record_row_change(write_org_id, TG_TABLE_NAME, write_org_id);
  END IF;
  RETURN NULL;
END $$;

-- A migration that adds a table calls this procedure again.
CREATE OR REPLACE PROCEDURE attach_stamp_triggers() LANGUAGE plpgsql AS $$
DECLARE
  tenant_table record;
BEGIN
  FOR tenant_table IN
    SELECT table_name, bool_or(column_name = 'revision') AS is_synced
    FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('org_id', 'revision')
      AND table_name NOT IN ('organisations', 'row_changes', 'idempotency_records')
    GROUP BY table_name
  LOOP
    EXECUTE format(
      CASE WHEN tenant_table.is_synced THEN
        'CREATE OR REPLACE TRIGGER stamp_row BEFORE INSERT OR UPDATE OR DELETE ON %I
         FOR EACH ROW EXECUTE FUNCTION stamp_row()'
      ELSE
        'CREATE OR REPLACE TRIGGER stamp_table AFTER INSERT OR UPDATE OR DELETE ON %I
         FOR EACH STATEMENT EXECUTE FUNCTION stamp_table()'
      END,
      tenant_table.table_name
    );
  END LOOP;
END $$;

CALL attach_stamp_triggers();
