CREATE TABLE "register_cursors" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"fn_number" text NOT NULL,
	"last_document_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unmatched_receipts" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "unmatched_receipts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" text DEFAULT 'open' NOT NULL,
	"fn_number" text NOT NULL,
	"document_number" text NOT NULL,
	"fiscal_details" jsonb,
	"dismissal_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unmatched_receipts_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "unmatched_receipts_org_id_fn_number_document_number_unique" UNIQUE("org_id","fn_number","document_number"),
	CONSTRAINT "unmatched_receipts_status_check" CHECK ("unmatched_receipts"."status" in ('open', 'attached', 'dismissed'))
);
--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD COLUMN "tax_settings" jsonb;--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD COLUMN "is_tax_rejected" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD COLUMN "corrected_document_id" uuid;--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD COLUMN "is_confirmed_new" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD COLUMN "rejected_marking_codes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "marking_codes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "returned_marking_codes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "marking_exempt_qty" numeric(14, 3) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "is_excisable" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "cash_shifts" ADD COLUMN "print_failure_reason" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "is_marked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "is_excisable" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "open_container_code" text;--> statement-breakpoint
CREATE INDEX "unmatched_receipts_org_id_status_sequence_index" ON "unmatched_receipts" USING btree ("org_id","status","sequence");--> statement-breakpoint
ALTER TABLE "fiscal_documents" ADD CONSTRAINT "fiscal_documents_org_id_corrected_document_id_fiscal_documents_org_id_id_fk" FOREIGN KEY ("org_id","corrected_document_id") REFERENCES "public"."fiscal_documents"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "fiscal_documents_z_report_index" ON "fiscal_documents" USING btree ("org_id","shift_id") WHERE kind = 'z_report';--> statement-breakpoint
CREATE INDEX "order_lines_marking_codes_index" ON "order_lines" USING gin ("marking_codes") WHERE marking_codes <> '[]';--> statement-breakpoint
CREATE INDEX "items_org_id_open_container_code_index" ON "items" USING btree ("org_id","open_container_code") WHERE open_container_code is not null;--> statement-breakpoint

-- A registered receipt gets the tax settings of its task, and any other those of its organisation.
-- The columns are not synced, so the orders keep their revisions.
ALTER TABLE fiscal_documents DISABLE TRIGGER stamp_parent_order;

UPDATE fiscal_documents document
SET tax_settings = jsonb_build_object('tax_system', organisation.tax_system, 'vat_rate', organisation.vat_rate),
  is_tax_rejected = coalesce(document.failure_reason = 'tax_settings_rejected', false)
FROM organisations organisation
WHERE organisation.id = document.org_id AND document.content IS NOT NULL;

UPDATE fiscal_documents document
SET tax_settings = jsonb_build_object(
  'tax_system', CASE attempt.task ->> 'taxationType'
    WHEN 'usnIncome' THEN 'usn_income'
    WHEN 'usnIncomeOutcome' THEN 'usn_income_outcome'
    ELSE attempt.task ->> 'taxationType'
  END,
  'vat_rate', CASE attempt.task #>> '{items,0,tax,type}'
    WHEN 'vat105' THEN 'vat5'
    WHEN 'vat107' THEN 'vat7'
    WHEN 'vat122' THEN 'vat22'
    ELSE attempt.task #>> '{items,0,tax,type}'
  END
)
FROM fiscal_attempts attempt
WHERE attempt.org_id = document.org_id AND attempt.document_id = document.id
  AND attempt.status <> 'not_executed' AND attempt.task ? 'taxationType';

ALTER TABLE fiscal_documents ENABLE TRIGGER stamp_parent_order;

-- A shift is synced with the state of its Z report.
CREATE TRIGGER stamp_parent_shift AFTER UPDATE ON fiscal_documents
FOR EACH ROW WHEN (
  NEW.kind = 'z_report'
  AND (OLD.status, OLD.failure_reason, OLD.receipt_ref)
    IS DISTINCT FROM (NEW.status, NEW.failure_reason, NEW.receipt_ref)
)
EXECUTE FUNCTION stamp_parent_shift();
