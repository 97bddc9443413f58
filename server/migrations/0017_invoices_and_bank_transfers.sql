CREATE TABLE "bank_transfers" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bank_transfers_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"client_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"unallocated_amount" bigint NOT NULL,
	"date" date NOT NULL,
	"number" text NOT NULL,
	"payer_account" text NOT NULL,
	"purpose" text NOT NULL,
	"invoice_id" uuid,
	"reversed_transfer_id" uuid,
	"repaid_parts" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bank_transfers_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "bank_transfers_kind_check" CHECK ("bank_transfers"."kind" in ('incoming', 'repayment', 'opening')),
	CONSTRAINT "bank_transfers_amount_check" CHECK (case when (kind = 'repayment') = (reversed_transfer_id is null) then amount < 0 else amount > 0 end),
	CONSTRAINT "bank_transfers_unallocated_amount_check" CHECK (unallocated_amount between 0 and greatest(amount, 0))
);
--> statement-breakpoint
CREATE TABLE "debt_write_offs" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"reason" text NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "debt_write_offs_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "debt_write_offs_amount_check" CHECK (amount <> 0)
);
--> statement-breakpoint
CREATE TABLE "invoice_lines" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invoice_lines_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"invoice_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"description" text NOT NULL,
	"vat_rate" text NOT NULL,
	"amount" bigint NOT NULL,
	"paid_at_issue" bigint NOT NULL,
	CONSTRAINT "invoice_lines_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "invoice_lines_amount_check" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"client_id" uuid NOT NULL,
	"date" date NOT NULL,
	"total" bigint NOT NULL,
	"seller" jsonb NOT NULL,
	"buyer" jsonb NOT NULL,
	"cancellation_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "invoices_org_id_number_unique" UNIQUE("org_id","number")
);
--> statement-breakpoint
ALTER TABLE "loyalty_entries" DROP CONSTRAINT "loyalty_entries_kind_check";--> statement-breakpoint
ALTER TABLE "loyalty_entries" DROP CONSTRAINT "loyalty_entries_points_check";--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_method_check";--> statement-breakpoint
DROP INDEX "payments_org_id_date_method_amount_index";--> statement-breakpoint
ALTER TABLE "loyalty_entries" ALTER COLUMN "order_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "shift_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "fiscal_document_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "clients" ADD COLUMN "advance_balance" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "finance_daily_totals" ADD COLUMN "bad_debts" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "written_off_amount" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "import_key" text;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "kpp" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "bank_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "bank_bic" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "bank_account" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "correspondent_account" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "bank_transfer_id" uuid;--> statement-breakpoint
ALTER TABLE "bank_transfers" ADD CONSTRAINT "bank_transfers_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_transfers" ADD CONSTRAINT "bank_transfers_org_id_invoice_id_invoices_org_id_id_fk" FOREIGN KEY ("org_id","invoice_id") REFERENCES "public"."invoices"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_transfers" ADD CONSTRAINT "bank_transfers_org_id_reversed_transfer_id_bank_transfers_org_id_id_fk" FOREIGN KEY ("org_id","reversed_transfer_id") REFERENCES "public"."bank_transfers"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_write_offs" ADD CONSTRAINT "debt_write_offs_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_org_id_invoice_id_invoices_org_id_id_fk" FOREIGN KEY ("org_id","invoice_id") REFERENCES "public"."invoices"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_lines" ADD CONSTRAINT "invoice_lines_org_id_order_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","order_id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_org_id_client_id_clients_org_id_id_fk" FOREIGN KEY ("org_id","client_id") REFERENCES "public"."clients"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bank_transfers_org_id_client_id_date_index" ON "bank_transfers" USING btree ("org_id","client_id","date");--> statement-breakpoint
CREATE INDEX "bank_transfers_org_id_date_index" ON "bank_transfers" USING btree ("org_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "bank_transfers_org_id_reversed_transfer_id_index" ON "bank_transfers" USING btree ("org_id","reversed_transfer_id") WHERE reversed_transfer_id is not null;--> statement-breakpoint
CREATE INDEX "debt_write_offs_org_id_order_id_index" ON "debt_write_offs" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "invoice_lines_org_id_invoice_id_index" ON "invoice_lines" USING btree ("org_id","invoice_id");--> statement-breakpoint
CREATE INDEX "invoice_lines_org_id_order_id_index" ON "invoice_lines" USING btree ("org_id","order_id");--> statement-breakpoint
CREATE INDEX "invoices_org_id_client_id_date_index" ON "invoices" USING btree ("org_id","client_id","date");--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_org_id_bank_transfer_id_bank_transfers_org_id_id_fk" FOREIGN KEY ("org_id","bank_transfer_id") REFERENCES "public"."bank_transfers"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "clients_org_id_tax_id_index" ON "clients" USING btree ("org_id","tax_id") WHERE tax_id <> '';--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_org_id_import_key_index" ON "work_orders" USING btree ("org_id","import_key") WHERE import_key is not null;--> statement-breakpoint
CREATE INDEX "payments_org_id_bank_transfer_id_index" ON "payments" USING btree ("org_id","bank_transfer_id") WHERE bank_transfer_id is not null;--> statement-breakpoint
CREATE INDEX "payments_org_id_date_method_amount_bank_transfer_id_index" ON "payments" USING btree ("org_id","date","method","amount","bank_transfer_id");--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_advance_balance_check" CHECK ("clients"."advance_balance" >= 0);--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_written_off_amount_check" CHECK ("work_orders"."written_off_amount" >= 0);--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_kind_check" CHECK ("loyalty_entries"."kind" in ('earned', 'spent', 'restored', 'revoked', 'opening', 'adjusted'));--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_points_check" CHECK (case when kind = 'adjusted' then points <> 0 when kind in ('spent', 'revoked') then points < 0 else points > 0 end);--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_bank_transfer_id_check" CHECK (num_nonnulls(shift_id, fiscal_document_id) = case when bank_transfer_id is null then 2 else 0 end);--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_method_check" CHECK ("payments"."method" in ('cash', 'card', 'fps', 'bank_transfer', 'instalment'));--> statement-breakpoint
CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF amount, date, created_at, kind
ON bank_transfers EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF amount, date, created_at, order_id
ON debt_write_offs EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF number, date, total, seller, buyer
ON invoices EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE OR UPDATE
ON invoice_lines EXECUTE FUNCTION reject_ledger_change();

CALL attach_stamp_triggers();
