DROP INDEX "fiscal_documents_z_report_index";--> statement-breakpoint
ALTER TABLE "media_files" ALTER COLUMN "created_by" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "was_referenced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inbound_messages" ADD COLUMN "photos" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "history_id" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "previous_history_id" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "previous_history_revision" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "is_retained" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "cash_shifts" ADD COLUMN "unconfirmed_writes" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "country_code" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "customs_declaration" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "supplier_item_matches" ADD COLUMN "pack_size" numeric(14, 3);--> statement-breakpoint
CREATE INDEX "fiscal_documents_shift_documents_index" ON "fiscal_documents" USING btree ("org_id","shift_id") WHERE (kind = 'z_report' or (order_id is null and content is not null));--> statement-breakpoint

-- The first write after each start of PostgreSQL records where the previous history ended.
CREATE FUNCTION get_history_id() RETURNS bigint LANGUAGE sql STABLE
RETURN (extract(epoch FROM pg_postmaster_start_time()) * 1000)::bigint;

CREATE FUNCTION start_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.history_id := get_history_id();
  NEW.previous_history_id := OLD.history_id;
  NEW.previous_history_revision := OLD.current_revision;
  RETURN NEW;
END $$;

CREATE TRIGGER start_history BEFORE UPDATE OF current_revision ON organisations
FOR EACH ROW WHEN (OLD.history_id <> get_history_id())
EXECUTE FUNCTION start_history();

-- A shift is synced with its receipts that belong to no order.
CREATE TRIGGER stamp_shift_of_receipt AFTER INSERT OR UPDATE ON fiscal_documents
FOR EACH ROW WHEN (NEW.order_id IS NULL AND NEW.content IS NOT NULL)
EXECUTE FUNCTION stamp_parent_shift();

-- Release 1.0.0 showed mechanics the Telegram link that accepts feedback. A link stays trusted only
-- if its idempotency records show that everyone who requested it has clients.view_contacts.
CREATE TEMPORARY TABLE trusted_links AS
SELECT record.org_id, record.resource_id
FROM idempotency_records record
JOIN employees ON employees.org_id = record.org_id AND employees.id = record.employee_id
WHERE record.request_hash = translate(
  encode(sha256(convert_to('["POST","/clients/' || record.resource_id || '/telegram-link",{}]', 'UTF8')), 'base64'),
  '+/=',
  '-_'
)
GROUP BY record.org_id, record.resource_id
HAVING bool_and(employees.role <> 'mechanic' OR employees.permissions @> '{"clients.edit": true}');

ALTER TABLE telegram_chats DISABLE TRIGGER stamp_row;
UPDATE telegram_chats SET accepts_feedback = false
WHERE (org_id, id::text) NOT IN (TABLE trusted_links);
ALTER TABLE telegram_chats ENABLE TRIGGER stamp_row;

UPDATE telegram_link_tokens SET token = restricted_token, restricted_token = token
WHERE (org_id, id::text) NOT IN (TABLE trusted_links);

DROP TABLE trusted_links;
