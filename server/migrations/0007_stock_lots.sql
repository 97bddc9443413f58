CREATE TABLE "cost_corrections" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"date" date NOT NULL,
	"stock_losses" bigint NOT NULL,
	"cost_of_goods" bigint NOT NULL,
	"created_by" uuid,
	CONSTRAINT "cost_corrections_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_allocations" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"source" text NOT NULL,
	"origin_id" uuid NOT NULL,
	"qty" numeric(14, 3) NOT NULL,
	"value" bigint NOT NULL,
	"is_cost_unknown" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stock_allocations_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"lot_number" integer,
	CONSTRAINT "stock_allocations_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "stock_allocations_origin_lot_unique" UNIQUE NULLS NOT DISTINCT("org_id","origin_id","item_id","lot_number"),
	CONSTRAINT "stock_allocations_source_check" CHECK ("stock_allocations"."source" in ('order', 'refund', 'goods_receipt', 'supplier_return', 'stocktake', 'opening_stock', 'write_off', 'adjustment')),
	CONSTRAINT "stock_allocations_qty_check" CHECK (qty > 0),
	CONSTRAINT "stock_allocations_value_check" CHECK ("stock_allocations"."value" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_lots" (
	"org_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"source" text NOT NULL,
	"origin_id" uuid NOT NULL,
	"qty" numeric(14, 3) NOT NULL,
	"value" bigint NOT NULL,
	"is_cost_unknown" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"number" integer NOT NULL,
	"ref_id" uuid,
	"order_line_id" uuid,
	"remaining_qty" numeric(14, 3) NOT NULL,
	"remaining_value" bigint NOT NULL,
	"cost_origin_id" uuid,
	CONSTRAINT "stock_lots_org_id_id_pk" PRIMARY KEY("org_id","id"),
	CONSTRAINT "stock_lots_org_id_item_id_number_unique" UNIQUE("org_id","item_id","number"),
	CONSTRAINT "stock_lots_source_check" CHECK ("stock_lots"."source" in ('order', 'refund', 'goods_receipt', 'supplier_return', 'stocktake', 'opening_stock', 'write_off', 'adjustment')),
	CONSTRAINT "stock_lots_remaining_qty_check" CHECK (qty > 0 and remaining_qty between 0 and qty),
	CONSTRAINT "stock_lots_remaining_value_check" CHECK (remaining_value between 0 and value)
);
--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "expected_cost" bigint;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "total_cost" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "is_cost_unknown" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "shortfall_qty" numeric(14, 3) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "received_qty" numeric(14, 3) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "is_cost_unknown" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "last_lot_number" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "last_cost" bigint;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "entered_cost" bigint;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "entered_cost_lot_number" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "supplier_entries" ADD COLUMN "invoice_date" date;--> statement-breakpoint
ALTER TABLE "cost_corrections" ADD CONSTRAINT "cost_corrections_org_id_item_id_items_org_id_id_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_allocations" ADD CONSTRAINT "stock_allocations_lot_fk" FOREIGN KEY ("org_id","item_id","lot_number") REFERENCES "public"."stock_lots"("org_id","item_id","number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_lots" ADD CONSTRAINT "stock_lots_org_id_item_id_items_org_id_id_fk" FOREIGN KEY ("org_id","item_id") REFERENCES "public"."items"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stock_allocations_org_id_item_id_lot_number_index" ON "stock_allocations" USING btree ("org_id","item_id","lot_number");--> statement-breakpoint
CREATE INDEX "stock_lots_on_hand_index" ON "stock_lots" USING btree ("org_id","item_id") WHERE remaining_qty > 0;--> statement-breakpoint
CREATE INDEX "stock_lots_unknown_cost_index" ON "stock_lots" USING btree ("org_id","item_id") WHERE is_cost_unknown;--> statement-breakpoint
CREATE INDEX "order_lines_unknown_cost_index" ON "order_lines" USING btree ("org_id","sequence") WHERE is_cost_unknown;--> statement-breakpoint
CREATE INDEX "items_sku_key_index" ON "items" USING btree ("org_id",upper(translate("sku", ' -./_', ''))) WHERE sku <> '';--> statement-breakpoint
CREATE INDEX "supplier_entries_lines_index" ON "supplier_entries" USING gin ("lines" jsonb_path_ops);--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_total_cost_check" CHECK ("order_lines"."total_cost" >= 0);--> statement-breakpoint

-- finance_daily_totals already holds every cost_variance, so past reports keep their figures.
DROP TRIGGER reject_ledger_change ON stock_movements;
ALTER TABLE stock_movements RENAME COLUMN cost_variance TO value;
ALTER TABLE stock_movements ALTER COLUMN value TYPE bigint USING round(qty * cost);

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF qty, cost, value, at, type, source, item_id
ON stock_movements EXECUTE FUNCTION reject_ledger_change();

CREATE TRIGGER reject_ledger_change BEFORE DELETE OR TRUNCATE
OR UPDATE OF stock_losses, cost_of_goods, date
ON cost_corrections EXECUTE FUNCTION reject_ledger_change();

-- No revision changes: an app that reads the new fields starts with a full sync.
ALTER TABLE items DISABLE TRIGGER USER;
ALTER TABLE order_lines DISABLE TRIGGER USER;
ALTER TABLE supplier_entries DISABLE TRIGGER USER;

UPDATE supplier_entries SET lines = (
  SELECT jsonb_agg(
    line || jsonb_build_object(
      'id', gen_random_uuid(),
      'total', round((line ->> 'qty')::numeric * (line ->> 'price')::numeric)
    )
    ORDER BY line_index
  )
  FROM jsonb_array_elements(lines) WITH ORDINALITY AS element(line, line_index)
)
WHERE lines <> '[]';

-- Each item's quantity and cost become one lot or one shortfall.
CREATE TEMPORARY TABLE opening_balances AS
SELECT org_id, id, qty, round(abs(qty) * cost) AS value, cost = 0 AS is_cost_unknown,
  (
    SELECT coalesce(min(at), now()) FROM stock_movements movement
    WHERE movement.org_id = items.org_id AND movement.item_id = items.id
  ) AS at
FROM items WHERE qty <> 0;

INSERT INTO stock_lots (
  org_id, item_id, number, source, origin_id, qty, value, remaining_qty, remaining_value,
  is_cost_unknown, at
)
SELECT org_id, id, 1, 'opening_stock', id, qty, value, qty, value, is_cost_unknown, at
FROM opening_balances WHERE qty > 0;

INSERT INTO stock_allocations (org_id, item_id, source, origin_id, qty, value, is_cost_unknown, at)
SELECT org_id, id, 'opening_stock', id, -qty, value, is_cost_unknown, at
FROM opening_balances WHERE qty < 0;

-- A line keeps its cost as known, even 0. A posted one is allocated to a used lot at that cost, to
-- which its units return when it is reduced or restocked.
CREATE TEMPORARY TABLE line_costs AS
SELECT line.org_id, line.id, line.item_id, line.cost, work_orders.created_at AS at,
  line.qty + coalesce(restocked.qty, 0) AS qty,
  round(line.qty * line.cost) + coalesce(restocked.cost, 0) AS value,
  line.item_id IS NOT NULL AND work_orders.status IN ('open', 'ready', 'closed') AS is_posted
FROM order_lines line
JOIN work_orders ON work_orders.org_id = line.org_id AND work_orders.id = line.order_id
LEFT JOIN (
  SELECT org_id, line_id, sum(qty) AS qty, sum(cost) AS cost FROM sale_entries
  WHERE cost < 0 GROUP BY org_id, line_id
) restocked ON restocked.org_id = line.org_id AND restocked.line_id = line.id
WHERE line.kind = 'goods';

UPDATE order_lines line
SET total_cost = line_costs.value, expected_cost = CASE WHEN line.item_id IS NULL THEN line.cost END
FROM line_costs WHERE line_costs.org_id = line.org_id AND line_costs.id = line.id;

CREATE TEMPORARY TABLE posted_lines AS
SELECT *, 1 + dense_rank() OVER (PARTITION BY org_id, item_id ORDER BY cost) AS lot_number
FROM line_costs WHERE is_posted AND qty > 0;

INSERT INTO stock_lots (
  org_id, item_id, number, source, origin_id, qty, value, remaining_qty, remaining_value,
  is_cost_unknown, at
)
SELECT org_id, item_id, lot_number, 'order', gen_random_uuid(), sum(qty), sum(value), 0, 0, false,
  min(at)
FROM posted_lines GROUP BY org_id, item_id, lot_number;

INSERT INTO stock_allocations (
  org_id, item_id, lot_number, source, origin_id, qty, value, is_cost_unknown, at
)
SELECT org_id, item_id, lot_number, 'order', id, qty, value, false, at FROM posted_lines;

UPDATE items SET
  is_cost_unknown = cost = 0,
  last_cost = nullif(cost, 0),
  entered_cost = nullif(cost, 0),
  last_lot_number = (
    SELECT coalesce(max(number), 0) FROM stock_lots lot
    WHERE lot.org_id = items.org_id AND lot.item_id = items.id
  );

DROP TABLE opening_balances, line_costs, posted_lines;
ALTER TABLE items ENABLE TRIGGER USER;
ALTER TABLE order_lines ENABLE TRIGGER USER;
ALTER TABLE supplier_entries ENABLE TRIGGER USER;
