ALTER TABLE "order_lines" ADD COLUMN "ordered_qty" numeric(14, 3) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "expected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "supplier_order_id" uuid;--> statement-breakpoint
ALTER TABLE "organisations" ADD COLUMN "markup_tiers" jsonb DEFAULT '[{"cost_below":100000,"markup_pct":50},{"cost_below":500000,"markup_pct":35},{"cost_below":null,"markup_pct":25}]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "alternative_skus" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "is_made_to_order" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "supplier_id" uuid;--> statement-breakpoint
ALTER TABLE "supplier_orders" ADD COLUMN "expected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_org_id_supplier_id_suppliers_org_id_id_fk" FOREIGN KEY ("org_id","supplier_id") REFERENCES "public"."suppliers"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "order_lines_awaited_index" ON "order_lines" USING btree ("org_id","item_id") WHERE shortfall_qty > 0 or ordered_qty > 0;--> statement-breakpoint
CREATE INDEX "stock_lots_unfitted_index" ON "stock_lots" USING btree ("org_id","at") WHERE remaining_qty > 0 and order_line_id is not null;