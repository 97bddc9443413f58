CREATE TABLE "line_reassignments" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"line_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"previous_shares" jsonb NOT NULL,
	"mechanic_shares" jsonb NOT NULL,
	CONSTRAINT "line_reassignments_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "line_reassignments_kind_check" CHECK ("line_reassignments"."kind" in ('service', 'goods')),
	CONSTRAINT "line_reassignments_amount_check" CHECK ("line_reassignments"."amount" >= 0)
);
--> statement-breakpoint
CREATE TABLE "order_pay_rates" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"rates" jsonb NOT NULL,
	CONSTRAINT "order_pay_rates_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "pay_entries" DROP CONSTRAINT "pay_entries_accrual_kind_check";--> statement-breakpoint
DROP INDEX "pay_entries_base_pay_index";--> statement-breakpoint
ALTER TABLE "employees" ADD COLUMN "inactive_intervals" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "employees" ADD COLUMN "hired_on" date DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "employees" ADD COLUMN "turnover_rate_pct" numeric(5, 2) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "employees" ADD COLUMN "base_pay_history" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "mechanic_shares" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "is_pay_unassigned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sale_entries" ADD COLUMN "mechanic_shares" jsonb;--> statement-breakpoint
ALTER TABLE "pay_entries" ADD COLUMN "accrual_reason" text;--> statement-breakpoint
ALTER TABLE "pay_entries" ADD COLUMN "is_warranty" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "pay_entries" ADD COLUMN "share_pct" numeric(5, 2);--> statement-breakpoint
ALTER TABLE "pay_entries" ADD COLUMN "base_pay_terms" jsonb;--> statement-breakpoint
ALTER TABLE "line_reassignments" ADD CONSTRAINT "line_reassignments_org_id_line_id_order_lines_org_id_id_fk" FOREIGN KEY ("org_id","line_id") REFERENCES "public"."order_lines"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_pay_rates" ADD CONSTRAINT "order_pay_rates_org_id_id_work_orders_org_id_id_fk" FOREIGN KEY ("org_id","id") REFERENCES "public"."work_orders"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "line_reassignments_org_id_line_id_index" ON "line_reassignments" USING btree ("org_id","line_id");--> statement-breakpoint
CREATE INDEX "order_lines_unassigned_pay_index" ON "order_lines" USING btree ("org_id","sequence") WHERE is_pay_unassigned;--> statement-breakpoint
CREATE INDEX "pay_entries_base_pay_period_index" ON "pay_entries" USING btree ("org_id","period") WHERE accrual_kind = 'base_pay';--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_accrual_reason_check" CHECK ("pay_entries"."accrual_reason" in ('handover', 'refund', 'reassignment', 'fault_change'));--> statement-breakpoint
ALTER TABLE "pay_entries" ADD CONSTRAINT "pay_entries_accrual_kind_check" CHECK ("pay_entries"."accrual_kind" in ('service', 'promo', 'turnover', 'base_pay'));--> statement-breakpoint
CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE OR UPDATE
ON line_reassignments EXECUTE FUNCTION reject_ledger_change();

-- The new fields change the app's schema hash, so phones fetch these rows without a new revision.
ALTER TABLE employees DISABLE TRIGGER USER;
ALTER TABLE order_lines DISABLE TRIGGER USER;
ALTER TABLE pay_entries DISABLE TRIGGER USER;

UPDATE employees SET
  hired_on = (employees.created_at AT TIME ZONE organisations.time_zone)::date,
  inactive_intervals = CASE
    WHEN active THEN '[]' ELSE '[{"deactivated_on": null, "reactivated_on": null}]'
  END::jsonb
FROM organisations WHERE organisations.id = employees.org_id;

UPDATE order_lines
SET mechanic_shares = jsonb_build_array(jsonb_build_object('employee_id', mechanic_id, 'share_pct', 100))
WHERE mechanic_id IS NOT NULL;

UPDATE order_lines line SET is_pay_unassigned = true
FROM work_orders
WHERE work_orders.org_id = line.org_id AND work_orders.id = line.order_id
  AND work_orders.status = 'closed' AND work_orders.kind = 'repair'
  AND line.kind = 'service' AND line.mechanic_id IS NULL AND line.total > 0 AND line.returned_qty < line.qty;

UPDATE pay_entries
SET share_pct = 100, accrual_reason = CASE WHEN amount > 0 THEN 'handover' ELSE 'refund' END
WHERE order_id IS NOT NULL;

-- An assigned line without an accrual had a rate of 0, and so had every advisor.
INSERT INTO order_pay_rates (org_id, id, rates)
SELECT org_id, id, jsonb_build_array(
  jsonb_build_object('line_id', NULL, 'employee_id', advisor_id, 'rate_pct', 0)
) || (
  SELECT coalesce(jsonb_agg(jsonb_build_object(
    'line_id', line.id,
    'employee_id', CASE WHEN line.kind = 'service' THEN line.mechanic_id END,
    'rate_pct', coalesce(entry.rate_pct, 0)
  )), '[]')
  FROM order_lines line
  LEFT JOIN pay_entries entry ON entry.org_id = line.org_id AND entry.order_id = line.order_id
    AND entry.line_id = line.id AND entry.amount > 0
  WHERE line.org_id = work_orders.org_id AND line.order_id = work_orders.id AND line.mechanic_id IS NOT NULL
)
FROM work_orders WHERE status = 'closed';

ALTER TABLE employees ENABLE TRIGGER USER;
ALTER TABLE order_lines ENABLE TRIGGER USER;
ALTER TABLE pay_entries ENABLE TRIGGER USER;

CALL attach_stamp_triggers();
